import type { StandingRow } from '../model';

/** One row of the table of a league or a group. */
export type Standing = Omit<StandingRow, 'leagueId' | 'filter' | 'period'>;

/** Positions gained: 5th to 2nd is 3. Null when either position is unknown. */
export function computePositionChange({
  position,
  previousPosition,
}: Pick<Standing, 'position' | 'previousPosition'>): number | null {
  return position === null || previousPosition === null ? null : previousPosition - position;
}

export function indexByTeamId<Item extends { teamId: number }>(
  items: readonly Item[],
): Map<number, Item> {
  return new Map(items.map((item) => [item.teamId, item]));
}
