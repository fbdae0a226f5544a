import { computePositionChange, STARTER_COUNT } from '@parciometro/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PositionChange, SignedChange, Text, WithBenchCaption } from '@/shared/components';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useFormatters } from '@/shared/i18n';
import type { RowFormat } from '../../hooks/useStandingLabels';
import { spansRounds } from '../../services/standingsSelection';
import type { TableRow } from '../../services/standingsTable';

type CellProps = TableRow & RowFormat & { children?: ReactNode };

export function PositionCell(row: CellProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <View className="min-w-7 items-center">
      <Text variant="rowTitle" color={row.position === 1 ? 'warning' : 'textPrimary'}>
        {formatNumber(row.position)}
      </Text>
      <PositionChange change={computePositionChange(row)} />
    </View>
  );
}

/** The played count during a round, and the value change after it. */
export function DetailCell({
  isLive,
  status,
  playedCount,
  valueChange,
}: CellProps): ReactElement | null {
  if (!isLive) return <SignedChange value={valueChange} unit="amount" />;
  if (status !== 'ready') return null;
  return <Text variant="caption" color="textSecondary">{`${playedCount}/${STARTER_COUNT}`}</Text>;
}

export function BenchCell({ filter, projectedPoints }: CellProps): ReactElement {
  const { formatPoints, formatSignedPoints } = useFormatters();
  const formatRoundPoints = spansRounds(filter) ? formatSignedPoints : formatPoints;
  return <WithBenchCaption text={formatRoundPoints(projectedPoints)} />;
}

/** `children` end the owner's line, in place of the mark of the user's team. */
export function TeamCell({ team, isOwnTeam, children }: CellProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? 'w-full' : 'min-w-24 flex-1'}>
      <Text variant="rowTitle" numberOfLines={isNarrow ? 2 : 1}>
        {team.name}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="textSecondary" numberOfLines={1} className="shrink">
          {team.ownerNickname}
        </Text>
        {isOwnTeam && !children && (
          <Text variant="caption" weight="bold" color="accentText">{`· ${t('common.you')}`}</Text>
        )}
        <View className="ml-auto">{children}</View>
      </View>
    </View>
  );
}

/** `children` follow the points. */
export function TotalCell({
  filter,
  points,
  roundPoints,
  status,
  isLive,
  ranksWithBench,
  children,
}: CellProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPoints, formatSignedPoints } = useFormatters();
  const hasLargeText = useHasLargeText();
  const liveColor = ranksWithBench ? 'info' : 'accentText';
  return (
    <View
      className={
        hasLargeText ? 'w-full flex-row flex-wrap items-center gap-x-2' : 'min-w-[68px] items-end'
      }
    >
      <Text variant="rowTitle" weight="black">
        {filter === 'patrimony' ? formatAmount(points) : formatPoints(points)}
      </Text>
      {status === 'noLineup' && (
        <Text variant="caption" color="textSecondary">
          {t('common.noLineup')}
        </Text>
      )}
      {status !== 'noLineup' && spansRounds(filter) && (
        <Text
          variant="caption"
          color={isLive && roundPoints !== null ? liveColor : 'textSecondary'}
        >
          {formatSignedPoints(roundPoints)}
        </Text>
      )}
      {children}
    </View>
  );
}
