export const CONNECTOR_WIDTH_DP = 20;

/** Two stages side by side, where the width allows it. */
export const WIDE_COLUMN_COUNT = 2;

export interface BracketLayout {
  cardWidth: number;
  /** The height of one team's row. */
  rowHeight: number;
  /** The vertical space between the cards of `firstStage`. */
  cardGap: number;
  /** The leftmost visible stage. Its cards are packed, and later stages spread to its height. */
  firstStage: number;
}

const CARD_BORDERS_DP = 3;

/** The height that one match of `stage` takes, with the space around its card. */
export function getSlotHeight(
  { rowHeight, cardGap, firstStage }: BracketLayout,
  stage: number,
): number {
  return (2 * rowHeight + CARD_BORDERS_DP + cardGap) * 2 ** Math.max(stage - firstStage, 0);
}

/** `stage` is shown in the last column, after the stage that its teams come from. */
export function getFirstVisibleStage(stage: number, columnCount: number): number {
  return Math.max(stage - columnCount + 1, 0);
}
