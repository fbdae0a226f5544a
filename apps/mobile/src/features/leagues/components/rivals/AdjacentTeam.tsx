import type { AdjacentPointDifference, RemainingPlayer } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeamShield, Text, Touchable } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

const MAX_NAMED_PLAYER_COUNT = 4;

const SIDE_STYLES = {
  user: { color: 'positive', className: 'text-left' },
  rival: { color: 'negative', className: 'text-right' },
} as const;

interface RemainingSide {
  side: keyof typeof SIDE_STYLES;
  title: string;
  names: string;
  isEmpty: boolean;
}

function useRemainingSides({ remainingPlayers }: AdjacentPointDifference): RemainingSide[] {
  const { t } = useTranslation();
  const { formatNameList } = useFormatters();

  function formatNames(players: RemainingPlayer[]): string {
    if (players.length === 0) return t('leagues.adjacent.nobody');
    const names = players.map(({ player, isCaptain }) =>
      isCaptain ? `${player.nickname} (${t('common.captainInitial')})` : player.nickname,
    );
    const omittedCount = names.length - MAX_NAMED_PLAYER_COUNT;
    if (omittedCount <= 1) return formatNameList(names);
    return formatNameList([
      ...names.slice(0, MAX_NAMED_PLAYER_COUNT),
      t('leagues.adjacent.morePlayers', { omittedCount }),
    ]);
  }

  if (remainingPlayers === null) return [];
  return (['user', 'rival'] as const).map((side) => ({
    side,
    title: t(`leagues.adjacent.remaining.${side}`),
    names: formatNames(remainingPlayers[side]),
    isEmpty: remainingPlayers[side].length === 0,
  }));
}

interface AdjacentTeamProps {
  userTeamId: number;
  direction: 'above' | 'below';
  difference: AdjacentPointDifference;
  isPrimary: boolean;
}

/** The distance to one neighbour in the table. It opens Compare against that team. */
export function AdjacentTeam({
  userTeamId,
  direction,
  difference,
  isPrimary,
}: AdjacentTeamProps): ReactElement {
  const { t } = useTranslation();
  const { formatPoints, formatPosition } = useFormatters();
  const navigation = useNavigation();
  const sides = useRemainingSides(difference);
  const { rival, pointDifference } = difference;
  const relation = pointDifference === 0 ? 'tied' : direction;
  const points = formatPoints(pointDifference);
  const caption = t(`leagues.adjacent.${relation}`, { position: formatPosition(rival.position) });
  return (
    <Touchable
      accessibilityLabel={[
        `${points} ${caption}`,
        rival.team.name,
        ...sides.map(({ title, names }) => `${title} ${names}`),
      ].join(', ')}
      onPress={() =>
        navigation.navigate('Compare', { teamId: userTeamId, opponentId: rival.teamId })
      }
      className={`gap-2 ${isPrimary ? 'pt-1' : 'mt-3 border-t border-divider pt-3'}`}
    >
      <View className="flex-row items-center gap-2">
        <View className="max-w-[60%]">
          <Text isFitted variant={isPrimary ? 'score' : 'title'}>
            {points}
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        <Text variant="label" weight="bold" numberOfLines={3} className="flex-1 text-right">
          {rival.team.name}
        </Text>
        <TeamShield url={rival.team.shieldUrl} size={30} />
      </View>
      <View className="flex-row gap-3">
        {sides.map(({ side, title, names, isEmpty }) => {
          const { color, className } = SIDE_STYLES[side];
          return (
            <View key={side} className="flex-1">
              <Text variant="caption" color="textSecondary" className={className}>
                {title}
              </Text>
              <Text variant="label" color={isEmpty ? 'textSecondary' : color} className={className}>
                {names}
              </Text>
            </View>
          );
        })}
      </View>
    </Touchable>
  );
}
