import { buildTeam } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { buildStandingRows } from './standingRows';

function buildMember(teamId: number, overrides = {}) {
  const standing = { points: null, position: null, positionChange: null, ...overrides };
  return {
    team: buildTeam({ teamId }),
    standings: {
      championship: standing,
      half: standing,
      month: standing,
      round: standing,
      patrimony: standing,
    },
  };
}

/** `points[0]` belongs to team 1. */
function buildRound(points: (number | null)[], isComplete = true) {
  const entries = points.map(
    (value, index) => [index + 1, { points: value, valueChange: 0 }] as const,
  );
  return { results: new Map(entries), isComplete };
}

function buildRows(members: ReturnType<typeof buildMember>[], overrides = {}) {
  return buildStandingRows({
    leagueId: 'league',
    filter: 'championship',
    round: 5,
    isLastFinalRound: true,
    isComputed: false,
    table: { members, userMember: null, isWholeLeague: true },
    currentRound: buildRound([]),
    previousRound: buildRound([]),
    ...overrides,
  }).rows;
}

function buildComputedRows(teamCount: number, overrides: object) {
  const members = Array.from({ length: teamCount }, (_, index) =>
    buildMember(index + 1, { points: 99 }),
  );
  return buildRows(members, {
    filter: 'round',
    isComputed: true,
    isLastFinalRound: false,
    ...overrides,
  });
}

test('derives previousPosition 5 from position 2 and a positionChange of 3', () => {
  const rows = buildRows([buildMember(1, { position: 2, positionChange: 3 })]);

  expect(rows).toMatchObject([{ position: 2, previousPosition: 5 }]);
});

test.each([null, -4])(
  'gives position 4 no previousPosition for a positionChange of %s',
  (change) => {
    const rows = buildRows([buildMember(1, { position: 4, positionChange: change })]);

    expect(rows).toMatchObject([{ previousPosition: null }]);
  },
);

test("orders rows by the game's positions, unranked teams last", () => {
  const rows = buildRows([
    buildMember(1),
    buildMember(2, { position: 2 }),
    buildMember(3, { position: 1 }),
  ]);

  expect(rows.map(({ teamId }) => teamId)).toEqual([3, 2, 1]);
});

test('ranks patrimony by value', () => {
  const members = [buildMember(1, { points: 100 }), buildMember(2, { points: 112.45 })];

  expect(buildRows(members, { filter: 'patrimony' })).toMatchObject([
    { teamId: 2, position: 1 },
    { teamId: 1, position: 2 },
  ]);
});

test('gives equal points in a computed round the same position', () => {
  const rows = buildComputedRows(4, { currentRound: buildRound([50, 60, 50, 40]) });

  expect(rows.map(({ position }) => position)).toEqual([1, 2, 2, 4]);
});

test('gives no arrows while a team of the previous round is unavailable', () => {
  const rows = buildComputedRows(2, {
    currentRound: buildRound([50, 60]),
    previousRound: buildRound([70], false),
  });

  expect(rows.map(({ previousPosition }) => previousPosition)).toEqual([null, null]);
});

test.each([
  [true, 99],
  [false, null],
])(
  'with isLastFinalRound %s, a team whose round is unavailable has %s points',
  (isLastFinalRound, points) => {
    expect(buildComputedRows(1, { isLastFinalRound })).toMatchObject([
      { points, valueChange: null },
    ]);
  },
);
