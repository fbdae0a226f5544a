import { buildClub, buildMatch, buildPlayer, buildScore } from '@parciometro/builders';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { detectRoundEvents } from './detectRoundEvents';

function detectEvents(overrides) {
  return detectRoundEvents({
    season: 2026,
    round: 24,
    previousScores: [],
    scores: [buildScore({ scouts: { G: 1 } })],
    players: [
      buildPlayer({ playerId: 1, nickname: 'Pedro' }),
      buildPlayer({ playerId: 2, clubId: 2 }),
    ],
    clubs: [buildClub(), buildClub({ clubId: 2, abbreviation: 'BAN' })],
    matches: [buildMatch({ status: 'inPlay' })],
    at: '2026-08-23T20:21:30.000Z',
    ...overrides,
  });
}

function detectScoutChange(previousScouts, scouts) {
  const events = detectEvents({
    previousScores: [buildScore({ scouts: previousScouts })],
    scores: [buildScore({ scouts })],
  });
  return events.map(({ type, ordinal, points }) => [type, ordinal, points]);
}

function detectGoalSequence(goalCounts) {
  return goalCounts
    .slice(1)
    .flatMap((count, index) => detectScoutChange({ G: goalCounts[index] }, { G: count }));
}

test('describes a goal with its scorer, match, minute and scoreline', () => {
  const match = buildMatch({
    matchId: 7,
    status: 'inPlay',
    period: 'secondHalf',
    periodStartedAt: '2026-08-23T20:00:00.000Z',
  });

  expect(detectEvents({ matches: [match] })).toEqual([
    {
      type: 'goal',
      season: 2026,
      round: 24,
      matchId: 7,
      clubId: 1,
      playerId: 1,
      playerName: 'Pedro',
      ordinal: 1,
      points: 8,
      minute: 67,
      scoreline: 'AUR 1 × 0 BAN',
      at: '2026-08-23T20:21:30.000Z',
    },
  ]);
});

test('detects two goals when the count goes from 0 to 2', () => {
  expect(detectGoalSequence([0, 2])).toEqual([
    ['goal', 1, 8],
    ['goal', 2, 8],
  ]);
});

test('detects a goal, its annulment and a goal when the count is 0, 1, 0, 1', () => {
  expect(detectGoalSequence([0, 1, 0, 1])).toEqual([
    ['goal', 1, 8],
    ['annulledGoal', 1, -8],
    ['goal', 1, 8],
  ]);
});

test('annuls the second goal when the count goes from 2 to 1', () => {
  expect(detectGoalSequence([2, 1])).toEqual([['annulledGoal', 2, -8]]);
});

test.each([
  ['the poll is empty', []],
  ['the scorer is missing from the poll', [buildScore({ playerId: 2 })]],
  ['the count is unchanged', [buildScore({ scouts: { G: 1, DS: 3 } })]],
])('detects nothing when %s', (_, scores) => {
  expect(detectEvents({ previousScores: [buildScore({ scouts: { G: 1 } })], scores })).toEqual([]);
});

test('detects nothing in the first poll of a round that was never read', () => {
  expect(
    detectEvents({ previousScores: null, scores: [buildScore({ scouts: { G: 2 } })] }),
  ).toEqual([]);
});

test('detects nothing for a player whose match does not count', () => {
  expect(detectEvents({ matches: [buildMatch({ isValid: false })] })).toEqual([]);
});

test.each([-1, 2_000_000_000])('ignores the implausible goal count %d', (count) => {
  expect(detectGoalSequence([0, count, 0])).toEqual([]);
});

test.each([
  ['assist', {}, { A: 1 }, 5],
  ['yellowCard', {}, { CA: 1 }, -1],
  ['redCard', {}, { CV: 1 }, -3],
  ['penaltyWon', {}, { PS: 1 }, 1],
  ['penaltyCommitted', {}, { PC: 1 }, -1],
  ['penaltySaved', {}, { DP: 1 }, 7],
  ['penaltyMissed', {}, { PP: 1 }, -4],
  ['ownGoal', {}, { GC: 1 }, -3],
  ['cleanSheetLost', { SG: 1 }, {}, -5],
])('detects %s with its points', (type, previousScouts, scouts, points) => {
  expect(detectScoutChange(previousScouts, scouts)).toEqual([[type, 1, points]]);
});

test('detects no event when a clean sheet is credited at kick-off', () => {
  expect(detectScoutChange({}, { SG: 1 })).toEqual([]);
});

test('orders a goal after the other events of its poll', () => {
  const events = detectEvents({
    previousScores: [buildScore({ playerId: 2, scouts: { SG: 1 } })],
    scores: [buildScore({ scouts: { G: 1 } }), buildScore({ playerId: 2 })],
  });

  expect(events.map(({ type }) => type)).toEqual(['cleanSheetLost', 'goal']);
});

test.each([0, null])('omits the scoreline of a goal while the match score is %s', (score) => {
  const [goal] = detectEvents({ matches: [buildMatch({ homeScore: score, awayScore: score })] });

  expect(goal.scoreline).toBeNull();
});

test('omits the scoreline of an annulment while the match score includes the goal', () => {
  const [annulment] = detectEvents({
    previousScores: [buildScore({ scouts: { G: 1 } })],
    scores: [buildScore()],
    matches: [buildMatch({ homeScore: 1 })],
  });

  expect(annulment.scoreline).toBeNull();
});

test("omits the scoreline of an away goal while the away side's score lags", () => {
  const [goal] = detectEvents({ scores: [buildScore({ playerId: 2, scouts: { G: 1 } })] });

  expect(goal.scoreline).toBeNull();
});

test("keeps the scoreline while the opponent's goal has no scorer yet", () => {
  const [goal] = detectEvents({ matches: [buildMatch({ awayScore: 1 })] });

  expect(goal.scoreline).toBe('AUR 1 × 1 BAN');
});

test.each([1, 2])('omits the scoreline when only club %i is known', (clubId) => {
  const [goal] = detectEvents({ clubs: [buildClub({ clubId })] });

  expect(goal.scoreline).toBeNull();
});

test("counts an opponent's own goal towards the scoreline", () => {
  const [goal] = detectEvents({
    previousScores: [buildScore({ playerId: 2, scouts: { GC: 1 } })],
    matches: [buildMatch({ homeScore: 2 })],
  });

  expect(goal.scoreline).toBe('AUR 2 × 0 BAN');
});

test('the points of all goals and annulments equal those of the last count', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5), { minLength: 1 }), (counts) => {
      const total = detectGoalSequence([0, ...counts]).reduce(
        (sum, [, , points]) => sum + points,
        0,
      );

      expect(total).toBe(8 * counts.at(-1));
    }),
  );
});
