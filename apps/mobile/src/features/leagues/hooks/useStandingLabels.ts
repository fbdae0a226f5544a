import { computePositionChange, type Standing } from '@parciometro/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/shared/i18n';
import { spansRounds } from '../services/standingsSelection';
import type { StandingsTable, TableRow } from '../services/standingsTable';

export type RowFormat = Pick<StandingsTable, 'filter' | 'isLive' | 'ranksWithBench'> & {
  isOwnTeam: boolean;
};

/** Such as "position 2, up 3"; empty without a position. */
export function usePositionLabel(
  standing: Pick<Standing, 'position' | 'previousPosition'>,
): string {
  const { t } = useTranslation();
  const { position } = standing;
  const change = computePositionChange(standing) ?? 0;
  if (position === null) return '';
  if (change === 0) return t('leagues.row.position', { position });
  return t(change > 0 ? 'leagues.row.positionUp' : 'leagues.row.positionDown', {
    position,
    change: Math.abs(change),
  });
}

/** The screen-reader sentence of a table row. */
export function useTableRowLabel(row: TableRow & RowFormat): string {
  const { filter, isLive, ranksWithBench, isOwnTeam } = row;
  const { t } = useTranslation();
  const { formatMoney, formatPoints, formatSignedMoney } = useFormatters();
  const positionLabel = usePositionLabel(row);
  const pointsKey = ranksWithBench ? 'leagues.row.pointsWithBench' : 'common.pointsLabel';
  const total =
    filter === 'patrimony'
      ? formatMoney(row.points)
      : t(pointsKey, { points: formatPoints(row.points) });
  return [
    row.team.name,
    positionLabel,
    row.points !== null && total,
    spansRounds(filter) &&
      row.roundPoints !== null &&
      t('leagues.row.roundPoints', { points: formatPoints(row.roundPoints) }),
    isLive && row.status === 'ready' && t('common.playedLabel', { playedCount: row.playedCount }),
    row.projectedPoints !== null &&
      t('common.withBenchPoints', { points: formatPoints(row.projectedPoints) }),
    row.status === 'noLineup' && t('common.noLineup'),
    row.status === 'failed' && t('common.loadFailed'),
    row.valueChange !== null &&
      t('leagues.row.valueChange', { change: formatSignedMoney(row.valueChange) }),
    isOwnTeam && t('leagues.row.ownTeam'),
  ]
    .filter(Boolean)
    .join(', ');
}
