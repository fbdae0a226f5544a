import {
  computeTeamScore,
  createScoringContext,
  getScoredRound,
  resolveScoringContext,
  type LiveSnapshot,
  type MarketStatus,
  type ScoringContext,
  type TeamRound,
} from '@parciometro/domain';
import type { ApiError } from '@/shared/api/apiError';
import type { ErrorsByTeamId } from './teamRoundErrorsSlice';
import type { CachedRound } from './teamRoundsSlice';

export interface TeamResult {
  teamId: number;
  /** `noRound`: the deadline of the round has not passed. */
  status: 'loading' | 'failed' | 'noRound' | 'noLineup' | 'ready';
  error: ApiError | null;
  /** With its totals computed from the current snapshot. */
  teamRound: TeamRound | null;
  /** `projectedPoints` when the user ranks with the bench, else `livePoints`. */
  rankingPoints: number | null;
}

export interface TeamResultsInput {
  teamIds: readonly number[];
  round: number | null;
  market: MarketStatus | null;
  /** The snapshot of `round`, if the stored one is. */
  snapshot: LiveSnapshot | null;
  cachedRound: CachedRound | undefined;
  errorsByTeamId: ErrorsByTeamId | undefined;
  hasCaptainBonus: boolean;
  ranksWithBench: boolean;
}

export interface TeamResults {
  results: TeamResult[];
  context: ScoringContext;
}

function buildUnavailableResult(
  teamId: number,
  { round, market, errorsByTeamId }: TeamResultsInput,
): TeamResult {
  const error = errorsByTeamId?.[teamId] ?? null;
  const result = { teamId, error, teamRound: null, rankingPoints: null };
  if (market !== null && (round === null || round > (getScoredRound(market) ?? 0))) {
    return { ...result, status: 'noRound' };
  }
  return { ...result, status: error ? 'failed' : 'loading' };
}

export function computeTeamResults(input: TeamResultsInput): TeamResults {
  const { teamIds, market, snapshot, cachedRound } = input;
  const liveContext = createScoringContext({
    players: Object.values(cachedRound?.playersById ?? {}),
    scores: snapshot?.scores ?? [],
    matches: snapshot?.matches ?? [],
    captainFactor: market && input.hasCaptainBonus ? market.captainFactor : 1,
  });

  const results = teamIds.map((teamId): TeamResult => {
    const teamRound = cachedRound?.teamRoundsByTeamId[teamId];
    // Without its snapshot, a lineup as saved would score a false zero.
    if (!teamRound || (!teamRound.isFinal && !snapshot))
      return buildUnavailableResult(teamId, input);
    const score = computeTeamScore(teamRound, liveContext);
    return {
      teamId,
      status: teamRound.lineup.length === 0 ? 'noLineup' : 'ready',
      error: null,
      teamRound: { ...teamRound, ...score },
      rankingPoints: input.ranksWithBench ? score.projectedPoints : score.livePoints,
    };
  });

  const teamRounds = results.flatMap(({ teamRound }) => teamRound ?? []);
  return { results, context: resolveScoringContext(teamRounds, liveContext) };
}
