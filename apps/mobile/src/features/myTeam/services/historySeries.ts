import type { TeamHistoryResponse } from '@parciometro/contract';
import { divideDecimal, sumDecimals } from '@parciometro/domain';

export const HISTORY_METRICS = ['finalPoints', 'value'] as const;
export type HistoryMetric = (typeof HISTORY_METRICS)[number];

export interface RoundValue {
  round: number;
  value: number;
}

interface ValueAxis {
  minValue: number;
  stepValue: number;
  stepCount: number;
}

const MAX_STEP_VALUE = 100;
const STEP_VALUES = [1, 2, 5, 10, 20, 40];
const STEPS_PER_RANGE = 3;

/** A round without a lineup has no points, so it is omitted rather than drawn as zero. */
export function buildHistorySeries(
  history: TeamHistoryResponse,
  metric: HistoryMetric,
): RoundValue[] {
  return history.flatMap((entry) => {
    const value = entry[metric];
    return value === null ? [] : [{ round: entry.round, value }];
  });
}

export function computeAverage(series: readonly RoundValue[]): number | null {
  if (series.length === 0) return null;
  return divideDecimal(sumDecimals(series.map(({ value }) => value)), series.length);
}

/** An axis of whole-number steps that covers a non-empty `series`. */
export function computeValueAxis(series: readonly RoundValue[]): ValueAxis {
  const values = series.map(({ value }) => value);
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const stepValue =
    STEP_VALUES.find((step) => step * STEPS_PER_RANGE >= highest - lowest) ?? MAX_STEP_VALUE;
  const minValue = Math.floor(lowest / stepValue) * stepValue;
  const stepCount = Math.max(1, Math.ceil((highest - minValue) / stepValue));
  return { minValue, stepValue, stepCount };
}
