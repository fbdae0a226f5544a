import { combineReducers } from '@reduxjs/toolkit';
import { api } from './api/api';
import { persistResponses } from './api/persistResponses';
import { connectionSlice } from './connection/connectionSlice';
import { followedTeamsSlice, followedTeamsStateSchema } from './followedTeams/followedTeamsSlice';
import { groupsSlice, groupsStateSchema } from './groups/groupsSlice';
import { knockoutsSlice, knockoutsStateSchema } from './knockouts/knockoutsSlice';
import { leaguesSlice, leaguesStateSchema } from './leagues/leaguesSlice';
import { lineupDraftSlice, lineupDraftStateSchema } from './lineupDraft/lineupDraftSlice';
import { liveSlice, liveStateSchema } from './live/liveSlice';
import { notificationsSlice, notificationsStateSchema } from './notifications/notificationsSlice';
import { persistCache } from './persistence/persistCache';
import { persistUserData } from './persistence/persistUserData';
import { storageFailureSlice, type StorageFailure } from './persistence/storageFailureSlice';
import { accountSlice, accountStateSchema } from './session/accountSlice';
import { tokenSlice } from './session/tokenSlice';
import { settingsSlice, settingsStateSchema } from './settings/settingsSlice';
import { teamRoundErrorsSlice } from './teamRounds/teamRoundErrorsSlice';
import { teamRoundsSlice, teamRoundsStateSchema } from './teamRounds/teamRoundsSlice';
import { trimTeamRounds } from './teamRounds/trimTeamRounds';

interface RootReducerDependencies {
  getFollowedTeamIds: () => number[];
  onStorageFailure: (failure: StorageFailure) => void;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from it
export function createRootReducer({
  getFollowedTeamIds,
  onStorageFailure,
}: RootReducerDependencies) {
  return combineReducers({
    account: persistUserData(accountSlice, accountStateSchema, onStorageFailure),
    followedTeams: persistUserData(followedTeamsSlice, followedTeamsStateSchema, onStorageFailure),
    groups: persistUserData(groupsSlice, groupsStateSchema, onStorageFailure),
    knockouts: persistUserData(knockoutsSlice, knockoutsStateSchema, onStorageFailure),
    leagues: persistUserData(leaguesSlice, leaguesStateSchema, onStorageFailure),
    lineupDraft: persistUserData(lineupDraftSlice, lineupDraftStateSchema, onStorageFailure),
    notifications: persistUserData(notificationsSlice, notificationsStateSchema, onStorageFailure),
    settings: persistUserData(settingsSlice, settingsStateSchema, onStorageFailure),

    api: persistResponses(api.reducer),
    live: persistCache(liveSlice, liveStateSchema),
    teamRounds: persistCache(teamRoundsSlice, teamRoundsStateSchema, (state) =>
      trimTeamRounds(state, getFollowedTeamIds()),
    ),

    connection: connectionSlice.reducer,
    storageFailure: storageFailureSlice.reducer,
    teamRoundErrors: teamRoundErrorsSlice.reducer,
    token: tokenSlice.reducer,
  });
}
