import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isOwnMatch } from '../../services/bracket';
import { getSlotHeight, type BracketLayout } from '../../services/bracketLayout';
import { Connector } from './Connector';
import { MatchCard } from './MatchCard';
import { StageHeading, type StageProps } from './StageHeading';

export function StageColumn({
  bracket,
  stage,
  liveScores,
  layout,
}: StageProps & { layout: BracketLayout }): ReactElement {
  const { matchesByStage, ownTeamId } = bracket;
  // A stage before `firstStage` is not aligned with the next one.
  const hasOutgoingConnectors = stage >= layout.firstStage && stage < matchesByStage.length - 1;
  return (
    <View className="gap-1" style={{ width: layout.cardWidth }}>
      <StageHeading bracket={bracket} stage={stage} liveScores={liveScores} />
      <View>
        {matchesByStage[stage]?.map((match) => (
          <View
            key={match.slot}
            className="justify-center"
            style={{ height: getSlotHeight(layout, stage) }}
          >
            {stage > 0 && <Connector direction="incoming" isOwnPath={isOwnMatch(bracket, match)} />}
            <MatchCard bracket={bracket} match={match} liveScores={liveScores} layout={layout} />
            {hasOutgoingConnectors && (
              <Connector
                direction={match.slot % 2 === 0 ? 'down' : 'up'}
                isOwnPath={ownTeamId !== null && match.winnerId === ownTeamId}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
