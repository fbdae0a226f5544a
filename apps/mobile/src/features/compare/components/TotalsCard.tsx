import { subtractDecimals, type ScoringContext } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  LiveCard,
  LiveLabel,
  Pill,
  PlayedCountBar,
  Skeleton,
  TeamShield,
  Text,
  type Tone,
} from '@/shared/components';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useFormatters } from '@/shared/i18n';
import type { ColorToken } from '@/shared/styles';
import { selectIsLive, useAppSelector, type TeamResult } from '@/state';
import { useWinPercentage } from '../hooks/useWinPercentage';
import { SplitBar } from './SplitBar';
import { WinProbabilityBar } from './WinProbabilityBar';

function TeamTotal({
  result: { status, teamRound },
  color,
}: {
  result: TeamResult;
  color: ColorToken;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  const hasLargeText = useHasLargeText();
  if (!teamRound) {
    return (
      <View className="flex-1 justify-center">
        {status === 'loading' ? (
          <Skeleton className="h-28 rounded-card" />
        ) : (
          <Text variant="score" color="textSecondary" className="text-center">
            {formatPoints(null)}
          </Text>
        )}
      </View>
    );
  }

  const { team, livePoints, projectedPoints, playedCount } = teamRound;
  const hasLineup = status === 'ready';
  const benchText =
    projectedPoints !== livePoints &&
    t('common.withBenchPoints', { points: formatPoints(projectedPoints) });
  const scoreLabels = hasLineup
    ? [
        t('common.pointsLabel', { points: formatPoints(livePoints) }),
        t('common.playedLabel', { playedCount }),
        benchText,
      ]
    : [t('common.noLineup')];
  return (
    <View
      accessible
      accessibilityLabel={[team.name, ...scoreLabels].filter(Boolean).join(', ')}
      className="flex-1 items-center"
    >
      <TeamShield url={team.shieldUrl} size={40} />
      <Text
        variant="label"
        weight="bold"
        numberOfLines={hasLargeText ? 2 : 1}
        className="max-w-full pt-1 text-center"
      >
        {team.name}
      </Text>
      <Text isFitted variant="score" color={color}>
        {formatPoints(livePoints)}
      </Text>
      {hasLineup ? (
        <PlayedCountBar playedCount={playedCount} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('common.noLineup')}
        </Text>
      )}
      {benchText && (
        <Text variant="caption" color="textSecondary" className="text-center">
          {benchText}
        </Text>
      )}
    </View>
  );
}

function getGapTone(gap: number): Tone {
  if (gap === 0) return 'neutral';
  return gap > 0 ? 'positive' : 'negative';
}

interface TotalsCardProps {
  own: TeamResult;
  opponent: TeamResult;
  context: ScoringContext;
  isFinal: boolean;
}

export function TotalsCard({ own, opponent, context, isFinal }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatSignedPoints } = useFormatters();
  const isLive = useAppSelector(selectIsLive) && !isFinal;
  const pointsKey = isFinal ? 'common.finalPoints' : 'common.tabs.partials';
  const percentage = useWinPercentage(own.teamRound, opponent.teamRound, context);
  const ownPoints = own.teamRound?.livePoints ?? null;
  const opponentPoints = opponent.teamRound?.livePoints ?? null;
  const hasBothTotals = ownPoints !== null && opponentPoints !== null;
  const gap = hasBothTotals ? subtractDecimals(ownPoints, opponentPoints) : null;

  return (
    <LiveCard isLive={isLive} className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <LiveLabel isLive={isLive} label={t(isLive ? 'common.live' : pointsKey)} />
        {gap !== null && (
          <Pill
            label={t('compare.gap', { points: formatSignedPoints(gap) })}
            tone={getGapTone(gap)}
          />
        )}
      </View>
      <View className="flex-row gap-3">
        <TeamTotal result={own} color="accentText" />
        <TeamTotal result={opponent} color="info" />
      </View>
      {percentage !== null && (
        <View
          accessible
          accessibilityLabel={t('compare.winProbabilityLabel', {
            name: own.teamRound?.team.name,
            percentage,
          })}
        >
          <WinProbabilityBar percentage={percentage} />
        </View>
      )}
      {percentage === null && hasBothTotals && (
        <SplitBar ownWeight={ownPoints} opponentWeight={opponentPoints} />
      )}
    </LiveCard>
  );
}
