import { teamRoundsResponseSchema } from '@parciometro/contract';
import { toApiError, type ApiError } from '@/shared/api/apiError';
import { requestJson } from '../api/requestJson';
import { selectMarket } from '../live/liveSlice';
import type { AppThunk } from '../store';
import { teamRoundsFailed } from './teamRoundErrorsSlice';
import { isRoundCurrent, teamRoundsReceived, type RoundIdentity } from './teamRoundsSlice';

/** The server holds a request with pending teams for 5 seconds, so this allows a minute. */
const MAX_ATTEMPT_COUNT = 12;

const TEAM_UNAVAILABLE_ERROR: ApiError = {
  code: 'game_unavailable',
  message: 'GET /team-rounds did not return the team',
  status: null,
};

/** Stores the teams that are ready, and resolves to the ids that are still pending. */
function fetchReadyTeamRounds(
  teamIds: number[],
  identity: RoundIdentity,
): AppThunk<Promise<number[]>> {
  return async (dispatch, getState) => {
    const { round } = identity;
    const body = await dispatch(
      requestJson({ path: '/team-rounds', params: { teamIds: teamIds.join(), round } }),
    );
    const {
      teamRounds: allTeamRounds,
      players,
      pendingTeamIds,
    } = teamRoundsResponseSchema.parse(body);
    const market = selectMarket(getState());
    if (market === null || !isRoundCurrent(identity, market)) return [];

    // A replica that has not yet seen the end of the round still serves the lineup as saved.
    const teamRounds = allTeamRounds.filter(
      ({ season, isFinal }) => season === identity.season && (isFinal || !identity.isFinal),
    );
    if (teamRounds.length > 0) dispatch(teamRoundsReceived({ ...identity, teamRounds, players }));

    const returnedIds = new Set([...teamRounds.map(({ teamId }) => teamId), ...pendingTeamIds]);
    const failedIds = teamIds.filter((teamId) => !returnedIds.has(teamId));
    dispatch(teamRoundsFailed({ teamIds: failedIds, round, error: TEAM_UNAVAILABLE_ERROR }));
    return pendingTeamIds;
  };
}

/** Requests up to 200 teams, and the pending ones again. A failure is stored per team, not thrown. */
export function fetchTeamRounds(
  teamIds: number[],
  identity: RoundIdentity,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    let pendingIds = teamIds;
    let error = TEAM_UNAVAILABLE_ERROR;
    try {
      for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT && pendingIds.length > 0; attempt += 1) {
        pendingIds = await dispatch(fetchReadyTeamRounds(pendingIds, identity));
      }
    } catch (caughtError) {
      error = toApiError(caughtError);
    }
    dispatch(teamRoundsFailed({ teamIds: pendingIds, round: identity.round, error }));
  };
}
