import type { KnockoutLeague, KnockoutMatch } from '../model';
import { getMatchOutcome } from './matchOutcome';

/** Results belong to a pairing, so a match whose teams change loses them. */
function assignTeams(
  match: KnockoutMatch,
  earlierMatches: readonly KnockoutMatch[],
): KnockoutMatch {
  if (match.stage === 0) return match;
  const previousStage = earlierMatches.filter(({ stage }) => stage === match.stage - 1);
  const homeTeamId = previousStage[2 * match.slot]?.winnerId ?? null;
  const awayTeamId = previousStage[2 * match.slot + 1]?.winnerId ?? null;
  if (homeTeamId === match.homeTeamId && awayTeamId === match.awayTeamId) return match;
  return {
    ...match,
    homeTeamId,
    awayTeamId,
    homeResult: null,
    awayResult: null,
    isConfirmed: false,
  };
}

/** Derives the teams and the winner of each match in order. `applyResults` runs between the two. */
export function advanceWinners(
  { matches, seeding }: Pick<KnockoutLeague, 'matches' | 'seeding'>,
  applyResults: (match: KnockoutMatch, matchIndex: number) => KnockoutMatch,
): KnockoutMatch[] {
  const resolvedMatches: KnockoutMatch[] = [];
  for (const [matchIndex, storedMatch] of matches.entries()) {
    const match = applyResults(assignTeams(storedMatch, resolvedMatches), matchIndex);
    const winnerId = getMatchOutcome(match, seeding)?.winner.teamId ?? null;
    resolvedMatches.push({ ...match, winnerId });
  }
  return resolvedMatches;
}
