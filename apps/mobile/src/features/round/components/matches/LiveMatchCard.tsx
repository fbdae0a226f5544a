import { estimateMatchMinute, type Match } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClubShirt, LiveCard, LiveLabel, Pill, Text } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useNow } from '@/shared/hooks/useNow';
import { useMatchDisplay, type ClubNames } from '../../hooks/useMatchDisplay';

const CLOCK_INTERVAL_MS = 15_000;

function ClubSide({ club, isAway = false }: { club: ClubNames; isAway?: boolean }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View className={`flex-1 items-center gap-2 ${isAway ? 'flex-row-reverse' : 'flex-row'}`}>
      <ClubShirt clubAbbreviation={club.abbreviation} size={32} />
      <Text isFitted variant="label" weight="bold" className="shrink">
        {isNarrow ? club.abbreviation : club.name}
      </Text>
    </View>
  );
}

function ClockPill({ match, statusText }: { match: Match; statusText: string }): ReactElement {
  const minute = estimateMatchMinute(match, useNow(CLOCK_INTERVAL_MS));
  return <Pill tone="accent" label={minute === null ? statusText : `${statusText} · ${minute}’`} />;
}

/** `isLive` is false while the data is stale, which stops the dot and the clock. */
export function LiveMatchCard({ match, isLive }: { match: Match; isLive: boolean }): ReactElement {
  const { t } = useTranslation();
  const { homeClub, awayClub, hasScore, resultText, statusText, accessibilityLabel } =
    useMatchDisplay(match);
  return (
    <LiveCard isLive={isLive} accessibilityLabel={accessibilityLabel}>
      <View className="-mt-1.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <LiveLabel isLive={isLive} label={t(isLive ? 'common.live' : 'round.matches.inPlay')} />
        {isLive ? <ClockPill match={match} statusText={statusText} /> : <Pill label={statusText} />}
      </View>
      <View className="-mb-1.5 flex-row items-center gap-2">
        <ClubSide club={homeClub} />
        {hasScore ? (
          <>
            <Text variant="score">{match.homeScore}</Text>
            <Text variant="heading" color="textTertiary">
              ×
            </Text>
            <Text variant="score">{match.awayScore}</Text>
          </>
        ) : (
          <Text variant="screenTitle">{resultText}</Text>
        )}
        <ClubSide club={awayClub} isAway />
      </View>
    </LiveCard>
  );
}
