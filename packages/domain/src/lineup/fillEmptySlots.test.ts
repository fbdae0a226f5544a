import { buildLineupContext, buildLineupDraft } from '@parciometro/builders';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { fromHundredths, sumDecimals } from '../decimal';
import { FORMATIONS, POSITIONS, type LineupDraft } from '../model';
import { findPlayers } from '../scoring';
import { changeFormation, createEmptyDraft } from './editDraft';
import { fillEmptySlots } from './fillEmptySlots';
import { computeBalance, type LineupContext } from './lineupContext';
import { listStarterSlots } from './lineupSlots';

/** Its ten starters cost 50. */
const draftWithoutKeeperAndCoach = buildLineupDraft({ lineup: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11] });

async function findAddedIds(draft: LineupDraft, context: LineupContext) {
  const filledDraft = await fillEmptySlots(draft, context);
  return filledDraft?.lineup.slice(draft.lineup.length);
}

test('picks the best pair within the balance, not the best single player', async () => {
  const context = buildLineupContext({
    budget: 70,
    players: [
      { playerId: 31, position: 'GK', price: 15, averagePoints: 9 },
      { playerId: 32, position: 'GK', price: 10, averagePoints: 7 },
      { playerId: 33, position: 'COACH', price: 10, averagePoints: 7 },
    ],
  });

  expect(await findAddedIds(draftWithoutKeeperAndCoach, context)).toEqual([32, 33]);
});

test('picks the cheaper of two pairs with the same total average', async () => {
  const context = buildLineupContext({
    budget: 65,
    players: [
      { playerId: 31, position: 'GK', price: 9, averagePoints: 7 },
      { playerId: 32, position: 'COACH', price: 10, averagePoints: 7 },
    ],
  });

  expect(await findAddedIds(draftWithoutKeeperAndCoach, context)).toEqual([31, 12]);
});

test('skips a player who is not probable', async () => {
  const context = buildLineupContext({
    players: [{ playerId: 1, averagePoints: 20, availability: 'doubtful' }],
  });

  expect(await findAddedIds(draftWithoutKeeperAndCoach, context)).toEqual([21, 12]);
});

test('keeps the starters, the captain and the bench', async () => {
  const context = buildLineupContext({ players: [{ playerId: 21, averagePoints: 20 }] });
  const draft = { ...draftWithoutKeeperAndCoach, reserves: [21], luxuryReserveId: 21 };

  expect(await fillEmptySlots(draft, context)).toEqual({
    formation: '4-3-3',
    lineup: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 1, 12],
    captainId: 9,
    reserves: [21],
    luxuryReserveId: 21,
  });
});

test('resolves to null when the cheapest players exceed the balance by one hundredth', async () => {
  expect(
    await fillEmptySlots(draftWithoutKeeperAndCoach, buildLineupContext({ budget: 59.99 })),
  ).toBeNull();
});

test('resolves to null when a position has fewer probable players than slots', async () => {
  expect(await fillEmptySlots(createEmptyDraft('3-5-2'), buildLineupContext())).toBeNull();
});

test('yields once for each candidate that is not dominated', async () => {
  const yieldControl = vi.fn(() => Promise.resolve());

  await fillEmptySlots(createEmptyDraft('4-3-3'), buildLineupContext(), yieldControl);

  expect(yieldControl).toHaveBeenCalledTimes(12);
});

function listAllCompletions(
  draft: LineupDraft,
  candidateIds: number[],
  context: LineupContext,
): LineupDraft[] {
  const slot = listStarterSlots(draft, context).find(({ playerId }) => playerId === null);
  if (!slot) return [draft];
  const candidate = findPlayers(candidateIds, context).find(
    ({ position }) => position === slot.position,
  );
  if (!candidate) return [];
  const otherIds = candidateIds.filter((playerId) => playerId !== candidate.playerId);
  const extendedDraft = { ...draft, lineup: [...draft.lineup, candidate.playerId] };
  return [extendedDraft, draft].flatMap((next) => listAllCompletions(next, otherIds, context));
}

function computeTotals(draft: LineupDraft, context: LineupContext) {
  const averages = findPlayers(draft.lineup, context).map(({ averagePoints }) => averagePoints);
  return { points: sumDecimals(averages), balance: computeBalance(draft, context) };
}

function findBestTotalsByBruteForce(draft: LineupDraft, context: LineupContext) {
  const candidateIds = [...context.playersById.values()]
    .filter(
      ({ playerId, availability }) =>
        availability === 'probable' && !draft.lineup.includes(playerId),
    )
    .map(({ playerId }) => playerId);
  const [bestTotals] = listAllCompletions(draft, candidateIds, context)
    .map((completion) => computeTotals(completion, context))
    .filter(({ balance }) => balance >= 0)
    .sort((first, second) => second.points - first.points || second.balance - first.balance);
  return bestTotals ?? null;
}

// Whole numbers make ties frequent, and hundredths exercise the rounding.
const createDecimalArbitrary = (min: number, max: number) =>
  fc.oneof(
    fc.integer({ min, max }),
    fc.integer({ min: min * 100, max: max * 100 }).map(fromHundredths),
  );

const contextArbitrary = fc
  .record({
    budget: createDecimalArbitrary(50, 75),
    players: fc
      .array(
        fc.record({
          position: fc.constantFrom(...POSITIONS),
          price: createDecimalArbitrary(1, 10),
          averagePoints: createDecimalArbitrary(-2, 10),
        }),
        { minLength: 6, maxLength: 12 },
      )
      .map((players) => players.map((player, index) => ({ ...player, playerId: 31 + index }))),
  })
  .map(buildLineupContext);

test('matches the points and the balance of a brute-force search on small markets', async () => {
  await fc.assert(
    fc.asyncProperty(
      contextArbitrary,
      fc.constantFrom(...FORMATIONS),
      fc.subarray(buildLineupDraft().lineup, { minLength: 7, maxLength: 11 }),
      async (context, formation, lineup) => {
        const draft = changeFormation(buildLineupDraft({ lineup }), formation, context);

        const filledDraft = await fillEmptySlots(draft, context);

        expect(filledDraft && computeTotals(filledDraft, context)).toEqual(
          findBestTotalsByBruteForce(draft, context),
        );
      },
    ),
  );
});
