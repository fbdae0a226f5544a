import {
  buildClub,
  buildLineupContext,
  buildLineupDraft,
  buildMarketPlayer,
} from '@parciometro/builders';
import { describe, expect, test } from 'vitest';
import type { Player } from '../model';
import {
  computeMaxSlotPrice,
  filterPlayers,
  listSlotCandidates,
  sortPlayers,
  type PlayerFilter,
} from './playerPicker';

const getPlayerIds = (players: Player[]) => players.map(({ playerId }) => playerId);

describe('computeMaxSlotPrice', () => {
  const context = buildLineupContext({ budget: 20, players: [{ playerId: 10, price: 3.5 }] });
  const draft = buildLineupDraft({ lineup: [9, 10] });

  test('is the balance for an empty starter slot', () => {
    expect(
      computeMaxSlotPrice(draft, { role: 'starter', position: 'FWD', playerId: null }, context),
    ).toBe(11.5);
  });

  test('includes the price of the starter being replaced', () => {
    expect(
      computeMaxSlotPrice(draft, { role: 'starter', position: 'FWD', playerId: 9 }, context),
    ).toBe(16.5);
  });

  test('is the price of the cheapest starter of the position for a reserve', () => {
    expect(
      computeMaxSlotPrice(draft, { role: 'reserve', position: 'FWD', playerId: null }, context),
    ).toBe(3.5);
  });

  test('is null for a reserve whose position has no starter', () => {
    expect(
      computeMaxSlotPrice(draft, { role: 'reserve', position: 'GK', playerId: null }, context),
    ).toBeNull();
  });
});

describe('listSlotCandidates', () => {
  const draft = buildLineupDraft({ lineup: [9, 10], reserves: [25] });

  test('lists the players of the position who are not starters', () => {
    const slot = { role: 'starter', position: 'FWD', playerId: 9 } as const;

    expect(getPlayerIds(listSlotCandidates(draft, slot, buildLineupContext()))).toEqual([11, 25]);
  });

  test('omits the reserve being replaced', () => {
    const slot = { role: 'reserve', position: 'FWD', playerId: 25 } as const;

    expect(getPlayerIds(listSlotCandidates(draft, slot, buildLineupContext()))).toEqual([11]);
  });
});

describe('filterPlayers', () => {
  const clubsById = new Map([
    [1, buildClub({ clubId: 1, name: 'Grêmio', abbreviation: 'GRE' })],
    [2, buildClub({ clubId: 2, name: 'Atlético-MG', abbreviation: 'CAM' })],
  ]);
  const players = [
    buildMarketPlayer({ playerId: 1, nickname: 'João Pedro', clubId: 1, price: 8 }),
    buildMarketPlayer({ playerId: 2, nickname: 'Pedro', clubId: 2, price: 8.01 }),
    buildMarketPlayer({ playerId: 3, nickname: 'Luis', clubId: 3, availability: 'injured' }),
  ];
  const emptyFilter = { searchText: '', availability: null, clubId: null, maxPrice: null };

  test.each<[Partial<PlayerFilter>, number[]]>([
    [{}, [1, 2, 3]],
    [{ searchText: '   ' }, [1, 2, 3]],
    [{ searchText: '  JOAO  pedro ' }, [1]],
    [{ searchText: 'Luís' }, [3]],
    [{ searchText: 'gremio pedro' }, [1]],
    [{ searchText: 'cam' }, [2]],
    [{ searchText: '.*' }, []],
    [{ availability: 'injured' }, [3]],
    [{ clubId: 2 }, [2]],
    [{ maxPrice: 8 }, [1, 3]],
    [{ maxPrice: 0 }, []],
    [{ maxPrice: 8, availability: 'probable' }, [1]],
  ])('with the filter %j keeps players %j', (filter, expectedIds) => {
    expect(getPlayerIds(filterPlayers(players, { ...emptyFilter, ...filter }, clubsById))).toEqual(
      expectedIds,
    );
  });
});

describe('sortPlayers', () => {
  const players = [
    buildMarketPlayer({ playerId: 1, price: 10, averagePoints: 3 }),
    buildMarketPlayer({ playerId: 2, price: 10, averagePoints: 7 }),
    buildMarketPlayer({ playerId: 3, price: 2, averagePoints: 3 }),
  ];

  test.each([
    ['highestAverage', [2, 3, 1]],
    ['lowestPrice', [3, 2, 1]],
    ['highestPrice', [2, 1, 3]],
  ] as const)('orders by %s as %j', (sortOrder, expectedIds) => {
    expect(getPlayerIds(sortPlayers(players, sortOrder))).toEqual(expectedIds);
  });
});
