import type { Availability, Club, LineupDraft, MarketPlayer } from '../model';
import { normalizeText } from '../text';
import { removePlayer } from './editDraft';
import { computeBalance, computeMaxReservePrice, type LineupContext } from './lineupContext';
import type { LineupSlot } from './lineupSlots';

export const PLAYER_SORT_ORDERS = ['highestAverage', 'lowestPrice', 'highestPrice'] as const;
export type PlayerSortOrder = (typeof PLAYER_SORT_ORDERS)[number];

/** A null field does not filter. */
export interface PlayerFilter {
  /** Each word must occur in the player's nickname, or in his club's name or abbreviation. */
  searchText: string;
  availability: Availability | null;
  clubId: number | null;
  maxPrice: number | null;
}

type PlayerComparator = (first: MarketPlayer, second: MarketPlayer) => number;

const PLAYER_COMPARATORS: Record<PlayerSortOrder, PlayerComparator> = {
  highestAverage: (first, second) => second.averagePoints - first.averagePoints,
  lowestPrice: (first, second) => first.price - second.price,
  highestPrice: (first, second) => second.price - first.price,
};

/**
 * The highest price that keeps the draft valid: for a starter, the balance after selling the
 * occupant of `slot`. Null for a reserve whose position has no starter.
 */
export function computeMaxSlotPrice(
  draft: LineupDraft,
  slot: LineupSlot,
  context: LineupContext,
): number | null {
  if (slot.role === 'reserve') return computeMaxReservePrice(draft, slot.position, context);
  return computeBalance(
    slot.playerId === null ? draft : removePlayer(draft, slot.playerId),
    context,
  );
}

/** The players who can be picked for `slot`. A reserve can be promoted to starter. */
export function listSlotCandidates(
  draft: LineupDraft,
  slot: LineupSlot,
  context: LineupContext,
): MarketPlayer[] {
  return [...context.playersById.values()].filter(
    ({ playerId, position }) =>
      position === slot.position && playerId !== slot.playerId && !draft.lineup.includes(playerId),
  );
}

export function filterPlayers(
  players: readonly MarketPlayer[],
  { searchText, availability, clubId, maxPrice }: PlayerFilter,
  clubsById: ReadonlyMap<number, Club>,
): MarketPlayer[] {
  const searchWords = normalizeText(searchText).split(' ');
  const matchesSearchText = (player: MarketPlayer): boolean => {
    const club = clubsById.get(player.clubId);
    const playerText = normalizeText([player.nickname, club?.name, club?.abbreviation].join(' '));
    return searchWords.every((word) => playerText.includes(word));
  };
  return players.filter(
    (player) =>
      (availability === null || player.availability === availability) &&
      (clubId === null || player.clubId === clubId) &&
      (maxPrice === null || player.price <= maxPrice) &&
      (searchText === '' || matchesSearchText(player)),
  );
}

/** Ties go to the higher average, then to the lower price. */
export function sortPlayers(
  players: readonly MarketPlayer[],
  sortOrder: PlayerSortOrder,
): MarketPlayer[] {
  return [...players].sort(
    (first, second) =>
      PLAYER_COMPARATORS[sortOrder](first, second) ||
      PLAYER_COMPARATORS.highestAverage(first, second) ||
      PLAYER_COMPARATORS.lowestPrice(first, second),
  );
}
