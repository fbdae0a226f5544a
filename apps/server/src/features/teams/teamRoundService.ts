import {
  computeTeamScore,
  createScoringContext,
  getScoredRound,
  isFinalRound,
  type MarketStatus,
  type Player,
  type TeamRound,
} from '@parciometro/domain';
import { uniq } from 'es-toolkit';
import { createTimeoutError, RESPONSE_TIMEOUT_MS } from '../../game/responseTimeout';
import { ApiError } from '../../shared/apiError';
import type { LiveRound } from '../scores/liveRound';
import type { LoadOptions, RecordLoader } from './recordLoader';

interface TeamRoundsRequest extends LoadOptions {
  teamIds: readonly number[];
  /** Default: the round in progress, else the last final round. */
  round?: number;
}

export interface TeamRoundsResult {
  teamRounds: TeamRound[];
  /** The starters and reserves of `teamRounds`, each once. */
  players: Player[];
  pendingTeamIds: number[];
  failures: { teamId: number; error: ApiError }[];
}

export interface TeamRequest {
  teamId: number;
  round?: number;
  clientAddress: string;
}

export interface TeamRoundService {
  /** One team's failure does not reject: it is listed in `failures`. */
  load: (request: TeamRoundsRequest) => Promise<TeamRoundsResult>;
  loadOne: (request: TeamRequest) => Promise<TeamRound & { players: Player[] }>;
}

function resolveRound(market: MarketStatus, requestedRound: number | undefined): number {
  const scoredRound = getScoredRound(market) ?? 0;
  const round = requestedRound ?? Math.max(scoredRound, 1);
  if (round > scoredRound) {
    throw new ApiError('round_not_started', `The deadline of round ${round} has not passed`);
  }
  return round;
}

export function createTeamRoundService(
  liveRound: LiveRound,
  loadRecords: RecordLoader,
): TeamRoundService {
  async function load(request: TeamRoundsRequest): Promise<TeamRoundsResult> {
    const { market, snapshot: initialSnapshot } = liveRound.requireState();
    const round = resolveRound(market, request.round);
    const roundKey = { season: market.season, round, isFinal: isFinalRound(market, round) };
    const keys = uniq(request.teamIds).map((teamId) => ({ teamId, ...roundKey }));
    const results = await loadRecords(keys, market, request);

    // Scores can change while the records load, and so can the round.
    const latestSnapshot = liveRound.requireState().snapshot;
    const { scores, matches } = latestSnapshot.round === round ? latestSnapshot : initialSnapshot;
    const records = results.flatMap(({ record }) => record ?? []);
    const context = createScoringContext({
      players: records.flatMap(({ players }) => players),
      scores,
      matches,
      captainFactor: market.captainFactor,
    });
    return {
      teamRounds: records.map(({ teamRound }) => ({
        ...teamRound,
        ...computeTeamScore(teamRound, context),
      })),
      players: [...context.playersById.values()],
      pendingTeamIds: results.flatMap(({ key, record, error }) =>
        record || error ? [] : key.teamId,
      ),
      failures: results.flatMap(({ key, error }) => (error ? { teamId: key.teamId, error } : [])),
    };
  }

  const loadOne: TeamRoundService['loadOne'] = async ({ teamId, ...request }) => {
    const { teamRounds, players, failures } = await load({
      ...request,
      teamIds: [teamId],
      priority: 'interactive',
      timeoutMs: RESPONSE_TIMEOUT_MS,
    });
    if (!teamRounds[0]) throw failures[0]?.error ?? createTimeoutError();
    return { ...teamRounds[0], players };
  };

  return { load, loadOne };
}
