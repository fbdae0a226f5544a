import type { TeamHistoryResponse } from '@parciometro/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApiError } from '@/shared/api/apiError';
import { Card, Notice, SectionHeading, SegmentedControl, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import {
  buildHistorySeries,
  computeAverage,
  HISTORY_METRICS,
  type HistoryMetric,
  type RoundValue,
} from '../services/historySeries';
import { HistoryChart } from './HistoryChart';
import { SectionFallback } from './SectionFallback';

interface HistorySectionProps {
  history: TeamHistoryResponse | undefined;
  error: ApiError | null;
  onRetry: () => unknown;
}

export function HistorySection({ history, error, onRetry }: HistorySectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPoints } = useFormatters();
  const [metric, setMetric] = useState<HistoryMetric>('finalPoints');
  const [selectedRound, setSelectedRound] = useState<number | null>(null);
  const title = t(`myTeam.history.titles.${metric}`);
  if (!history) {
    return (
      <SectionFallback title={title} error={error} onRetry={onRetry} skeletonClassName="h-60" />
    );
  }

  const series = buildHistorySeries(history, metric);
  const selectedEntry = series.find(({ round }) => round === selectedRound) ?? series.at(-1);
  const average = metric === 'finalPoints' ? computeAverage(series) : null;
  const formatValue = metric === 'finalPoints' ? formatPoints : formatMoney;
  const formatEntry = ({ round, value }: RoundValue): string =>
    t('myTeam.history.roundValue', { round, value: formatValue(value) });
  return (
    <>
      <SectionHeading
        title={title}
        caption={
          average === null
            ? undefined
            : t('myTeam.history.average', { value: formatPoints(average) })
        }
      />
      {selectedEntry ? (
        <Card className="gap-1 px-3 pb-1 pt-3">
          <View className="flex-row flex-wrap items-center gap-2">
            <View className="min-w-40 flex-1">
              <SegmentedControl
                accessibilityLabel={t('myTeam.history.metricLabel')}
                options={HISTORY_METRICS.map((value) => ({
                  value,
                  label: t(`myTeam.history.metrics.${value}`),
                }))}
                value={metric}
                onChange={setMetric}
              />
            </View>
            <View
              accessible
              accessibilityLabel={formatEntry(selectedEntry)}
              className="ml-auto min-w-20 items-end"
            >
              <Text variant="caption" color="textSecondary">
                {t('common.round', { round: selectedEntry.round })}
              </Text>
              <Text variant="points" color="accentText">
                {formatValue(selectedEntry.value)}
              </Text>
            </View>
          </View>
          <HistoryChart
            series={series}
            average={average}
            selectedRound={selectedEntry.round}
            onSelectRound={setSelectedRound}
            accessibilityLabel={[title, ...series.map(formatEntry).reverse()].join('; ')}
          />
        </Card>
      ) : (
        <Notice icon="analytics-outline" message={t('myTeam.history.empty')} />
      )}
    </>
  );
}
