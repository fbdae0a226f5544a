import { buildMatch, buildScore, buildSnapshot } from '@parciometro/builders';
import type { LivePlayerScore, Match } from '@parciometro/domain';
import { expect, test } from 'vitest';
import { findNewEvents } from './findNewEvents';

const SCORER = { ...buildScore({ scouts: { G: 1 } }), nickname: 'Caio', clubId: 1 };

/** The scorer's match goes from `scheduled` to `status` between the two snapshots. */
function listEventTypes(previousScores: LivePlayerScore[], status: Match['status']) {
  const matches = [buildMatch({ status: 'scheduled' })];
  return findNewEvents(
    { snapshot: buildSnapshot({ scores: previousScores, matches }), hasScoreBaseline: true },
    buildSnapshot({ scores: [SCORER], matches: [buildMatch({ status })] }),
    { round: 24, players: [SCORER], clubs: [] },
  ).map(({ type }) => type);
}

test("reports a goal of a match in play in the round's first scores", () => {
  expect(listEventTypes([], 'inPlay')).toEqual(['goal']);
});

test("reports no goal of a finished match in the round's first scores", () => {
  expect(listEventTypes([], 'finished')).toEqual([]);
});

test('reports a goal that arrives with the end of its match in later scores', () => {
  expect(listEventTypes([buildScore()], 'finished')).toEqual(['goal']);
});
