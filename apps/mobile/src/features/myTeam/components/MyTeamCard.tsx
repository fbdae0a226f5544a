import { getScoredRound, type MarketStatus, type Team, type TeamRound } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeadlineCountdown, MarketLabel } from '@/features/partials';
import { LiveCard, Pill, PlayedCountBar, TeamShield, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { selectIsLive, useAppSelector } from '@/state';

interface MyTeamCardProps {
  team: Team;
  market: MarketStatus;
  /** Null while it is loading, after a failure, and before round 1. */
  teamRound: TeamRound | null;
  isStale: boolean;
}

export function MyTeamCard({ team, market, teamRound, isStale }: MyTeamCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatInlineDayAndTime, formatPoints } = useFormatters();
  const navigation = useNavigation();
  const isLive = useAppSelector(selectIsLive);
  const isMarketOpen = market.status === 'open';
  const { livePoints = null, projectedPoints = null, championshipPoints = null } = teamRound ?? {};
  const playedCount =
    teamRound && !teamRound.isFinal && livePoints !== null ? teamRound.playedCount : null;

  const roundText = t('common.round', { round: getScoredRound(market) ?? market.round });
  const caption =
    championshipPoints === null
      ? team.ownerNickname
      : t('myTeam.championshipPoints', { points: formatPoints(championshipPoints) });
  const withBenchText =
    projectedPoints === livePoints
      ? null
      : t('common.withBenchPoints', { points: formatPoints(projectedPoints) });
  const labelParts = [
    team.name,
    roundText,
    livePoints !== null && t('common.pointsLabel', { points: formatPoints(livePoints) }),
    playedCount !== null && t('common.playedLabel', { playedCount }),
    withBenchText,
    caption,
    t(`common.marketStatuses.${market.status}`),
    isMarketOpen &&
      t('partials.header.closesAt', { time: formatInlineDayAndTime(market.closesAt) }),
  ];
  return (
    <LiveCard
      isLive={isLive}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('TeamDetail', { teamId: team.teamId })}
      className="gap-2 py-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <MarketLabel market={market} isStale={isStale} isLive={isLive} />
        {isMarketOpen && <DeadlineCountdown closesAt={market.closesAt} />}
        {playedCount !== null && <PlayedCountBar playedCount={playedCount} />}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <TeamShield url={team.shieldUrl} size={48} />
        <View className="min-w-20 flex-1">
          <Text variant="heading" numberOfLines={2}>
            {team.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        <View className="ml-auto items-end">
          <Text variant="score">{formatPoints(livePoints)}</Text>
          <Text variant="caption" color="textSecondary">
            {roundText}
          </Text>
        </View>
      </View>
      {withBenchText !== null && (
        <View className="flex-row justify-end">
          <Pill tone="info" label={withBenchText} />
        </View>
      )}
    </LiveCard>
  );
}
