import type { Match } from '@parciometro/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, SectionHeading } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { LiveMatchCard } from './LiveMatchCard';
import { MatchTile } from './MatchTile';

interface MatchesTabProps {
  matches: readonly Match[];
  isLive: boolean;
  latestEvents: ReactNode;
}

/** Matches to come, then finished ones, then those that do not count; each by kick-off time. */
function compareMatches(first: Match, second: Match): number {
  return (
    Number(second.isValid) - Number(first.isValid) ||
    Number(first.status === 'finished') - Number(second.status === 'finished') ||
    Date.parse(first.kickoffAt) - Date.parse(second.kickoffAt)
  );
}

function MatchGrid({ matches }: { matches: Match[] }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {matches.map((match) => (
        <View key={match.matchId} className={`p-1 ${isNarrow ? 'w-full' : 'w-1/2'}`}>
          <MatchTile match={match} />
        </View>
      ))}
    </View>
  );
}

export function MatchesTab({ matches, isLive, latestEvents }: MatchesTabProps): ReactElement {
  const { t } = useTranslation();
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('round.matches.emptyTitle')}
        message={t('round.matches.emptyMessage')}
      />
    );
  }

  const sortedMatches = [...matches].sort(compareMatches);
  const liveMatches = sortedMatches.filter(({ status, isValid }) => isValid && status === 'inPlay');
  const otherMatches = sortedMatches.filter((match) => !liveMatches.includes(match));
  return (
    <>
      {liveMatches.map((match) => (
        <LiveMatchCard key={match.matchId} match={match} isLive={isLive} />
      ))}
      {latestEvents}
      {otherMatches.length > 0 && (
        <>
          <SectionHeading
            title={t(liveMatches.length > 0 ? 'round.matches.others' : 'round.matches.all')}
          />
          <MatchGrid matches={otherMatches} />
        </>
      )}
    </>
  );
}
