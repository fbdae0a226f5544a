import type { MatchOutcome } from '@parciometro/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/shared/i18n';
import type { MatchSide, MatchView } from './useMatchView';

interface MatchText {
  describeOutcome: (outcome: MatchOutcome, winnerName: string) => string;
  /** The whole match as a screen reader announces it. */
  describeMatch: (view: MatchView) => string;
}

export function useMatchText(): MatchText {
  const { t } = useTranslation();
  const { formatMoney, formatPoints } = useFormatters();

  function describeOutcome({ winner, loser, decidedBy }: MatchOutcome, winnerName: string): string {
    return t(`knockouts.match.decidedBy.${decidedBy}`, {
      name: winnerName,
      winnerValue: formatMoney(winner.value),
      loserValue: formatMoney(loser.value),
      winnerSeed: winner.seed,
      loserSeed: loser.seed,
    });
  }

  function describeSide({ name, isOwn, points, projectedPoints, teamRound }: MatchSide): string {
    const parts = [
      name,
      isOwn && t('common.you'),
      teamRound?.lineup.length === 0 && t('common.noLineup'),
      points !== null && t('common.pointsLabel', { points: formatPoints(points) }),
      projectedPoints !== null &&
        t('common.withBenchPoints', { points: formatPoints(projectedPoints) }),
    ];
    return parts.filter(Boolean).join(', ');
  }

  function describeMatch({
    stageName,
    home,
    away,
    leader,
    homeWinPercentage,
    outcome,
  }: MatchView): string {
    const sentences = [
      t('knockouts.match.label', {
        stage: stageName,
        home: describeSide(home),
        away: describeSide(away),
      }),
      homeWinPercentage !== null &&
        t('compare.winProbabilityLabel', { name: home.name, percentage: homeWinPercentage }),
      outcome && leader && describeOutcome(outcome, leader.name),
    ];
    return sentences.filter(Boolean).join('. ');
  }

  return { describeOutcome, describeMatch };
}
