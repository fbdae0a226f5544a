/**
 * Points per scout, in display order. They explain a score and never compute one: a player's
 * points always come from the game. A coach's scout `V` (win) has no fixed weight.
 */
export const SCOUT_POINTS: Readonly<Record<string, number>> = {
  G: 8,
  DP: 7,
  A: 5,
  SG: 5,
  FT: 3,
  DS: 1.5,
  DE: 1.3,
  FD: 1.2,
  PS: 1,
  FF: 0.8,
  FS: 0.5,
  PP: -4,
  GC: -3,
  CV: -3,
  CA: -1,
  GS: -1,
  PC: -1,
  FC: -0.3,
  I: -0.1,
};
