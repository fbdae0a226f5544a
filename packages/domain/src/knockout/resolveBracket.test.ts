import {
  buildKnockout,
  buildMarketAfterRound,
  buildMarketStatus,
  buildRoundResults,
  buildTeamRound,
} from '@parciometro/builders';
import { describe, expect, test } from 'vitest';
import { getChampionId } from './matchOutcome';
import { listUnconfirmedMatches, resolveBracket } from './resolveBracket';

const CORRECTABLE = { expiresAt: '2026-08-25T12:00:00.000Z' };
const SEMI_FINAL_POINTS = { 1: 60, 4: 50, 2: 40, 3: 70 };
const SEMI_FINALS = buildRoundResults(24, SEMI_FINAL_POINTS);
const FINAL = buildRoundResults(25, { 1: 80, 3: 90 });

const resolveAfter = (round, teamRounds, knockout = buildKnockout()) =>
  resolveBracket(knockout, buildMarketAfterRound(round), teamRounds);
const listWinnerIds = ({ matches }) => matches.map(({ winnerId }) => winnerId);

describe('status', () => {
  test('stays pending while the market of startRound is open', () => {
    expect(resolveAfter(23, []).status).toBe('pending');
  });

  test('becomes running when the market of startRound closes', () => {
    expect(
      resolveBracket(buildKnockout(), buildMarketStatus({ status: 'closed' }), []).status,
    ).toBe('running');
  });

  test('becomes finished when the final is decided', () => {
    const knockout = resolveAfter(25, [...SEMI_FINALS, ...FINAL]);

    expect([knockout.status, getChampionId(knockout)]).toEqual(['finished', 3]);
  });

  test('becomes running when the season of a pending knockout has ended', () => {
    expect(resolveAfter(1, [], buildKnockout({ season: 2025 })).status).toBe('running');
  });

  test('does not return to pending under an older market status', () => {
    expect(resolveAfter(20, [], resolveAfter(24, [])).status).toBe('running');
  });
});

describe('results', () => {
  test('advances the winners to the next stage', () => {
    expect(resolveAfter(24, SEMI_FINALS).matches[2]).toMatchObject({
      homeTeamId: 1,
      awayTeamId: 3,
      winnerId: null,
    });
  });

  test("breaks a tie with the value after the match's round, not a later one", () => {
    const teamRounds = [
      ...buildRoundResults(25, { 1: 0 }, { value: 150 }),
      ...buildRoundResults(24, { 1: 50 }, { value: 100 }),
      ...buildRoundResults(24, { 4: 50 }, { value: 110 }),
    ];

    expect(resolveAfter(25, teamRounds).matches[0].winnerId).toBe(4);
  });

  test('gives a full tie to the smaller seed, also when it is the away side', () => {
    const teamRounds = [
      ...buildRoundResults(24, { 1: 10, 4: 50, 2: 50, 3: 50 }),
      ...buildRoundResults(25, { 4: 50, 2: 50 }),
    ];

    expect(listWinnerIds(resolveAfter(25, teamRounds))).toEqual([4, 2, 2]);
  });

  test('scores 0 for a team without a lineup, which beats a negative total', () => {
    const teamRounds = [
      buildTeamRound({ teamId: 4, isFinal: true, lineup: [] }),
      ...buildRoundResults(24, { 1: -2 }),
    ];

    expect(resolveAfter(24, teamRounds).matches[0]).toMatchObject({
      awayResult: { finalPoints: 0 },
      winnerId: 4,
    });
  });

  test('leaves only the match with a missing team round open', () => {
    expect(listWinnerIds(resolveAfter(24, buildRoundResults(24, { 1: 60, 2: 40, 3: 70 })))).toEqual(
      [null, 3, null],
    );
  });

  test.each([
    ['a round in progress', { isFinal: false }],
    ['the same round of another season', { season: 2027 }],
  ])('ignores the team rounds of %s', (_, overrides) => {
    expect(
      listWinnerIds(resolveAfter(24, buildRoundResults(24, SEMI_FINAL_POINTS, overrides))),
    ).toEqual([null, null, null]);
  });

  test('keeps the stored results in the next season', () => {
    const finished = resolveAfter(25, [...SEMI_FINALS, ...FINAL]);
    const market = buildMarketStatus({
      season: 2027,
      round: 1,
      status: 'open',
      lastFinalRound: null,
    });

    expect(resolveBracket(finished, market, [])).toBe(finished);
  });

  test('returns the same object when the results are unchanged', () => {
    const knockout = resolveAfter(24, SEMI_FINALS);

    expect(resolveAfter(24, SEMI_FINALS, knockout)).toBe(knockout);
  });
});

describe('corrections', () => {
  test('replaces the winner, and discards the later result of the replaced team', () => {
    const finished = resolveAfter(25, [...SEMI_FINALS, ...FINAL]);

    const corrected = resolveAfter(25, buildRoundResults(24, { 1: 60, 4: 61 }), finished);

    expect(corrected.matches[2]).toMatchObject({ homeTeamId: 4, homeResult: null, winnerId: null });
    expect(corrected.status).toBe('running');
  });

  test('leaves a match unconfirmed while one side can be corrected', () => {
    const teamRounds = [
      ...buildRoundResults(24, { 1: 60 }),
      ...buildRoundResults(24, { 4: 50 }, CORRECTABLE),
    ];

    expect(resolveAfter(24, teamRounds).matches[0].isConfirmed).toBe(false);
  });

  test('waits for both sides of a correction', () => {
    const corrected = resolveAfter(
      24,
      buildRoundResults(24, { 4: 61 }),
      resolveAfter(24, SEMI_FINALS),
    );

    expect(corrected.matches[0].winnerId).toBe(1);
  });
});

describe('listUnconfirmedMatches', () => {
  const listRounds = (knockout, market) =>
    listUnconfirmedMatches(knockout, market).map(({ round }) => round);

  test('omits a round in progress', () => {
    expect(
      listRounds(buildKnockout(), buildMarketStatus({ round: 25, lastFinalRound: 24 })),
    ).toEqual([24, 24]);
  });

  test('includes results that were read while the game could correct them', () => {
    const knockout = resolveAfter(24, buildRoundResults(24, SEMI_FINAL_POINTS, CORRECTABLE));

    expect(listRounds(knockout, buildMarketAfterRound(30))).toEqual([24, 24, 25]);
  });

  test('omits results that can no longer change', () => {
    expect(listRounds(resolveAfter(24, SEMI_FINALS), buildMarketAfterRound(30))).toEqual([25]);
  });

  test('is empty for a knockout of an earlier season', () => {
    expect(listRounds(buildKnockout({ season: 2025 }), buildMarketAfterRound(30))).toEqual([]);
  });
});
