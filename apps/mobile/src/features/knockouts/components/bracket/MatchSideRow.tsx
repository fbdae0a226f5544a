import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, TeamShield, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

interface MatchSideRowProps {
  name: string;
  shieldUrl: string | null;
  points: number | null;
  projectedPoints: number | null;
  winPercentage: number | null;
  isOwn: boolean;
  isLeader: boolean;
  isSecondary: boolean;
  isLive: boolean;
  height: number;
}

/** Its props are primitives, so that a score change renders only the rows that it affects. */
export const MatchSideRow = memo(function MatchSideRow(props: MatchSideRowProps): ReactElement {
  const {
    name,
    shieldUrl,
    points,
    projectedPoints,
    winPercentage,
    isOwn,
    isLeader,
    isLive,
    height,
  } = props;
  const { formatPoints } = useFormatters();
  const color = props.isSecondary ? 'textSecondary' : 'textPrimary';
  const weight = isLeader ? 'bold' : 'regular';
  return (
    <View
      className={`flex-row items-center gap-1.5 px-1.5 ${isOwn ? 'bg-accentSubtle' : 'bg-surface'}`}
      style={{ height }}
    >
      <TeamShield url={shieldUrl} size={18} />
      <View className="flex-1">
        <Text variant="caption" color={color} weight={weight} numberOfLines={2}>
          {name}
        </Text>
        {winPercentage !== null && (
          <Text variant="tag" weight="regular" color="textTertiary">{`${winPercentage}%`}</Text>
        )}
      </View>
      <View className="items-end">
        <Text variant="caption" weight={weight} color={isLeader && isLive ? 'accentText' : color}>
          {formatPoints(points)}
        </Text>
        {projectedPoints !== null && (
          <View className="flex-row items-center">
            <Icon name="swap-vertical" size={10} color="info" />
            <Text variant="tag" weight="regular" color="info">
              {formatPoints(projectedPoints)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
});
