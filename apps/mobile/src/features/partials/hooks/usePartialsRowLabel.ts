import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n';

import type { PartialsRowData, PointsKind } from './usePartialsRows';

const STATUS_LABEL_KEYS = {
  loading: 'common.loading',
  failed: 'partials.row.failed',
  noLineup: 'common.noLineup',
  noRound: 'partials.row.noPoints',
} as const;

/** The screen-reader sentence of a row, such as "Tigre FC, 54.3 points, 7 of 12 played". */
export function usePartialsRowLabel(
  row: PartialsRowData,
  pointsKind: PointsKind,
  isOwnTeam: boolean,
): string {
  const { t } = useTranslation();
  const { formatPoints, formatSignedMoney } = useFormatters();

  function listScoreClauses(): string[] {
    const points = formatPoints(row.points);
    if (pointsKind === 'final') {
      return [
        t('common.pointsLabel', { points }),
        t('teams.valueChangeLabel', { change: formatSignedMoney(row.valueChange) }),
      ];
    }
    return [
      t(pointsKind === 'projected' ? 'partials.row.pointsWithBench' : 'common.pointsLabel', {
        points,
      }),
      t('common.playedLabel', { playedCount: row.playedCount }),
      ...(row.projectedPoints === row.points
        ? []
        : [t('common.withBenchPoints', { points: formatPoints(row.projectedPoints) })]),
    ];
  }

  const clauses = row.status === 'ready' ? listScoreClauses() : [t(STATUS_LABEL_KEYS[row.status])];
  return [row.team.name, ...clauses, ...(isOwnTeam ? [t('partials.row.ownTeam')] : [])].join(', ');
}
