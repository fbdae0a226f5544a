import { STANDING_FILTERS, type League } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { selectIsSessionExpired, selectLeagues, useAppSelector } from '@/state';
import { useLeagueStandings } from '../hooks/useLeagueStandings';
import { useStandingsView } from '../hooks/useStandingsView';
import { AddAllButton } from './AddAllButton';
import { SessionExpiredNotice } from './SessionExpiredNotice';
import { StandingsLayout } from './StandingsLayout';

function LeagueDetail({ league }: { league: League }): ReactElement {
  const navigation = useNavigation();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const view = useStandingsView('championship');
  const data = useLeagueStandings(league, view.scope);
  return (
    <StandingsLayout
      name={league.name}
      teamCount={league.teamCount}
      filters={STANDING_FILTERS}
      view={view}
      data={isSessionExpired ? { ...data, refresh: () => navigation.navigate('SignIn') } : data}
      tableAction={
        isSessionExpired ? (
          <SessionExpiredNotice />
        ) : (
          <AddAllButton league={league} table={data.table} />
        )
      }
    />
  );
}

export function LeagueDetailScreen({ route }: ScreenProps<'LeagueDetail'>): ReactElement {
  const { t } = useTranslation();
  const league = useAppSelector(selectLeagues).find(
    ({ leagueId }) => leagueId === route.params.leagueId,
  );
  if (league) return <LeagueDetail league={league} />;
  return (
    <Screen>
      <EmptyState icon="trophy-outline" title={t('leagues.notFound')} />
    </Screen>
  );
}
