import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/components';
import { useKnockoutSummary } from '../../hooks/useKnockoutSummary';
import {
  CONNECTOR_WIDTH_DP,
  getFirstVisibleStage,
  WIDE_COLUMN_COUNT,
} from '../../services/bracketLayout';
import { ChampionCard } from './ChampionCard';
import { LiveLegend } from './LiveLegend';
import { StageColumn } from './StageColumn';
import { StageGrid, type BracketHalf } from './StageGrid';
import type { StageProps } from './StageHeading';
import { TieBreakNotes } from './TieBreakNotes';

const ROW_HEIGHT_DP = 34;
const CARD_GAP_DP = 8;

/** With more matches in its first column, a tree is too tall to be read in a chat. */
const MAX_TREE_MATCH_COUNT = 8;

/** `stage` connected to an adjacent stage or, when it has many matches, alone in two columns. */
export function BracketImage({
  half,
  ...stageProps
}: StageProps & { half: BracketHalf }): ReactElement {
  const { bracket, stage } = stageProps;
  const { knockout, matchesByStage, champion } = bracket;
  const summary = useKnockoutSummary(knockout);
  const [width, setWidth] = useState(0);

  const firstStage = getFirstVisibleStage(stage, WIDE_COLUMN_COUNT);
  const isTree = (matchesByStage[firstStage]?.length ?? 0) <= MAX_TREE_MATCH_COUNT;
  const columnGap = isTree ? CONNECTOR_WIDTH_DP : CARD_GAP_DP;
  const cardWidth = Math.max(width - columnGap, 0) / WIDE_COLUMN_COUNT;
  const layout = {
    cardWidth,
    rowHeight: ROW_HEIGHT_DP,
    cardGap: CARD_GAP_DP,
    firstStage,
    detailedStage: null,
  };
  const visibleStages = isTree ? [firstStage, firstStage + 1] : [stage];

  return (
    <View
      className="pointer-events-none gap-3"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View>
        <Text variant="title" numberOfLines={2}>
          {knockout.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </View>
      {champion && <ChampionCard champion={champion} season={knockout.season} />}
      <View className="-mx-3 gap-2 bg-background p-3">
        {isTree ? (
          <View className="flex-row justify-between">
            {visibleStages.map((visibleStage) => (
              <StageColumn
                key={visibleStage}
                {...stageProps}
                stage={visibleStage}
                layout={layout}
              />
            ))}
          </View>
        ) : (
          <StageGrid {...stageProps} half={half} layout={layout} />
        )}
        {visibleStages.some((visibleStage) => visibleStage === bracket.liveStage) && (
          <LiveLegend hasProbability={false} />
        )}
      </View>
      <TieBreakNotes
        bracket={bracket}
        matches={knockout.matches.filter((match) => visibleStages.includes(match.stage))}
      />
    </View>
  );
}
