import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/shared/components';
import type { Bracket } from '../../services/bracket';
import type { BracketLayout } from '../../services/bracketLayout';
import { MatchCard } from './MatchCard';
import { StageHeading, type StageProps } from './StageHeading';

/** Chat apps scale a taller image down until its text is hard to read. */
const MAX_MATCH_COUNT = 16;

export const BRACKET_HALVES = ['upperHalf', 'lowerHalf'] as const;
export type BracketHalf = (typeof BRACKET_HALVES)[number];

/** Whether `stage` takes two images, one for each half of the bracket. */
export function isStageSplit({ matchesByStage }: Bracket, stage: number): boolean {
  return (matchesByStage[stage]?.length ?? 0) > MAX_MATCH_COUNT;
}

interface StageGridProps extends StageProps {
  layout: BracketLayout;
  half: BracketHalf;
}

export function StageGrid({ layout, half, ...stageProps }: StageGridProps): ReactElement {
  const { t } = useTranslation();
  const { bracket, stage, liveScores } = stageProps;
  const isSplit = isStageSplit(bracket, stage);
  const firstSlot = isSplit && half === 'lowerHalf' ? MAX_MATCH_COUNT : 0;
  const matches = bracket.matchesByStage[stage]?.slice(firstSlot, firstSlot + MAX_MATCH_COUNT);
  return (
    <View className="gap-2">
      <View className="flex-row justify-between">
        <StageHeading {...stageProps} />
        {isSplit && (
          <Text variant="overline" color="textSecondary">
            {t(`knockouts.bracket.${half}`)}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap justify-between" style={{ rowGap: layout.cardGap }}>
        {matches?.map((match) => (
          <MatchCard
            key={match.slot}
            bracket={bracket}
            match={match}
            liveScores={liveScores}
            layout={layout}
          />
        ))}
      </View>
    </View>
  );
}
