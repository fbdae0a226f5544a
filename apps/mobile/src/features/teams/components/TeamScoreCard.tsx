import type { TeamRound } from '@parciometro/domain';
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
import { selectIsLive, useAppSelector } from '@/state';

export function TeamScoreCard({ teamRound }: { teamRound: TeamRound }): ReactElement {
  const { t } = useTranslation();
  const { formatPoints, formatSignedMoney } = useFormatters();
  const { isFinal, livePoints, projectedPoints, playedCount, valueChange } = teamRound;
  const isLive = useAppSelector(selectIsLive) && !isFinal;
  const roundText = t('common.round', { round: teamRound.round });
  const statusText = isFinal ? t('common.finalPoints') : roundText;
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
          <LiveLabel isLive={isLive} label={isLive ? t('common.live') : statusText} />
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
