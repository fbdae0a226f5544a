import type { ReactElement } from 'react';

import { Tag, WithBenchCaption } from '@/shared/components';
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
