import type { KnockoutLeague, KnockoutMatch } from '../model';
import { advanceWinners } from './advanceWinners';
import { areMatchesEqual } from './areMatchesEqual';
import { generateBracket } from './generateBracket';
import { getChampionId } from './matchOutcome';

function hasConsistentTeams({ size, seeding, teamIds, teams }: KnockoutLeague): boolean {
  return (
    [seeding, teamIds, teams].every(({ length }) => length === size) &&
    new Set(seeding).size === size &&
    seeding.every((teamId, index) => teamIds.includes(teamId) && teams[index]?.teamId === teamId)
  );
}

function copyResults(source: KnockoutMatch | undefined, target: KnockoutMatch): KnockoutMatch {
  const isPaired = target.homeTeamId !== null && target.awayTeamId !== null;
  if (!isPaired || !source?.homeResult || !source.awayResult) return target;
  const { homeResult, awayResult, isConfirmed } = source;
  return { ...target, homeResult, awayResult, isConfirmed };
}

function hasConsistentMatches(knockout: KnockoutLeague): boolean {
  const expectedMatches = advanceWinners(
    { seeding: knockout.seeding, matches: generateBracket(knockout) },
    (match, matchIndex) => copyResults(knockout.matches[matchIndex], match),
  );
  return areMatchesEqual(knockout.matches, expectedMatches);
}

function hasConsistentStatus({ status, matches }: KnockoutLeague): boolean {
  if (status === 'pending') return matches.every(({ winnerId }) => winnerId === null);
  const hasChampion = getChampionId({ matches }) !== null;
  return hasChampion === (status === 'finished');
}

/** Whether the teams, pairings, winners and status all follow from the seeding and the results. */
export function isBracketConsistent(knockout: KnockoutLeague): boolean {
  return (
    hasConsistentTeams(knockout) && hasConsistentMatches(knockout) && hasConsistentStatus(knockout)
  );
}
