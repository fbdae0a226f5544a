import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/components';
import { useKnockoutSummary } from '../../hooks/useKnockoutSummary';
import {
  CONNECTOR_WIDTH_DP,
  getFirstVisibleStage,
  WIDE_COLUMN_COUNT,
  type BracketLayout,
} from '../../services/bracketLayout';
import { ChampionCard } from './ChampionCard';
import { MatchCard } from './MatchCard';
import { StageColumn } from './StageColumn';
import { StageHeading, type StageProps } from './StageHeading';
import { TieBreakNotes } from './TieBreakNotes';

const ROW_HEIGHT_DP = 32;
const CARD_GAP_DP = 8;

/** With more matches in its first column, a tree is too tall to be read in a chat. */
const MAX_TREE_MATCH_COUNT = 8;

function StageGrid({
  layout,
  ...stageProps
}: StageProps & { layout: BracketLayout }): ReactElement {
  const { bracket, stage, liveScores } = stageProps;
  return (
    <View className="gap-2">
      <StageHeading {...stageProps} />
      <View className="flex-row flex-wrap justify-between" style={{ rowGap: layout.cardGap }}>
        {bracket.matchesByStage[stage]?.map((match) => (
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

/** `stage` connected to an adjacent stage or, when it has many matches, alone in two columns. */
export function BracketImage(stageProps: StageProps): ReactElement {
  const { bracket, stage } = stageProps;
  const { knockout, matchesByStage, champion } = bracket;
  const summary = useKnockoutSummary(knockout);
  const [width, setWidth] = useState(0);

  const firstStage = getFirstVisibleStage(stage, WIDE_COLUMN_COUNT);
  const cardWidth = Math.max(width - CONNECTOR_WIDTH_DP, 0) / WIDE_COLUMN_COUNT;
  const layout = { cardWidth, rowHeight: ROW_HEIGHT_DP, cardGap: CARD_GAP_DP, firstStage };
  const isTree = (matchesByStage[firstStage]?.length ?? 0) <= MAX_TREE_MATCH_COUNT;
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
      {isTree ? (
        <View className="flex-row justify-between">
          {visibleStages.map((visibleStage) => (
            <StageColumn key={visibleStage} {...stageProps} stage={visibleStage} layout={layout} />
          ))}
        </View>
      ) : (
        <StageGrid {...stageProps} layout={layout} />
      )}
      <TieBreakNotes
        bracket={bracket}
        matches={knockout.matches.filter((match) => visibleStages.includes(match.stage))}
      />
    </View>
  );
}
