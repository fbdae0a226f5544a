import type { Team } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt, useSavedLineup } from '@/features/lineup';
import { TeamActions } from '@/features/teams';
import { Screen, Skeleton } from '@/shared/components';
import { selectAccount, useAppSelector, useMarket, useQueryState, useTeamRound } from '@/state';
import { useGetTeamHistoryQuery } from '../api/historyApi';
import { EditorButton } from './EditorButton';
import { HistorySection } from './HistorySection';
import { LineupSummary } from './LineupSummary';
import { MyTeamCard } from './MyTeamCard';
import { ValueTiles } from './ValueTiles';

function AccountTeamScreen({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const { market, isLoading, error, staleness, refresh } = useMarket();
  const { result, context, retry } = useTeamRound(team.teamId);
  const { savedLineup, refetch: refetchLineup } = useSavedLineup();
  const historyQuery = useGetTeamHistoryQuery(team.teamId);
  const historyState = useQueryState(historyQuery);
  const { teamRound } = result;
  return (
    <Screen
      variant="tab"
      title={t('common.tabs.myTeam')}
      actions={result.status === 'ready' && <TeamActions teamId={team.teamId} />}
      footer={market && <EditorButton isMarketOpen={market.status === 'open'} />}
      isLoading={isLoading}
      skeleton={
        <>
          <Skeleton className="h-28 rounded-liveCard" />
          <Skeleton className="h-16 rounded-card" />
          <Skeleton className="h-60 rounded-card" />
        </>
      }
      error={error}
      staleness={staleness}
      onRefresh={() => Promise.all([refresh(), refetchLineup(), historyQuery.refetch()])}
    >
      {market && (
        <MyTeamCard
          team={teamRound?.team ?? team}
          market={market}
          teamRound={teamRound}
          isStale={staleness !== null}
        />
      )}
      <ValueTiles
        value={teamRound?.value ?? savedLineup?.budget ?? null}
        valueChange={teamRound?.valueChange ?? null}
        balance={savedLineup?.balance ?? null}
      />
      <HistorySection
        history={historyQuery.currentData}
        error={historyState.error}
        onRetry={historyQuery.refetch}
      />
      <LineupSummary result={result} context={context} onRetry={retry} />
    </Screen>
  );
}

export function MyTeamScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  if (account) return <AccountTeamScreen key={account.gameTeamId} team={account.team} />;
  return (
    <Screen variant="tab" title={t('common.tabs.myTeam')}>
      <SignInPrompt />
    </Screen>
  );
}
