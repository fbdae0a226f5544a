import type { Match } from '@parciometro/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton, SkeletonRows, ViewTabs } from '@/shared/components';
import { selectSnapshot, useAppSelector, useMarket } from '@/state';
import { useFollowedRound } from '../hooks/useFollowedRound';
import { useRoundEvents } from '../hooks/useRoundEvents';
import { EventsTab } from './events/EventsTab';
import { LatestEvents } from './events/LatestEvents';
import { MatchesTab } from './matches/MatchesTab';
import { ScorersTab } from './scorers/ScorersTab';

const TABS = ['matches', 'scorers', 'events'] as const;
const MATCH_STATUSES = ['finished', 'inPlay', 'scheduled'] as const;

/** Such as "5 finished · 2 live · 3 to play". */
function useMatchSummary(matches: readonly Match[]): string | undefined {
  const { t } = useTranslation();
  const parts = MATCH_STATUSES.flatMap((status) => {
    const count = matches.filter((match) => match.isValid && match.status === status).length;
    return count > 0 ? t(`round.matchCounts.${status}`, { count }) : [];
  });
  return parts.length > 0 ? parts.join(' · ') : undefined;
}

function RoundSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-20 rounded-liveCard" />
      <Skeleton className="h-20 rounded-liveCard" />
      <SkeletonRows rowCount={4} />
    </>
  );
}

export function RoundScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('matches');
  const { market, isLoading, error, staleness, refresh } = useMarket();
  const matches = useAppSelector((state) => selectSnapshot(state)?.matches) ?? [];
  const summary = useMatchSummary(matches);
  const followedRound = useFollowedRound();
  const roundEvents = useRoundEvents();

  const isPastRound = followedRound.round !== market?.round;
  const hasStarted = matches.some(({ isValid, status }) => isValid && status !== 'scheduled');
  const listProps = {
    followedRound,
    emptyTitle: t(hasStarted ? 'round.nothingYet' : 'round.notStarted'),
    onRefresh: () => Promise.all([refresh(), roundEvents.refetch()]),
  };

  return (
    <Screen
      title={market ? t('common.round', { round: market.round }) : t('round.title')}
      subtitle={summary}
      toolbar={
        <ViewTabs
          options={TABS.map((value) => ({ value, label: t(`round.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      isLoading={isLoading}
      skeleton={<RoundSkeleton />}
      error={error}
      staleness={staleness ?? (tab === 'events' ? roundEvents.state.staleness : null)}
      onRefresh={listProps.onRefresh}
      isScrollable={tab === 'matches'}
    >
      {tab === 'matches' && (
        <MatchesTab
          matches={matches}
          isLive={staleness === null}
          latestEvents={
            !isPastRound && (
              <LatestEvents
                events={roundEvents.events}
                getOwnership={followedRound.getOwnership}
                onShowAll={() => setTab('events')}
              />
            )
          }
        />
      )}
      {tab === 'scorers' && <ScorersTab {...listProps} />}
      {tab === 'events' && (
        <EventsTab {...listProps} roundEvents={roundEvents} isPastRound={isPastRound} />
      )}
    </Screen>
  );
}
