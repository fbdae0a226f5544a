import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Tag, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { useRecentPointsChange } from '../hooks/useRecentPointsChange';

interface PointsAnnotationProps {
  seriesKey: string;
  points: number | null;
  projectedPoints: number | null;
}

/** A recent change of `points`, else the total with the bench where it differs. */
export function PointsAnnotation({
  seriesKey,
  points,
  projectedPoints,
}: PointsAnnotationProps): ReactElement | null {
  const { formatPoints, formatSignedPoints } = useFormatters();
  const change = useRecentPointsChange(seriesKey, points);
  if (change !== null) {
    return <Tag label={formatSignedPoints(change)} tone={change > 0 ? 'positive' : 'negative'} />;
  }
  return projectedPoints === points ? null : (
    <WithBenchCaption text={formatPoints(projectedPoints)} />
  );
}

export function WithBenchCaption({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-end gap-0.5">
      <Icon name="swap-vertical" size={12} color="info" />
      <Text variant="caption" weight="semibold" color="info">
        {text}
      </Text>
    </View>
  );
}
