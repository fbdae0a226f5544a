import { createContext, type ReactElement, type Ref, use, useState } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';

const REORDER_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'top',
  transitionDuration: '300ms',
  transitionTimingFunction: 'ease-in-out',
};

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
  return (
    <Animated.View
      {...viewProps}
      style={[style, cell.hasMoved && !isMotionReduced && REORDER_TRANSITION]}
    />
  );
}
