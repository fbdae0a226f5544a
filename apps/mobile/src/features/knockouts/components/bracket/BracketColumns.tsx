import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { GUTTER_DP, type BracketViewport } from '../../hooks/useBracketViewport';
import type { LiveScores } from '../../hooks/useLiveScores';
import type { Bracket } from '../../services/bracket';
import { CONNECTOR_WIDTH_DP } from '../../services/bracketLayout';
import { StageColumn } from './StageColumn';

interface BracketColumnsProps {
  bracket: Bracket;
  liveScores: LiveScores;
  viewport: BracketViewport;
}

/**
 * One column per stage, scrolling sideways. Only the leftmost visible column is in the layout flow,
 * so the bracket halves in height with each stage. Columns that are not adjacent are not mounted.
 */
export function BracketColumns({
  bracket,
  liveScores,
  viewport,
}: BracketColumnsProps): ReactElement {
  const { layout, width, columnCount, selectStage } = viewport;
  const { firstStage } = layout;
  const columnPitch = layout.cardWidth + CONNECTOR_WIDTH_DP;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledStageRef = useRef(0);

  function scrollToFirstStage(): void {
    // After a swipe the offset is already on its way there, and scrollTo would stop the gesture.
    if (scrolledStageRef.current === firstStage) return;
    scrollViewRef.current?.scrollTo({ x: firstStage * columnPitch, animated: false });
  }
  useEffect(scrollToFirstStage, [firstStage, columnPitch]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const maxStage = bracket.matchesByStage.length - columnCount;
    const stage = Math.min(
      Math.max(Math.round(nativeEvent.contentOffset.x / columnPitch), 0),
      maxStage,
    );
    scrolledStageRef.current = stage;
    if (stage !== firstStage) selectStage(stage + columnCount - 1);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      snapToInterval={columnPitch}
      decelerationRate="fast"
      onScroll={handleScroll}
      onContentSizeChange={scrollToFirstStage}
    >
      <View style={{ width: width + (bracket.matchesByStage.length - columnCount) * columnPitch }}>
        {bracket.matchesByStage.map((_, stage) => {
          const columnIndex = stage - firstStage;
          if (columnIndex < -1 || columnIndex > columnCount) return null;
          return (
            <View
              key={stage}
              aria-hidden={columnIndex < 0 || columnIndex === columnCount}
              className={columnIndex === 0 ? 'self-start' : 'absolute'}
              style={{ left: GUTTER_DP + stage * columnPitch }}
            >
              <StageColumn
                bracket={bracket}
                stage={stage}
                liveScores={liveScores}
                layout={layout}
              />
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}
