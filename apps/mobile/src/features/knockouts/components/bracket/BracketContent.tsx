import type { KnockoutLeague } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useRefreshControl } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useBracket } from '../../hooks/useBracket';
import { useBracketViewport } from '../../hooks/useBracketViewport';
import { useLiveScores } from '../../hooks/useLiveScores';
import { useStageScrollAnchor } from '../../hooks/useStageScrollAnchor';
import { findOwnMatch } from '../../services/bracket';
import { BracketColumns } from './BracketColumns';
import { BracketNotice } from './BracketNotice';
import { ChampionCard } from './ChampionCard';
import { LiveLegend } from './LiveLegend';
import { OwnMatchCard } from './OwnMatchCard';
import { StageChips } from './StageChips';
import { TieBreakNotes } from './TieBreakNotes';

const STAGE_CHIPS_INDEX = 1;

interface BracketContentProps {
  knockout: KnockoutLeague;
  onRefresh: () => Promise<void>;
}

export function BracketContent({ knockout, onRefresh }: BracketContentProps): ReactElement {
  const bracket = useBracket(knockout);
  const liveScores = useLiveScores(bracket, knockout.matches);
  const viewport = useBracketViewport(bracket);
  const isNarrow = useIsNarrowLayout();
  const { firstStage } = viewport.layout;
  const { scrollViewRef, handleScroll, handleHeaderLayout, handleContentSizeChange } =
    useStageScrollAnchor(firstStage);
  const refreshControl = useRefreshControl(onRefresh);
  const ownMatch = findOwnMatch(bracket);
  const visibleMatches = bracket.matchesByStage
    .slice(firstStage, firstStage + viewport.columnCount)
    .flat();

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      // In a narrow layout the chips wrap to so many rows that they would cover the bracket.
      stickyHeaderIndices={isNarrow ? [] : [STAGE_CHIPS_INDEX]}
      onScroll={handleScroll}
      onContentSizeChange={handleContentSizeChange}
    >
      <View className="gap-3 px-4" onLayout={handleHeaderLayout}>
        {bracket.champion && <ChampionCard champion={bracket.champion} season={knockout.season} />}
        {ownMatch && !bracket.champion && (
          <OwnMatchCard bracket={bracket} match={ownMatch} liveScores={liveScores} />
        )}
        <BracketNotice knockout={knockout} hasFailedScores={liveScores.hasFailed} />
      </View>
      {/* A sticky header moves its child's style to a wrapper, so the classes go one level down. */}
      <View>
        <View className="bg-background px-4 py-3">
          <StageChips
            bracket={bracket}
            selectedStage={viewport.selectedStage}
            onSelect={viewport.selectStage}
          />
        </View>
      </View>
      <BracketColumns bracket={bracket} liveScores={liveScores} viewport={viewport} />
      <View className="gap-3 px-4 pb-4 pt-2">
        {visibleMatches.some(({ stage }) => stage === bracket.liveStage) && (
          <LiveLegend hasProbability />
        )}
        <TieBreakNotes bracket={bracket} matches={visibleMatches} />
      </View>
    </ScrollView>
  );
}
