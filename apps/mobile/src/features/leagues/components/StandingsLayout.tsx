import type { StandingFilter } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, ViewTabs } from '@/shared/components';
import { selectIsLive, useAppSelector } from '@/state';
import type { StandingsData } from '../hooks/standingsData';
import { STANDINGS_TABS, type StandingsView } from '../hooks/useStandingsView';
import { buildShareParams, isShareable } from '../services/shareParams';
import { RivalsTab } from './rivals/RivalsTab';
import { StandingsFilters } from './table/StandingsFilters';
import { StandingsList } from './table/StandingsList';

interface StandingsLayoutProps {
  name: string;
  teamCount: number;
  filters: readonly StandingFilter[];
  view: StandingsView;
  data: StandingsData;
  /** A header button after the share button. */
  headerAction?: ReactNode;
  /** Fixed below the table. */
  tableAction?: ReactNode;
  /** Offered on the rivals tab when the user has no team in the table. */
  ownTeamAction?: ReactNode;
}

function useSubtitle({ teamCount, view, data }: StandingsLayoutProps): string {
  const { t } = useTranslation();
  const inProgressState = useAppSelector(selectIsLive) ? 'live' : 'partial';
  const { round, isLive } = data.table ?? view.scope;
  const teams = t('common.teamCount', { count: data.table?.teamCount ?? teamCount });
  if (round === null) return teams;
  return `${teams} · ${t(`leagues.roundStates.${isLive ? inProgressState : 'final'}`, { round })}`;
}

function ShareButton({ name, data: { table, staleness } }: StandingsLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="share-social-outline"
      accessibilityLabel={t('common.actions.share')}
      isDisabled={!table || !isShareable(table)}
      onPress={() =>
        table && navigation.navigate('StandingsShare', buildShareParams(name, table, staleness))
      }
    />
  );
}

/** The screen of a league or a group: its table, and the user against its rivals. */
export function StandingsLayout(props: StandingsLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { name, filters, view, data, headerAction, tableAction, ownTeamAction } = props;
  const { table } = data;
  const showsTable = view.tab === 'standings';
  const tabs = STANDINGS_TABS.map((value) => ({ value, label: t(`leagues.tabs.${value}`) }));
  // Only the user's choice resets the scroll offset, never new data.
  const listKey = `${view.selection.filter}-${view.selection.round}`;
  return (
    <Screen
      title={name}
      subtitle={useSubtitle(props)}
      actions={
        <>
          <ShareButton {...props} />
          {headerAction}
        </>
      }
      toolbar={
        <>
          <ViewTabs options={tabs} value={view.tab} onChange={view.setTab} />
          {showsTable && <StandingsFilters filters={filters} view={view} />}
        </>
      }
      footer={showsTable && tableAction}
      isScrollable={false}
      isLoading={data.isLoading}
      error={data.error}
      staleness={data.staleness}
      onRetry={data.refresh}
    >
      {table && showsTable && <StandingsList key={listKey} table={table} data={data} />}
      {table && !showsTable && (
        <RivalsTab table={table} data={data} ownTeamAction={ownTeamAction} />
      )}
    </Screen>
  );
}
