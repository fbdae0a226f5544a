export const CONNECTOR_WIDTH_DP = 20;

/** Two stages side by side, where the width allows it. */
export const WIDE_COLUMN_COUNT = 2;

const CARD_BORDERS_DP = 3;
const DETAILED_ROW_SCALE = 1.4;

export interface BracketLayout {
  cardWidth: number;
  /** The height of one team's row, which holds a name of two lines. */
  rowHeight: number;
  /** The vertical space between the cards of `firstStage`. */
  cardGap: number;
  /** The leftmost visible stage. Its cards are packed, and later stages spread to its height. */
  firstStage: number;
  /** The stage whose rows have a further line, for the win probability. */
  detailedStage: number | null;
}

export function getRowHeight({ rowHeight, detailedStage }: BracketLayout, stage: number): number {
  return Math.round(stage === detailedStage ? rowHeight * DETAILED_ROW_SCALE : rowHeight);
}

/** The height that one match of `stage` takes, with the space around its card. */
export function getSlotHeight(layout: BracketLayout, stage: number): number {
  const packedStage = Math.min(stage, layout.firstStage);
  const packedSlotHeight = 2 * getRowHeight(layout, packedStage) + CARD_BORDERS_DP + layout.cardGap;
  return packedSlotHeight * 2 ** (stage - packedStage);
}

/** `stage` is shown in the last column, after the stage that its teams come from. */
export function getFirstVisibleStage(stage: number, columnCount: number): number {
  return Math.max(stage - columnCount + 1, 0);
}
