import type { AdjacentPointDifference } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeamShield, Text, Touchable } from '@/shared/components';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useFormatters } from '@/shared/i18n';
import { RemainingPlayers, useRemainingSides } from './RemainingPlayers';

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
  const hasLargeText = useHasLargeText();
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
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View className={hasLargeText ? 'w-full' : 'max-w-[60%]'}>
          <Text isFitted variant={isPrimary ? 'score' : 'title'}>
            {points}
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        <Text
          variant="label"
          weight="bold"
          numberOfLines={3}
          className={`flex-1 ${hasLargeText ? 'text-left' : 'text-right'}`}
        >
          {rival.team.name}
        </Text>
        <TeamShield url={rival.team.shieldUrl} size={30} />
      </View>
      <RemainingPlayers sides={sides} />
    </Touchable>
  );
}
