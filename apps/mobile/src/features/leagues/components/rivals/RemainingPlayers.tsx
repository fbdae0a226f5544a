import type { AdjacentPointDifference, RemainingPlayer } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/shared/components';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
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

export function useRemainingSides({ remainingPlayers }: AdjacentPointDifference): RemainingSide[] {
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

export function RemainingPlayers({ sides }: { sides: RemainingSide[] }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {sides.map(({ side, title, names, isEmpty }) => {
        const { color, className: sideClassName } = SIDE_STYLES[side];
        const className = hasLargeText ? 'text-left' : sideClassName;
        return (
          <View key={side} className={hasLargeText ? 'w-full' : 'flex-1'}>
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
  );
}
