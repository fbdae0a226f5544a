import { buildLineupBreakdown, type ScoringContext } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, ScoredPitchPlayer, SectionHeading } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import type { TeamResult } from '@/state';
import { SectionFallback } from './SectionFallback';

const TOP_SCORER_COUNT = 5;
const NARROW_TOP_SCORER_COUNT = 4;

function EmptySummary({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('lineup.title')} />
      <Notice icon="shirt-outline" message={message} />
    </>
  );
}

interface LineupSummaryProps {
  result: TeamResult;
  context: ScoringContext;
  onRetry: () => unknown;
}

/** The starters with the most points, leading to the whole lineup. */
export function LineupSummary({ result, context, onRetry }: LineupSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { teamId, status, teamRound, error } = result;
  if (status === 'noRound') {
    return <EmptySummary message={t('myTeam.lineup.noRound')} />;
  }
  if (!teamRound) {
    return (
      <SectionFallback
        title={t('lineup.title')}
        error={error}
        onRetry={onRetry}
        skeletonClassName="h-24"
      />
    );
  }
  const { round, isFinal } = teamRound;
  if (status === 'noLineup') {
    return <EmptySummary message={t('myTeam.lineup.noLineup', { round })} />;
  }

  const topScorers = buildLineupBreakdown(teamRound, context)
    .starters.sort((first, second) => (second.countedPoints ?? 0) - (first.countedPoints ?? 0))
    .slice(0, isNarrowLayout ? NARROW_TOP_SCORER_COUNT : TOP_SCORER_COUNT);
  return (
    <>
      <SectionHeading
        title={t('myTeam.lineup.title', { round })}
        action={{
          label: t('myTeam.lineup.seeAll'),
          onPress: () => navigation.navigate('TeamDetail', { teamId }),
        }}
      />
      <Card className="flex-row px-1 py-3">
        {topScorers.map((entry) => (
          <View key={entry.player.playerId} className="flex-1">
            <ScoredPitchPlayer
              entry={entry}
              isFinal={isFinal}
              onPress={() =>
                navigation.navigate('PlayerDetail', {
                  playerId: entry.player.playerId,
                  round,
                  teamId,
                })
              }
            />
          </View>
        ))}
      </Card>
    </>
  );
}
