import type { StandingsQuery, StandingsResponse } from '@parciometro/contract';
import {
  computeFinalPointsWithoutCaptainBonus,
  isFinalRound,
  type MarketStatus,
} from '@parciometro/domain';
import { clamp, compact, union } from 'es-toolkit';
import { RESPONSE_TIMEOUT_MS, waitForGame } from '../../game/responseTimeout';
import { ApiError } from '../../shared/apiError';
import type { AccountSession } from '../auth/sessionMiddleware';
import type { LiveRound } from '../scores/liveRound';
import type { TeamRoundService } from '../teams/teamRoundService';
import { getMemberTeamId, type LeagueLoader, type LeagueTable } from './leagueLoader';
import { buildStandingRows, type RoundResults } from './standingRows';

const MIN_TEAM_ROUNDS_TIMEOUT_MS = 250;
const MAX_TEAM_ROUNDS_TIMEOUT_MS = 5_000;

type LoadedRound = RoundResults & { pendingTeamIds: number[] };
const EMPTY_ROUND: LoadedRound = { results: new Map(), isComplete: true, pendingTeamIds: [] };

interface StandingsDependencies {
  leagueLoader: LeagueLoader;
  liveRound: LiveRound;
  teamRounds: TeamRoundService;
}

interface RoundRequest {
  table: LeagueTable;
  round: number;
  captainFactor: number;
  clientAddress: string;
  timeoutMs: number;
}

/** Returns 0 before the end of round 1. */
function resolveRound(market: MarketStatus, { filter, period }: StandingsQuery): number {
  const lastFinalRound = market.lastFinalRound ?? 0;
  if (filter !== 'round' || period === undefined) return lastFinalRound;
  if (isFinalRound(market, period)) return period;
  const message = `period: expected a final round (at most ${lastFinalRound}), received ${period}`;
  throw new ApiError('invalid_request', message);
}

async function loadRound(
  service: TeamRoundService,
  { table, captainFactor, ...request }: RoundRequest,
): Promise<LoadedRound> {
  if (request.round < 1) return EMPTY_ROUND;
  const { teamRounds, pendingTeamIds, failures } = await service.load({
    ...request,
    teamIds: compact([...table.members, table.userMember]).map(getMemberTeamId),
    priority: 'bulk',
  });
  const entries = teamRounds.map((teamRound) => {
    const points = table.hasCaptainBonus
      ? teamRound.finalPoints
      : computeFinalPointsWithoutCaptainBonus(teamRound, captainFactor);
    return [teamRound.teamId, { points, valueChange: teamRound.valueChange }] as const;
  });
  // A team that is not found did not play the round.
  const hasFailure = failures.some(({ error }) => error.code !== 'team_not_found');
  const isComplete = !hasFailure && pendingTeamIds.length === 0;
  return { results: new Map(entries), isComplete, pendingTeamIds };
}

/**
 * The game has no table for a past round, so a `period` is computed from team rounds. In a league
 * of over 200 teams that ranks only one page, so there the last final round keeps the game's table.
 */
export async function loadStandings(
  { leagueLoader, liveRound, teamRounds }: StandingsDependencies,
  session: AccountSession,
  query: StandingsQuery & { leagueId: string },
): Promise<StandingsResponse> {
  const { leagueId, filter, period, page } = query;
  const deadlineMs = Date.now() + RESPONSE_TIMEOUT_MS;
  const { market } = liveRound.requireState();
  const round = resolveRound(market, query);
  const isLastFinalRound = round === (market.lastFinalRound ?? 0);
  const orderBy = isLastFinalRound ? filter : 'championship';
  const table = await waitForGame(leagueLoader.loadTable(session, { leagueId, orderBy, page }));

  const canRankRound = filter === 'round' && (table.isWholeLeague || !isLastFinalRound);
  const request = {
    table,
    captainFactor: market.captainFactor,
    clientAddress: session.clientAddress,
    timeoutMs: clamp(
      deadlineMs - Date.now(),
      MIN_TEAM_ROUNDS_TIMEOUT_MS,
      MAX_TEAM_ROUNDS_TIMEOUT_MS,
    ),
  };
  const [currentRound, previousRound] = await Promise.all([
    loadRound(teamRounds, { ...request, round }),
    canRankRound ? loadRound(teamRounds, { ...request, round: round - 1 }) : EMPTY_ROUND,
  ]);

  const isComputed = canRankRound && period !== undefined;
  const source = { leagueId, filter, table, round, isLastFinalRound, isComputed };
  return {
    ...buildStandingRows({ ...source, currentRound, previousRound }),
    teamCount: table.teamCount,
    nextPage: table.nextPage,
    pendingTeamIds: union(currentRound.pendingTeamIds, previousRound.pendingTeamIds),
  };
}
