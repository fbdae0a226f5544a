import { STARTER_COUNT } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useThemeColors } from '../../styles/colors';
import { Text } from '../ui/Text';

const SEGMENT_WIDTH_DP = 3;
const SEGMENT_GAP_DP = 1.5;
const SEGMENT_STEP_DP = SEGMENT_WIDTH_DP + SEGMENT_GAP_DP;

function buildSegmentsPath(segmentCount: number): string {
  return Array.from(
    { length: segmentCount },
    (_, index) => `M${index * SEGMENT_STEP_DP + SEGMENT_WIDTH_DP / 2} 1.5v5`,
  ).join('');
}

export function PlayedCountBar({ playedCount }: { playedCount: number }): ReactElement {
  const { outline, progressFill } = useThemeColors();
  return (
    <View className="flex-row items-center gap-1">
      <Svg
        width={STARTER_COUNT * SEGMENT_STEP_DP}
        height={8}
        strokeWidth={SEGMENT_WIDTH_DP}
        strokeLinecap="round"
      >
        <Path d={buildSegmentsPath(STARTER_COUNT)} stroke={outline} strokeOpacity={0.35} />
        {playedCount > 0 && <Path d={buildSegmentsPath(playedCount)} stroke={progressFill} />}
      </Svg>
      <Text
        variant="caption"
        color="textSecondary"
        className="min-w-8 text-right"
      >{`${playedCount}/${STARTER_COUNT}`}</Text>
    </View>
  );
}
