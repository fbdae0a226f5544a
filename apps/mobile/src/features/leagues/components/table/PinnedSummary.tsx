import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, Text } from '@/shared/components';
import { countRows, getRankingCoverage, type StandingsTable } from '../../services/standingsTable';
import { CoverageCaption } from './CoverageCaption';
import { StandingsRow } from './StandingsRow';

/** In a table of up to this size, the user's row is never far off screen. */
const MAX_UNPINNED_TEAM_COUNT = 20;

interface PinnedSummaryProps {
  table: StandingsTable;
  onRetry: () => void;
}

/** The user's row and what the ranking omits. It lies below the list, so it never moves a row. */
export function PinnedSummary({ table, onRetry }: PinnedSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const pinnedRow = table.teamCount > MAX_UNPINNED_TEAM_COUNT ? table.userRow : null;
  const coverage = getRankingCoverage(table);
  const loadingCount = countRows(table, 'loading');
  const failedCount = countRows(table, 'failed');
  if (!pinnedRow && !coverage && loadingCount + failedCount === 0) return null;
  return (
    <View className="gap-1.5 px-4 pt-2">
      {pinnedRow && (
        <Card>
          <StandingsRow row={pinnedRow} table={table} />
        </Card>
      )}
      {loadingCount > 0 && (
        <Text variant="caption" color="textSecondary" className="text-center">
          {t('leagues.loadingTeams', { teams: t('common.teamCount', { count: loadingCount }) })}
        </Text>
      )}
      {loadingCount === 0 && <CoverageCaption coverage={coverage} />}
      {failedCount > 0 && (
        <Notice
          tone="warning"
          message={t('leagues.failedTeams', {
            teams: t('common.teamCount', { count: failedCount }),
          })}
          action={{ label: t('common.actions.retry'), onPress: onRetry }}
        />
      )}
    </View>
  );
}
