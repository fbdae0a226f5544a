import type { ScoringContext, TeamRound } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  LiveCard,
  LiveLabel,
  Pill,
  PlayedCountBar,
  SignedChange,
  TeamShield,
  Text,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

interface TeamScoreCardProps {
  teamRound: TeamRound;
  context: ScoringContext;
  isStale: boolean;
}

export function TeamScoreCard({ teamRound, context, isStale }: TeamScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPoints, formatSignedMoney } = useFormatters();
  const { isFinal, livePoints, projectedPoints, playedCount, valueChange } = teamRound;
  const isLive =
    !isStale && [...context.matchesByClubId.values()].some(({ status }) => status === 'inPlay');
  const roundText = t('common.round', { round: teamRound.round });
  const withBenchText =
    projectedPoints === livePoints
      ? null
      : t('common.withBenchPoints', { points: formatPoints(projectedPoints) });
  const accessibilityLabel = [
    roundText,
    t('common.pointsLabel', { points: formatPoints(livePoints) }),
    isFinal
      ? t('teams.valueChangeLabel', { change: formatSignedMoney(valueChange) })
      : t('common.playedLabel', { playedCount }),
    withBenchText,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <LiveCard
      isLive={isLive}
      accessibilityLabel={accessibilityLabel}
      className="flex-row items-center gap-3 py-3"
    >
      <TeamShield url={teamRound.team.shieldUrl} size={48} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {isLive ? (
            <LiveLabel />
          ) : (
            <Text variant="overline" color="textSecondary">
              {isFinal ? t('common.finalPoints') : roundText}
            </Text>
          )}
          {isFinal ? (
            <Text variant="caption" color="textSecondary">
              {roundText}
            </Text>
          ) : (
            <PlayedCountBar playedCount={playedCount} />
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="score">{formatPoints(livePoints)}</Text>
          {withBenchText !== null && <Pill tone="info" label={withBenchText} />}
          {isFinal && <SignedChange value={valueChange} unit="money" variant="rowTitle" />}
        </View>
      </View>
    </LiveCard>
  );
}
