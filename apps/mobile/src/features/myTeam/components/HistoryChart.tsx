import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import { TYPOGRAPHY, useThemeColors } from '@/shared/styles';
import { computeValueAxis, type RoundValue } from '../services/historySeries';

const PLOT_HEIGHT_DP = 132;
const PLOT_PADDING_DP = 12;
const VALUE_LABEL_WIDTH_DP = 30;
const ROUND_LABEL_WIDTH_DP = 24;
const POINT_RADIUS_DP = 2.5;
const SELECTED_POINT_RADIUS_DP = 5.5;

interface HistoryChartProps {
  series: readonly RoundValue[];
  /** Drawn as a dashed line. */
  average: number | null;
  selectedRound: number;
  onSelectRound: (round: number) => void;
  accessibilityLabel: string;
}

export function HistoryChart({
  series,
  average,
  selectedRound,
  onSelectRound,
  accessibilityLabel,
}: HistoryChartProps): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const { minValue, stepValue, stepCount } = computeValueAxis(series);
  const lastIndex = series.length - 1;
  const plotWidth = width - VALUE_LABEL_WIDTH_DP;
  const spacing = (plotWidth - 2 * PLOT_PADDING_DP) / Math.max(lastIndex, 1);
  const labelInterval = Math.ceil(ROUND_LABEL_WIDTH_DP / spacing);
  const labelStyle = { ...TYPOGRAPHY.caption, color: colors.textSecondary };
  const data = series.map(({ round, value }, index): lineDataItem => ({
    value,
    label: (lastIndex - index) % labelInterval === 0 ? String(round) : '',
    dataPointRadius: round === selectedRound ? SELECTED_POINT_RADIUS_DP : POINT_RADIUS_DP,
  }));

  // The library selects a point on touch start, which would also fire when a scroll starts here.
  function selectNearestRound({ nativeEvent }: GestureResponderEvent): void {
    const offset = nativeEvent.locationX - VALUE_LABEL_WIDTH_DP - PLOT_PADDING_DP;
    const nearest = series[Math.round(offset / spacing)];
    if (nearest) onSelectRound(nearest.round);
  }

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearestRound}
      className="h-[172px]"
    >
      {width > 0 && (
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <LineChart
            areaChart
            disableScroll
            // The library runs its entrance timers even for a chart that is not animated.
            animationDuration={0}
            data={data}
            width={plotWidth}
            height={PLOT_HEIGHT_DP}
            spacing={spacing}
            initialSpacing={series.length === 1 ? plotWidth / 2 : PLOT_PADDING_DP}
            endSpacing={0}
            yAxisOffset={minValue}
            maxValue={stepValue * stepCount}
            noOfSections={stepCount}
            roundToDigits={0}
            yAxisLabelWidth={VALUE_LABEL_WIDTH_DP}
            yAxisThickness={0}
            yAxisTextStyle={labelStyle}
            xAxisColor={colors.divider}
            xAxisLabelTextStyle={{
              ...labelStyle,
              width: ROUND_LABEL_WIDTH_DP,
              minWidth: ROUND_LABEL_WIDTH_DP,
              alignSelf: 'center',
            }}
            allowFontScaling={false}
            rulesType="solid"
            rulesColor={colors.divider}
            showReferenceLine1={average !== null}
            referenceLine1Position={average ?? undefined}
            referenceLine1Config={{
              type: 'dashed',
              color: colors.outline,
              dashWidth: 3,
              dashGap: 4,
            }}
            thickness={2}
            color={colors.progressFill}
            dataPointsColor={colors.progressFill}
            startFillColor={colors.progressFill}
            endFillColor={colors.progressFill}
            startOpacity={0.25}
            endOpacity={0.02}
          />
        </View>
      )}
    </View>
  );
}
