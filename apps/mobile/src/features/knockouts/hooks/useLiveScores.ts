import {
  listPairedTeamIds,
  type KnockoutMatch,
  type ScoringContext,
  type TeamRound,
} from '@parciometro/domain';
import { selectIsLive, useAppSelector, useTeamRounds } from '@/state';
import type { Bracket } from '../services/bracket';

export interface LiveScores {
  teamRoundsByTeamId: ReadonlyMap<number | null, TeamRound | null>;
  context: ScoringContext;
  isLive: boolean;
  isLoading: boolean;
  hasFailed: boolean;
}

/** The partial scores of those `matches` whose round is in progress. */
export function useLiveScores(
  { liveStage }: Bracket,
  matches: readonly KnockoutMatch[],
): LiveScores {
  const teamIds = listPairedTeamIds(matches.filter(({ stage }) => stage === liveStage));
  const { results, context } = useTeamRounds(teamIds);
  const isLive = useAppSelector(selectIsLive);
  return {
    teamRoundsByTeamId: new Map(results.map(({ teamId, teamRound }) => [teamId, teamRound])),
    context,
    isLive,
    isLoading: results.some(({ status }) => status === 'loading'),
    hasFailed: results.some(({ status }) => status === 'failed'),
  };
}
