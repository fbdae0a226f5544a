export const ROUND_COUNT = 38;
export const SECOND_HALF_FIRST_ROUND = 20;
export const FIRST_ROUNDS_OF_MONTHS = [1, 5, 9, 14, 18, 22, 26, 29, 34, 38];
export const CAPTAIN_FACTOR = 1.5;
export const INITIAL_BUDGET_HUNDREDTHS = 10_000;

export const POSITION = { GK: 1, FB: 2, DEF: 3, MID: 4, FWD: 5, COACH: 6 } as const;
export type PositionId = (typeof POSITION)[keyof typeof POSITION];
export const POSITION_IDS = Object.values(POSITION);
export type ByPosition<T> = Record<PositionId, T>;

export const AVAILABILITY = { doubtful: 2, suspended: 3, injured: 5, unlikely: 6, probable: 7 };

export const SCOUT_HUNDREDTHS = {
  G: 800,
  A: 500,
  SG: 500,
  FT: 300,
  DS: 150,
  DE: 130,
  FD: 120,
  FF: 80,
  FS: 50,
  V: 0,
  I: -10,
  FC: -30,
  GS: -100,
  CA: -100,
};
export type ScoutCode = keyof typeof SCOUT_HUNDREDTHS;

export interface Formation {
  id: number;
  name: string;
  slotCounts: ByPosition<number>;
}

export const DEFAULT_FORMATION: Formation = {
  id: 3,
  name: '4-3-3',
  slotCounts: { 1: 1, 2: 2, 3: 2, 4: 3, 5: 3, 6: 1 },
};

export const FORMATIONS: Formation[] = [
  { id: 1, name: '3-4-3', slotCounts: { 1: 1, 2: 0, 3: 3, 4: 4, 5: 3, 6: 1 } },
  { id: 2, name: '3-5-2', slotCounts: { 1: 1, 2: 0, 3: 3, 4: 5, 5: 2, 6: 1 } },
  DEFAULT_FORMATION,
  { id: 4, name: '4-4-2', slotCounts: { 1: 1, 2: 2, 3: 2, 4: 4, 5: 2, 6: 1 } },
  { id: 5, name: '4-5-1', slotCounts: { 1: 1, 2: 2, 3: 2, 4: 5, 5: 1, 6: 1 } },
  { id: 6, name: '5-3-2', slotCounts: { 1: 1, 2: 2, 3: 3, 4: 3, 5: 2, 6: 1 } },
  { id: 7, name: '5-4-1', slotCounts: { 1: 1, 2: 2, 3: 3, 4: 4, 5: 1, 6: 1 } },
];
