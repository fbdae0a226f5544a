import { buildScoredLineup, squadArbitrary } from '@parciometro/builders';
import { assert, property } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { projectSubstitutions } from './substitutions';

function projectLineup(descriptions) {
  const { selection, context } = buildScoredLineup(descriptions);
  return projectSubstitutions(selection, context);
}

describe('bench', () => {
  test('replaces a starter whose match ended without him', () => {
    expect(projectLineup([{}, { points: 14.1, role: 'reserve' }])).toEqual([
      {
        starterId: 1,
        reserveId: 2,
        reason: 'starterDidNotPlay',
        inheritsCaptaincy: false,
        pointsChange: 14.1,
      },
    ]);
  });

  test.each(['scheduled', 'inPlay'])('keeps an absent starter whose match is %s', (match) => {
    expect(projectLineup([{ match }, { points: 8, role: 'reserve' }])).toEqual([]);
  });

  test('replaces a starter whose match does not count for the round', () => {
    expect(projectLineup([{ match: 'invalid' }, { points: 8, role: 'reserve' }])).toMatchObject([
      { starterId: 1 },
    ]);
  });

  test('replaces nobody while no match is known', () => {
    const { selection, context } = buildScoredLineup([{}, { points: 8, role: 'reserve' }]);

    expect(projectSubstitutions(selection, { ...context, matchesByClubId: new Map() })).toEqual([]);
  });

  test.each([0, -0.3])('leaves out a reserve with %d points', (points) => {
    expect(projectLineup([{}, { points, role: 'reserve' }])).toEqual([]);
  });

  test('leaves out a reserve of another position', () => {
    expect(
      projectLineup([{ position: 'MID' }, { position: 'FWD', points: 8, role: 'reserve' }]),
    ).toEqual([]);
  });

  test('keeps a starter who played, whatever an ordinary reserve scored', () => {
    expect(projectLineup([{ points: -2 }, { points: 8, role: 'reserve' }])).toEqual([]);
  });

  test('passes the captain factor to the reserve', () => {
    expect(projectLineup([{ role: 'captain' }, { points: 6, role: 'reserve' }])).toMatchObject([
      { inheritsCaptaincy: true, pointsChange: 9 },
    ]);
  });

  test('replaces the captain first among two absent starters', () => {
    expect(projectLineup([{}, { role: 'captain' }, { points: 6, role: 'reserve' }])).toMatchObject([
      { starterId: 2 },
    ]);
  });
});

describe('luxury reserve', () => {
  test('replaces the lowest scorer of its own position', () => {
    const forwards = [5, 2, 9].map((points) => ({ position: 'FWD', points }));
    const luxuryReserve = { position: 'FWD', points: 7, role: 'luxuryReserve' };

    expect(
      projectLineup([...forwards, { position: 'DEF', points: -1 }, luxuryReserve]),
    ).toMatchObject([{ starterId: 2, reason: 'luxuryReserveScoredMore', pointsChange: 5 }]);
  });

  test('compares the captain before the factor and inherits it', () => {
    const substitutions = projectLineup([
      { points: 4, role: 'captain' },
      { points: 5 },
      { points: 8, role: 'luxuryReserve' },
    ]);

    expect(substitutions).toMatchObject([{ starterId: 1, pointsChange: 6 }]);
  });

  test('replaces the captain on a tie for the lowest score', () => {
    const substitutions = projectLineup([
      { points: 4 },
      { points: 4, role: 'captain' },
      { points: 8, role: 'luxuryReserve' },
    ]);

    expect(substitutions).toMatchObject([{ starterId: 2 }]);
  });

  test('stays out with points equal to the lowest', () => {
    expect(projectLineup([{ points: 4 }, { points: 4, role: 'luxuryReserve' }])).toEqual([]);
  });

  test('stays out without having played', () => {
    expect(projectLineup([{ points: -2 }, { role: 'luxuryReserve' }])).toEqual([]);
  });

  test("waits until the matches of the position's starters have finished", () => {
    expect(
      projectLineup([
        { points: 1 },
        { points: 5, match: 'inPlay' },
        { points: 8, role: 'luxuryReserve' },
      ]),
    ).toEqual([]);
  });

  test('acts as an ordinary reserve when a starter did not play', () => {
    expect(projectLineup([{ points: -3 }, {}, { points: 8, role: 'luxuryReserve' }])).toMatchObject(
      [{ starterId: 2, reason: 'starterDidNotPlay' }],
    );
  });

  test('stays out with 0 points when a starter did not play', () => {
    expect(projectLineup([{ points: -3 }, {}, { points: 0, role: 'luxuryReserve' }])).toEqual([]);
  });
});

test('never projects a substitution that lowers the total', () => {
  assert(
    property(squadArbitrary, (squad) => {
      expect(projectLineup(squad).filter(({ pointsChange }) => pointsChange <= 0)).toEqual([]);
    }),
  );
});
