import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CardList, EmptyState, Notice, SkeletonRows } from '@/shared/components';
import { useErrorMessage } from '@/shared/i18n';
import type { StandingsData } from '../../hooks/standingsData';
import type { NextPage } from '../../hooks/useStandingsPages';
import { countRows, getRankingCoverage, type StandingsTable } from '../../services/standingsTable';
import { CoverageCaption } from './CoverageCaption';
import { hasScoringTags, ScoringTags } from './ScoringTags';
import { StandingsHeader } from './StandingsHeader';
import { StandingsRow } from './StandingsRow';

/** In a table of up to this size, the user's row is never far off screen. */
const MAX_UNPINNED_TEAM_COUNT = 20;

function NextPageStatus({ error, load }: NextPage): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return <SkeletonRows rowCount={2} />;
  return (
    <Notice
      tone="warning"
      title={t('leagues.nextPageFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.actions.retry'), onPress: load }}
    />
  );
}

/** Stays below the list: the user's row, and what a ranking of part of the league covers. */
function PinnedSummary({ table }: { table: StandingsTable }): ReactElement {
  return (
    <View className="gap-1.5 px-4 pt-2">
      {table.userRow && (
        <Card>
          <StandingsRow row={table.userRow} table={table} />
        </Card>
      )}
      <CoverageCaption coverage={getRankingCoverage(table)} />
    </View>
  );
}

interface StandingsListProps {
  table: StandingsTable;
  data: StandingsData;
}

export function StandingsList({
  table,
  data: { teamRounds, nextPage, refresh },
}: StandingsListProps): ReactElement {
  const { t } = useTranslation();
  const hasStandings = table.round !== null;
  const failedCount = countRows(table, 'failed');
  const header = (hasScoringTags(table) || failedCount > 0) && (
    <>
      <ScoringTags table={table} />
      {failedCount > 0 && (
        <Notice
          tone="warning"
          message={t('leagues.failedTeams', { count: failedCount })}
          action={{ label: t('common.actions.retry'), onPress: teamRounds.retry }}
        />
      )}
    </>
  );
  return (
    <>
      <CardList
        animatesReorder
        data={hasStandings ? table.rows : []}
        getKey={({ teamId }) => String(teamId)}
        renderRow={(row) => <StandingsRow row={row} table={table} />}
        header={header}
        cardHeader={<StandingsHeader filter={table.filter} isLive={table.isLive} />}
        footer={hasStandings && nextPage && <NextPageStatus {...nextPage} />}
        empty={
          <EmptyState
            icon="podium-outline"
            title={t('leagues.noStandings.title')}
            message={t('leagues.noStandings.message')}
          />
        }
        onRefresh={refresh}
        onEndReached={hasStandings && !nextPage?.error ? nextPage?.load : undefined}
      />
      {hasStandings && table.teamCount > MAX_UNPINNED_TEAM_COUNT && <PinnedSummary table={table} />}
    </>
  );
}
