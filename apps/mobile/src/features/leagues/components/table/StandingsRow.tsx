import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TeamShield, Touchable } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useTableRowLabel, type RowFormat } from '../../hooks/useStandingLabels';
import { spansRounds } from '../../services/standingsSelection';
import type { StandingsTable, TableRow } from '../../services/standingsTable';
import { BenchCell, DetailCell, PositionCell, TeamCell, TotalCell } from './standingsCells';

type RowProps = TableRow & RowFormat & Pick<StandingsTable, 'round'>;

const MemoizedRow = memo(function Row(row: RowProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { teamId, team, isOwnTeam } = row;
  const benchCell = row.projectedPoints !== null && <BenchCell {...row} />;
  const isBenchUnderTotal = isNarrow || !spansRounds(row.filter);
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
        <TeamCell {...row}>
          {isNarrow ? <DetailCell {...row} /> : !isBenchUnderTotal && benchCell}
        </TeamCell>
        {!isNarrow && <DetailCell {...row} />}
        <TotalCell {...row}>{isBenchUnderTotal && benchCell}</TotalCell>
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
