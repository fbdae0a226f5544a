import {
  getScoredRound,
  isFinalRound,
  MAX_FOLLOWED_TEAM_COUNT,
  type TeamRound,
} from '@parciometro/domain';
import type { Services } from '@/platform/services';
import { selectMarket } from '../live/liveSlice';
import type { AppThunk } from '../store';
import { fetchTeamRounds } from './fetchTeamRounds';
import { teamRoundsRequested, type TeamRoundsRequest } from './teamRoundErrorsSlice';
import { selectCachedRound, type RoundIdentity } from './teamRoundsSlice';

type RunningRequests = Map<string, Promise<void>>;

/** Per store, the request under way for each team round, which concurrent callers share. */
const runningRequestsByStore = new WeakMap<Services, RunningRequests>();

function getRunningRequests(services: Services): RunningRequests {
  const runningRequests = runningRequestsByStore.get(services) ?? new Map<string, Promise<void>>();
  runningRequestsByStore.set(services, runningRequests);
  return runningRequests;
}

function buildRequestKey(teamId: number, { season, round, isFinal }: RoundIdentity): string {
  return [season, round, isFinal, teamId].join();
}

function isFresh(teamRound: TeamRound | undefined): boolean {
  if (!teamRound) return false;
  return teamRound.expiresAt === null || Date.parse(teamRound.expiresAt) > Date.now();
}

function startRequests(teamIds: number[], identity: RoundIdentity): AppThunk {
  return (dispatch, _, services) => {
    const runningRequests = getRunningRequests(services);
    for (let start = 0; start < teamIds.length; start += MAX_FOLLOWED_TEAM_COUNT) {
      const batchIds = teamIds.slice(start, start + MAX_FOLLOWED_TEAM_COUNT);
      const requestKeys = batchIds.map((teamId) => buildRequestKey(teamId, identity));
      dispatch(teamRoundsRequested({ teamIds: batchIds, round: identity.round }));
      const request = dispatch(fetchTeamRounds(batchIds, identity)).then(() =>
        requestKeys.forEach((key) => runningRequests.delete(key)),
      );
      requestKeys.forEach((key) => runningRequests.set(key, request));
    }
  };
}

/** Requests the team rounds that are missing or expired, and resolves to those that are available. */
export function loadTeamRounds({
  teamIds,
  round,
}: TeamRoundsRequest): AppThunk<Promise<TeamRound[]>> {
  return async (dispatch, getState, services) => {
    const market = selectMarket(getState());
    if (market === null || round > (getScoredRound(market) ?? 0)) return [];

    const identity = { season: market.season, round, isFinal: isFinalRound(market, round) };
    const findTeamRound = (teamId: number): TeamRound | undefined =>
      selectCachedRound(getState(), round)?.teamRoundsByTeamId[teamId];
    const findRequest = (teamId: number): Promise<void> | undefined =>
      getRunningRequests(services).get(buildRequestKey(teamId, identity));

    const missingIds = [...new Set(teamIds)].filter((teamId) => !isFresh(findTeamRound(teamId)));
    dispatch(
      startRequests(
        missingIds.filter((teamId) => findRequest(teamId) === undefined),
        identity,
      ),
    );
    await Promise.all(new Set(missingIds.flatMap((teamId) => findRequest(teamId) ?? [])));
    return teamIds.flatMap((teamId) => findTeamRound(teamId) ?? []);
  };
}
