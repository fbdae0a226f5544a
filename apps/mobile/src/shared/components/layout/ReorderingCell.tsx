import { createContext, type ReactElement, type Ref, use, useState } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const REORDER_DURATION_MS = 300;
const REORDER_TRANSITION = {
  transitionProperty: 'top',
  transitionTimingFunction: 'ease-in-out',
} as const;

export const RowKeysContext = createContext<readonly string[]>([]);

interface ReorderingCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** A list cell that slides when its row changes index, and jumps when recycled for another row. */
export function ReorderingCell({ index, style, ...viewProps }: ReorderingCellProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const rowKey = use(RowKeysContext)[index];
  const [cell, setCell] = useState({ rowKey, index, hasMoved: false });
  if (cell.rowKey !== rowKey || cell.index !== index) {
    setCell({ rowKey, index, hasMoved: cell.rowKey === rowKey });
  }
  // The transition is always declared: Reanimated records the previous `top` only while it is.
  const transitionDuration = cell.hasMoved && !isMotionReduced ? REORDER_DURATION_MS : 0;
  return (
    <Animated.View {...viewProps} style={[style, REORDER_TRANSITION, { transitionDuration }]} />
  );
}
