import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, EmptyState, Notice, SkeletonRows, WithBenchCaption } from '@/shared/components';
import { useErrorMessage } from '@/shared/i18n';
import type { StandingsData } from '../../hooks/standingsData';
import type { NextPage } from '../../hooks/useStandingsPages';
import type { StandingsTable } from '../../services/standingsTable';
import { PinnedSummary } from './PinnedSummary';
import { hasScoringTags, ScoringTags } from './ScoringTags';
import { StandingsHeader } from './StandingsHeader';
import { StandingsRow } from './StandingsRow';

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
  const benchLegend = table.rows.some(({ projectedPoints }) => projectedPoints !== null) && (
    <WithBenchCaption text={t('common.withBench')} />
  );
  return (
    <>
      <CardList
        animatesReorder
        data={hasStandings ? table.rows : []}
        getKey={({ teamId }) => String(teamId)}
        renderRow={(row) => <StandingsRow row={row} table={table} />}
        header={hasScoringTags(table) && <ScoringTags table={table} />}
        cardHeader={<StandingsHeader filter={table.filter} isLive={table.isLive} />}
        footer={hasStandings && nextPage ? <NextPageStatus {...nextPage} /> : benchLegend}
        empty={
          <EmptyState
            icon="podium-outline"
            title={t('leagues.noStandings.title')}
            message={t('leagues.noStandings.message')}
          />
        }
        onRefresh={refresh}
        onEndReached={hasStandings && nextPage?.isIdle ? nextPage.load : undefined}
      />
      {hasStandings && <PinnedSummary table={table} onRetry={teamRounds.retry} />}
    </>
  );
}
