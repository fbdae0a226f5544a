import {
  buildScore,
  buildScoredLineup,
  buildScoringContext,
  buildTeamRound,
  squadArbitrary,
} from '@parciometro/builders';
import { assert, property } from 'fast-check';
import { expect, test } from 'vitest';
import { computeLivePoints } from './livePoints';
import { applySubstitutions, projectSubstitutions } from './substitutions';
import { computeTeamScore } from './teamScore';

test('adds a substitution to projectedPoints only', () => {
  const { selection, context } = buildScoredLineup([
    {},
    { points: 50 },
    { points: 14.1, role: 'reserve' },
  ]);

  expect(computeTeamScore(buildTeamRound(selection), context)).toEqual({
    livePoints: 50,
    projectedPoints: 64.1,
    playedCount: 1,
  });
});

test('gives a team without a lineup null points', () => {
  expect(
    computeTeamScore(buildTeamRound({ lineup: [] }), buildScoringContext()).livePoints,
  ).toBeNull();
});

test('applies no substitution to a final round', () => {
  const { selection, context } = buildScoredLineup([
    { points: 2 },
    { points: 9, role: 'luxuryReserve' },
  ]);
  const teamRound = buildTeamRound({
    ...selection,
    isFinal: true,
    finalPoints: 2,
    scores: [...context.scoresByPlayerId.values()],
  });

  expect(computeTeamScore(teamRound, context).projectedPoints).toBe(2);
});

test("keeps the game's total of a final round when the scores add up to another", () => {
  const scores = [buildScore({ points: 90 })];
  const teamRound = buildTeamRound({ isFinal: true, finalPoints: 96.86, scores });

  expect(computeTeamScore(teamRound, buildScoringContext())).toMatchObject({
    livePoints: 96.86,
    projectedPoints: 96.86,
  });
});

test('counts the played starters of a final round from its own scores', () => {
  const teamRound = buildTeamRound({
    isFinal: true,
    scores: [buildScore({ playerId: 1 }), buildScore({ playerId: 2 })],
  });

  expect(computeTeamScore(teamRound, buildScoringContext({ scores: [] })).playedCount).toBe(2);
});

test('projects the live points of the lineup after its substitutions', () => {
  assert(
    property(squadArbitrary, (squad) => {
      const { selection, context } = buildScoredLineup(squad);
      const substitutedSelection = applySubstitutions(
        selection,
        projectSubstitutions(selection, context),
      );

      expect(computeTeamScore(buildTeamRound(selection), context).projectedPoints).toBe(
        computeLivePoints(substitutedSelection, context),
      );
    }),
  );
});
