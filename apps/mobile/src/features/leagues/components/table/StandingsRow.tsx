import { computePositionChange, STARTER_COUNT } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PositionChange, SignedChange, TeamShield, Text, Touchable } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useFormatters } from '@/shared/i18n';
import { useTableRowLabel, type RowFormat } from '../../hooks/useStandingLabels';
import { spansRounds } from '../../services/standingsSelection';
import type { StandingsTable, TableRow } from '../../services/standingsTable';

type RowProps = TableRow & RowFormat & Pick<StandingsTable, 'round'>;

function PositionCell(row: RowProps): ReactElement {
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
function DetailCell({ isLive, status, playedCount, valueChange }: RowProps): ReactElement | null {
  if (!isLive) return <SignedChange value={valueChange} unit="amount" />;
  if (status !== 'ready') return null;
  return <Text variant="caption" color="textSecondary">{`${playedCount}/${STARTER_COUNT}`}</Text>;
}

function TeamCell({ isNarrow, ...row }: RowProps & { isNarrow: boolean }): ReactElement {
  const { t } = useTranslation();
  const { team, isOwnTeam } = row;
  return (
    <View className={isNarrow ? 'min-w-24 flex-1' : 'flex-1'}>
      <Text variant="rowTitle" numberOfLines={isNarrow ? 2 : 1}>
        {team.name}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="textSecondary" numberOfLines={1} className="shrink">
          {team.ownerNickname}
        </Text>
        {isOwnTeam && !isNarrow && (
          <Text variant="caption" weight="bold" color="accentText">{`· ${t('common.you')}`}</Text>
        )}
        {isNarrow && (
          <View className="ml-auto">
            <DetailCell {...row} />
          </View>
        )}
      </View>
    </View>
  );
}

function TotalCell({
  filter,
  points,
  roundPoints,
  status,
  isLive,
  ranksWithBench,
}: RowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPoints, formatSignedPoints } = useFormatters();
  const liveColor = ranksWithBench ? 'info' : 'accentText';
  return (
    <View className="min-w-[68px] items-end">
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
    </View>
  );
}

const MemoizedRow = memo(function Row(row: RowProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { teamId, team, isOwnTeam } = row;
  // Only a past round is named, so that Team detail otherwise follows the round being scored.
  const round = row.filter === 'round' && !row.isLive ? (row.round ?? undefined) : undefined;
  return (
    <Touchable
      accessibilityLabel={useTableRowLabel(row)}
      onPress={() => navigation.navigate('TeamDetail', { teamId, round })}
      className={`min-h-[52px] flex-row items-center gap-2 py-1.5 pl-2 pr-3 ${isOwnTeam ? 'bg-accentSubtle' : 'bg-surface'}`}
    >
      <PositionCell {...row} />
      <TeamShield url={team.shieldUrl} size={30} />
      {/* With a large font, the total wraps below the name. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <TeamCell {...row} isNarrow={isNarrow} />
        {!isNarrow && <DetailCell {...row} />}
        <TotalCell {...row} />
      </View>
    </Touchable>
  );
});

/** Passes primitives on, so that a score change renders only the rows whose content changed. */
export function StandingsRow({
  row,
  table,
}: {
  row: TableRow;
  table: StandingsTable;
}): ReactElement {
  const { filter, round, isLive, ranksWithBench, userRow } = table;
  return (
    <MemoizedRow
      {...row}
      filter={filter}
      round={round}
      isLive={isLive}
      ranksWithBench={ranksWithBench}
      isOwnTeam={row.teamId === userRow?.teamId}
    />
  );
}
