import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WinProbabilityBar } from '@/features/compare';
import { LiveCard, LiveLabel, Pill, PlayedCountBar, TeamShield, Text } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useFormatters } from '@/shared/i18n';
import { useCompareLink } from '../../hooks/useCompareLink';
import { useMatchText } from '../../hooks/useMatchText';
import { useMatchView, type MatchProps, type MatchSide } from '../../hooks/useMatchView';
import { Scoreline } from '../Scoreline';

function SideDetails({
  side,
  isMirrored = false,
}: {
  side: MatchSide;
  isMirrored?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  const { name, teamRound, projectedPoints } = side;
  const textClassName = `max-w-full ${isMirrored ? 'text-right' : 'text-left'}`;
  return (
    <View className={`flex-1 gap-0.5 ${isMirrored ? 'items-end' : 'items-start'}`}>
      <Text variant="label" weight="bold" numberOfLines={2} className={textClassName}>
        {name}
      </Text>
      {teamRound && teamRound.lineup.length > 0 && (
        <PlayedCountBar playedCount={teamRound.playedCount} />
      )}
      {teamRound?.lineup.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('common.noLineup')}
        </Text>
      )}
      {projectedPoints !== null && (
        <Text variant="caption" color="info" className={textClassName}>
          {t('common.withBenchPoints', { points: formatPoints(projectedPoints) })}
        </Text>
      )}
    </View>
  );
}

export function OwnMatchCard(matchProps: MatchProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const view = useMatchView(matchProps);
  const openComparison = useCompareLink(matchProps);
  const { describeMatch } = useMatchText();
  const { stageName, home, away, isLive, homeWinPercentage, outcome } = view;
  const { round } = matchProps.match;
  const isUpcoming = !outcome && round > matchProps.bracket.lastScoredRound;
  const title = t(outcome ? 'knockouts.match.ownLast' : 'knockouts.match.own');

  return (
    <LiveCard
      isLive={isLive}
      accessibilityLabel={`${title}. ${describeMatch(view)}`}
      onPress={openComparison}
      className="gap-2"
    >
      <View className="flex-row items-center justify-between gap-2">
        <LiveLabel isLive={isLive} label={title} />
        <Pill label={stageName} tone={isLive ? 'accent' : 'neutral'} />
      </View>
      <View className="flex-row items-center gap-1">
        <TeamShield url={home.team?.shieldUrl ?? null} size={38} />
        {isUpcoming ? (
          <Text isFitted variant="title" className="flex-1 text-center">
            {t('common.round', { round })}
          </Text>
        ) : (
          <Scoreline
            view={view}
            variant={isNarrow ? 'title' : 'score'}
            className="flex-1 text-center"
          />
        )}
        <TeamShield url={away.team?.shieldUrl ?? null} size={38} />
      </View>
      <View className="flex-row gap-3">
        <SideDetails side={home} />
        <SideDetails side={away} isMirrored />
      </View>
      {homeWinPercentage !== null && <WinProbabilityBar percentage={homeWinPercentage} />}
    </LiveCard>
  );
}
