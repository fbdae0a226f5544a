import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorToken, useThemeColors } from '../../styles/colors';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SectionHeadingProps {
  title: string;
  barColor?: ColorToken;
  caption?: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionHeading({
  title,
  barColor = 'progressFill',
  caption,
  action,
  trailing,
}: SectionHeadingProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="-mb-1 mt-0.5 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink flex-row items-center gap-2">
        <View className="h-4 w-1 rounded-pill" style={{ backgroundColor: colors[barColor] }} />
        <Text accessibilityRole="header" variant="rowTitle" className="shrink">
          {title}
        </Text>
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" className="shrink">
          {caption}
        </Text>
      )}
      {action && (
        <Touchable accessibilityLabel={action.label} hitSlop={16} onPress={action.onPress}>
          <Text variant="caption" weight="bold" color="accentText">
            {action.label}
          </Text>
        </Touchable>
      )}
      {trailing}
    </View>
  );
}
