import { computePositionChange } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SharePreview } from '@/features/sharing';
import { PositionChange, TeamShield, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { spansRounds } from '../services/standingsSelection';
import type { StandingsTable, TableRow } from '../services/standingsTable';
import { CoverageCaption } from './table/CoverageCaption';
import { ScoringTags } from './table/ScoringTags';

function SharedRow({
  row,
  table: { filter, userRow },
}: {
  row: TableRow;
  table: StandingsTable;
}): ReactElement {
  const { formatMoney, formatNumber, formatPoints, formatSignedPoints } = useFormatters();
  const positionChange = computePositionChange(row);
  const backgroundClassName = row.teamId === userRow?.teamId ? 'bg-accentSubtle' : 'bg-surface';
  return (
    <View
      accessible
      className={`min-h-8 flex-row items-center gap-1.5 border-t border-divider pr-1.5 ${backgroundClassName}`}
    >
      <Text
        variant="label"
        weight="bold"
        color={row.position === 1 ? 'warning' : 'textSecondary'}
        className="min-w-6 text-center"
      >
        {formatNumber(row.position)}
      </Text>
      <TeamShield url={row.team.shieldUrl} size={22} />
      <View className="flex-1 flex-row items-center gap-1">
        <Text variant="label" weight="bold" numberOfLines={2} className="shrink">
          {row.team.name}
        </Text>
        {positionChange !== 0 && <PositionChange change={positionChange} />}
      </View>
      {spansRounds(filter) && (
        <Text variant="caption" color="textSecondary">
          {formatSignedPoints(row.roundPoints)}
        </Text>
      )}
      <Text variant="label" weight="black" className="min-w-14 text-right">
        {filter === 'patrimony' ? formatMoney(row.points) : formatPoints(row.points)}
      </Text>
    </View>
  );
}

export function StandingsShareScreen({ route }: ScreenProps<'StandingsShare'>): ReactElement {
  const { t } = useTranslation();
  const { name, table, coverage, updatedAt } = route.params;
  const { rows, teamCount } = table;
  const teams = t('common.teamCount', { count: teamCount });
  const shownTeams =
    rows.length < teamCount ? t('leagues.shownTeams', { rowCount: rows.length, teams }) : teams;
  return (
    <SharePreview
      badge={t('common.round', { round: table.round })}
      isFinal={!table.isLive}
      updatedAt={updatedAt}
    >
      <View accessible>
        <Text variant="title" numberOfLines={2}>
          {name}
        </Text>
        <Text
          variant="label"
          color="accentText"
        >{`${t(`leagues.filters.${table.filter}`)} · ${shownTeams}`}</Text>
      </View>
      <ScoringTags table={table} />
      <View className="border-b border-divider">
        {rows.map((row) => (
          <SharedRow key={row.teamId} row={row} table={table} />
        ))}
      </View>
      <CoverageCaption coverage={coverage} />
    </SharePreview>
  );
}
