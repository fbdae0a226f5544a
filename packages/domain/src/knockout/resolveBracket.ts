import {
  isFinalRound,
  type KnockoutLeague,
  type KnockoutMatch,
  type KnockoutResult,
  type MarketStatus,
  type TeamRound,
} from '../model';
import { advanceWinners } from './advanceWinners';
import { areMatchesEqual } from './areMatchesEqual';
import { getChampionId } from './matchOutcome';
import { hasKnockoutStarted } from './schedule';

/** A team without a lineup scores 0. */
function toKnockoutResult({ finalPoints, value }: TeamRound): KnockoutResult {
  return { finalPoints: finalPoints ?? 0, value };
}

/** Takes both sides or neither, so that a corrected total never meets an uncorrected one. */
function applyOfficialResults(
  match: KnockoutMatch,
  finalTeamRounds: readonly TeamRound[],
): KnockoutMatch {
  const [home, away] = [match.homeTeamId, match.awayTeamId].map((sideTeamId) =>
    finalTeamRounds.find(({ teamId, round }) => teamId === sideTeamId && round === match.round),
  );
  if (!home || !away) return match;
  return {
    ...match,
    homeResult: toKnockoutResult(home),
    awayResult: toKnockoutResult(away),
    isConfirmed: home.expiresAt === null && away.expiresAt === null,
  };
}

function resolveStatus(knockout: KnockoutLeague, market: MarketStatus): KnockoutLeague['status'] {
  if (getChampionId(knockout) !== null) return 'finished';
  // A cached `market` can be older than an imported knockout, which must not become editable again.
  return knockout.status === 'pending' && !hasKnockoutStarted(knockout, market)
    ? 'pending'
    : 'running';
}

/**
 * Applies the official results among `teamRounds` and advances the winners. Every other match keeps
 * its stored results. Returns `knockout` itself when nothing changes.
 */
export function resolveBracket(
  knockout: KnockoutLeague,
  market: MarketStatus,
  teamRounds: readonly TeamRound[],
): KnockoutLeague {
  const finalTeamRounds = teamRounds.filter(
    ({ isFinal, season }) => isFinal && season === knockout.season,
  );
  const matches = advanceWinners(knockout, (match) => applyOfficialResults(match, finalTeamRounds));
  const status = resolveStatus({ ...knockout, matches }, market);
  const isUnchanged = status === knockout.status && areMatchesEqual(matches, knockout.matches);
  return isUnchanged ? knockout : { ...knockout, status, matches };
}

/** The teams of the `matches` that have both sides. */
export function listPairedTeamIds(matches: readonly KnockoutMatch[]): number[] {
  return matches.flatMap(({ homeTeamId, awayTeamId }) =>
    homeTeamId === null || awayTeamId === null ? [] : [homeTeamId, awayTeamId],
  );
}

/**
 * The matches of final rounds whose results are missing or may have been corrected since they were
 * read. The game serves no results of an earlier season.
 */
export function listUnconfirmedMatches(
  knockout: KnockoutLeague,
  market: MarketStatus,
): KnockoutMatch[] {
  if (knockout.season !== market.season) return [];
  return knockout.matches.filter(
    ({ isConfirmed, round }) => !isConfirmed && isFinalRound(market, round),
  );
}
