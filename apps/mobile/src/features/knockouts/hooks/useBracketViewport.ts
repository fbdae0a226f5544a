import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { MAX_FONT_SCALE } from '@/shared/styles';
import type { Bracket } from '../services/bracket';
import {
  CONNECTOR_WIDTH_DP,
  getFirstVisibleStage,
  WIDE_COLUMN_COUNT,
  type BracketLayout,
} from '../services/bracketLayout';

export const GUTTER_DP = 16;
const ROW_HEIGHT_DP = 36;
const CARD_GAP_DP = 12;
/** With one column, this much of the next stage stays visible to show that the bracket scrolls. */
const NEXT_COLUMN_PREVIEW_DP = 48;

export interface BracketViewport {
  layout: BracketLayout;
  width: number;
  /** How many stages fit side by side. */
  columnCount: number;
  selectedStage: number;
  selectStage: (stage: number) => void;
}

/** Follows `currentStage` until the user selects a stage. */
export function useBracketViewport({ currentStage, liveStage }: Bracket): BracketViewport {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const [chosenStage, selectStage] = useState<number | null>(null);

  const selectedStage = chosenStage ?? currentStage;
  const columnCount = isNarrow ? 1 : WIDE_COLUMN_COUNT;
  const reservedWidth = 2 * GUTTER_DP + (isNarrow ? NEXT_COLUMN_PREVIEW_DP : CONNECTOR_WIDTH_DP);
  const layout = {
    cardWidth: Math.floor((width - reservedWidth) / columnCount),
    rowHeight: ROW_HEIGHT_DP * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
    cardGap: CARD_GAP_DP,
    firstStage: getFirstVisibleStage(selectedStage, columnCount),
    detailedStage: liveStage,
  };
  return { layout, width, columnCount, selectedStage, selectStage };
}
