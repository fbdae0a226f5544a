import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState, ErrorState, ProgressBar, SkeletonRows, Text } from '@/shared/components';
import type { StandingsData } from '../../hooks/standingsData';
import { analyzeRivals } from '../../services/analyzeRivals';
import type { StandingsTable } from '../../services/standingsTable';
import { RivalsList } from './RivalsList';

const SKELETON_ROW_COUNT = 6;

interface RivalsTabProps {
  table: StandingsTable;
  data: StandingsData;
  /** The button that gives the user a team in this table. */
  ownTeamAction: ReactNode;
}

function LineupProgress({
  loadedCount,
  teamCount,
}: {
  loadedCount: number;
  teamCount: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <Text variant="label" color="textSecondary">
        {t('leagues.rivals.loading', { loadedCount, teamCount })}
      </Text>
      <ProgressBar fraction={loadedCount / teamCount} />
      <SkeletonRows rowCount={SKELETON_ROW_COUNT} />
    </View>
  );
}

/** Says why there is no analysis. */
function RivalsFallback({
  table,
  data: { teamRounds },
  ownTeamAction,
}: RivalsTabProps): ReactElement {
  const { t } = useTranslation();
  const { results, round, isFinal, retry } = teamRounds;
  const loadedCount = results.filter(({ status }) => status !== 'loading').length;
  const error = results.find(({ status }) => status === 'failed')?.error;

  function renderEmptyState(
    reason: 'noRound' | 'outdated' | 'noOwnTeam' | 'noLineup' | 'noRivals',
    action?: ReactNode,
  ): ReactElement {
    return (
      <EmptyState
        icon="megaphone-outline"
        title={t(`leagues.rivals.${reason}.title`)}
        message={t(`leagues.rivals.${reason}.message`)}
      >
        {action}
      </EmptyState>
    );
  }

  if (round === null || isFinal) return renderEmptyState('noRound');
  if (!table.isLive) return renderEmptyState('outdated');
  if (table.userRow === null) return renderEmptyState('noOwnTeam', ownTeamAction);
  if (table.userRow.status === 'noLineup') return renderEmptyState('noLineup');
  if (loadedCount < results.length)
    return <LineupProgress loadedCount={loadedCount} teamCount={results.length} />;
  return error ? <ErrorState error={error} onRetry={retry} /> : renderEmptyState('noRivals');
}

export function RivalsTab(props: RivalsTabProps): ReactElement {
  const { table, data } = props;
  const { results, context } = data.teamRounds;
  const analysis = useMemo(
    () => (table.isLive ? analyzeRivals(table, { results, context }) : null),
    [table, results, context],
  );
  if (analysis) return <RivalsList analysis={analysis} table={table} data={data} />;
  return (
    <ScrollView contentContainerClassName="grow px-4 pb-4">
      <RivalsFallback {...props} />
    </ScrollView>
  );
}
