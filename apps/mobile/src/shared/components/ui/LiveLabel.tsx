import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ColorToken, useThemeColors } from '../../styles/colors';
import { Pulse } from './motion';
import { Text } from './Text';

const PULSE_DURATION_MS = 650;

interface LiveLabelProps {
  label?: string;
  /** False gives a secondary label without the dot. */
  isLive?: boolean;
  color?: ColorToken;
  isPulsing?: boolean;
}

export function LiveLabel({
  label,
  isLive = true,
  color = 'accentText',
  isPulsing = true,
}: LiveLabelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const dot = <View className="h-2 w-2 rounded-pill" style={{ backgroundColor: colors[color] }} />;
  return (
    <View className="shrink flex-row items-center gap-1.5">
      {isLive && (isPulsing ? <Pulse durationMs={PULSE_DURATION_MS}>{dot}</Pulse> : dot)}
      <Text variant="overline" color={isLive ? color : 'textSecondary'} className="shrink">
        {label ?? t('common.live')}
      </Text>
    </View>
  );
}
