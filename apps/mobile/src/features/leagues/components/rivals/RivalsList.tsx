import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Notice, RowGroup, SectionHeading } from '@/shared/components';
import type { StandingsData } from '../../hooks/standingsData';
import type { RivalAnalysis } from '../../services/analyzeRivals';
import { countRows, type StandingsTable } from '../../services/standingsTable';
import { ScoringTags } from '../table/ScoringTags';
import { OwnershipRow } from './OwnershipRow';
import { RivalsSummary } from './RivalsSummary';

interface RivalsListProps {
  analysis: RivalAnalysis;
  table: StandingsTable;
  data: StandingsData;
}

function CoverageNotice({
  analysis: { countedRivalCount },
  table,
  data,
}: RivalsListProps): ReactElement | null {
  const { t } = useTranslation();
  // A team without a lineup is no rival in this round.
  const rivalCount = table.teamCount - 1 - countRows(table, 'noLineup');
  if (countedRivalCount >= rivalCount) return null;
  const retryAction = { label: t('common.actions.retry'), onPress: data.teamRounds.retry };
  return (
    <Notice
      message={t('leagues.rivals.coverage', { countedRivalCount, rivalCount })}
      action={countRows(table, 'failed') > 0 ? retryAction : undefined}
    />
  );
}

export function RivalsList(props: RivalsListProps): ReactElement {
  const { t } = useTranslation();
  const { analysis, table, data } = props;
  const { positiveEntries, negativeEntries, countedRivalCount } = analysis;

  // At most 12 entries are positive, so only the negative ones need to be virtualized.
  const header = (
    <>
      <ScoringTags table={table} />
      <RivalsSummary analysis={analysis} filter={table.filter} />
      <CoverageNotice {...props} />
      <SectionHeading
        barColor="positive"
        title={t('leagues.rivals.positive.title')}
        caption={t('leagues.rivals.positive.caption')}
      />
      {positiveEntries.length === 0 ? (
        <Notice message={t('leagues.rivals.positive.empty')} />
      ) : (
        <RowGroup>
          {positiveEntries.map((entry) => (
            <OwnershipRow key={entry.playerId} {...entry} countedRivalCount={countedRivalCount} />
          ))}
        </RowGroup>
      )}
      <SectionHeading
        barColor="negative"
        title={t('leagues.rivals.negative.title')}
        caption={t('leagues.rivals.negative.caption')}
      />
    </>
  );
  return (
    <CardList
      data={negativeEntries}
      getKey={({ playerId }) => String(playerId)}
      renderRow={(entry) => <OwnershipRow {...entry} countedRivalCount={countedRivalCount} />}
      header={header}
      empty={<Notice message={t('leagues.rivals.negative.empty')} />}
      onRefresh={data.refresh}
    />
  );
}
