import { subtractDecimals } from '@parciometro/domain';
import { useEffect, useState } from 'react';

const CHANGE_DISPLAY_MS = 4000;

interface Observation {
  seriesKey: string;
  points: number | null;
  change: number | null;
}

/**
 * The last change of `points`, for a few seconds after it. A new `seriesKey` (another team in a
 * recycled row, another round) is not a change.
 */
export function useRecentPointsChange(seriesKey: string, points: number | null): number | null {
  const [last, setLast] = useState<Observation>({ seriesKey, points, change: null });
  if (last.seriesKey !== seriesKey) {
    setLast({ seriesKey, points, change: null });
  } else if (last.points !== points) {
    const change =
      points === null || last.points === null ? null : subtractDecimals(points, last.points);
    setLast({ seriesKey, points, change });
  }

  useEffect(() => {
    if (last.change === null) {
      return undefined;
    }
    const timeout = setTimeout(() => setLast({ ...last, change: null }), CHANGE_DISPLAY_MS);
    return () => clearTimeout(timeout);
  }, [last]);

  return last.change;
}
