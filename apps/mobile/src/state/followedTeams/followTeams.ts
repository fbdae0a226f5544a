import {
  findNewTeams,
  MAX_FOLLOWED_TEAM_COUNT,
  type FollowedTeam,
  type Team,
} from '@parciometro/domain';
import type { AppThunk } from '../store';
import { selectFollowedTeams, teamsFollowed } from './followedTeamsSlice';

export interface FollowResult {
  /** False when the new teams exceed the limit, and so none was added. */
  isWithinLimit: boolean;
  newTeamCount: number;
  /** How many more teams could be followed before the call. */
  availableCount: number;
}

export function followTeams(
  teams: readonly Team[],
  source: FollowedTeam['source'],
): AppThunk<FollowResult> {
  return (dispatch, getState) => {
    const followedTeams = selectFollowedTeams(getState());
    const newTeams = findNewTeams(teams, followedTeams);
    const availableCount = MAX_FOLLOWED_TEAM_COUNT - followedTeams.length;
    const addedAt = new Date().toISOString();
    dispatch(teamsFollowed(newTeams.map((team) => ({ ...team, addedAt, source }))));
    return {
      isWithinLimit: newTeams.length <= availableCount,
      newTeamCount: newTeams.length,
      availableCount,
    };
  };
}
