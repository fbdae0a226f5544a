import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken, useThemeColors } from '../../styles/colors';

interface ProgressBarProps {
  /** The filled part, from 0 to 1. Values outside that range are clamped. */
  fraction: number;
  color?: ColorToken;
  height?: number;
  className?: string;
}

export function ProgressBar({
  fraction,
  color = 'progressFill',
  height = 8,
  className = '',
}: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View className={`overflow-hidden rounded-pill bg-surfaceRaised ${className}`}>
      <View
        className="rounded-pill"
        style={{ height, width: `${percentage}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
