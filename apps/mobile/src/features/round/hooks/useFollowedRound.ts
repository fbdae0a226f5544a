import type { ScoringContext } from '@parciometro/domain';
import { selectFollowedTeamIds, selectOwnTeamId, useAppSelector, useTeamRounds } from '@/state';
import { createOwnershipLookup, type OwnershipLookup } from '../services/playerOwnership';

export interface FollowedRound {
  /** The round in progress, else the last final round. */
  round: number | null;
  context: ScoringContext;
  /** In a final round, `context` has the scores of the followed teams' players only. */
  hasFinalScores: boolean;
  getOwnership: OwnershipLookup;
}

export function useFollowedRound(): FollowedRound {
  const ownTeamId = useAppSelector(selectOwnTeamId);
  const { round, context, results } = useTeamRounds(useAppSelector(selectFollowedTeamIds));
  const teamRounds = results.flatMap(({ teamRound }) => teamRound ?? []);
  return {
    round,
    context,
    hasFinalScores: teamRounds.some(({ isFinal }) => isFinal),
    getOwnership: createOwnershipLookup(teamRounds, ownTeamId),
  };
}
