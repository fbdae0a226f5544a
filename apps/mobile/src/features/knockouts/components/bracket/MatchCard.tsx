import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccessibleGroup } from '@/shared/components';
import { useCompareLink } from '../../hooks/useCompareLink';
import { useMatchText } from '../../hooks/useMatchText';
import { useMatchView, type MatchProps, type MatchSide } from '../../hooks/useMatchView';
import { getRowHeight, type BracketLayout } from '../../services/bracketLayout';
import { MatchSideRow } from './MatchSideRow';

export function MatchCard({
  layout,
  ...matchProps
}: MatchProps & { layout: BracketLayout }): ReactElement {
  const view = useMatchView(matchProps);
  const openComparison = useCompareLink(matchProps);
  const { describeMatch } = useMatchText();
  const { home, away, leader, isLive, homeWinPercentage } = view;
  const { stage } = matchProps.match;

  function renderSide(side: MatchSide, winPercentage: number | null): ReactElement {
    return (
      <MatchSideRow
        name={side.name}
        shieldUrl={side.team?.shieldUrl ?? null}
        points={side.points}
        projectedPoints={side.projectedPoints}
        winPercentage={stage === layout.detailedStage ? winPercentage : null}
        isOwn={side.isOwn}
        isLeader={side === leader}
        isSecondary={!side.team || (leader !== null && side !== leader)}
        isLive={isLive}
        height={getRowHeight(layout, stage)}
      />
    );
  }

  return (
    <View style={{ width: layout.cardWidth }}>
      <AccessibleGroup
        accessibilityLabel={describeMatch(view)}
        onPress={openComparison}
        className={`overflow-hidden rounded-control border ${isLive ? 'border-accentBorder' : 'border-divider'}`}
      >
        {renderSide(home, homeWinPercentage)}
        <View className="h-px bg-divider" />
        {renderSide(away, homeWinPercentage === null ? null : 100 - homeWinPercentage)}
      </AccessibleGroup>
    </View>
  );
}
