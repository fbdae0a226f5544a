import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerPhoto, PlayerRow, ScoutTags, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { useOwnershipText } from '../../hooks/useOwnershipText';
import type { Ownership } from '../../services/playerOwnership';
import type { Scorer } from '../../services/rankScorers';

export const ScorerRow = memo(function ScorerRow({
  position,
  player,
  score,
  ...ownership
}: Scorer & Ownership): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPoints, formatPosition } = useFormatters();
  const ownershipText = useOwnershipText(ownership);
  const points = formatPoints(score.points);
  const labelParts = [
    formatPosition(position),
    player.nickname,
    t(`common.positions.${player.position}`),
    t('common.pointsLabel', { points }),
    ownershipText,
  ];

  return (
    <PlayerRow
      player={player}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      tone={ownership.isInOwnTeam ? 'accent' : undefined}
      onPress={() =>
        navigation.navigate('PlayerDetail', { playerId: player.playerId, round: score.round })
      }
      leading={
        <>
          <Text variant="label" color="textSecondary" className="min-w-6 text-center">
            {position}
          </Text>
          <PlayerPhoto player={player} />
        </>
      }
      detail={
        <>
          <ScoutTags scouts={score.scouts} />
          {ownershipText !== null && (
            <Text
              variant="caption"
              weight="semibold"
              color={ownership.isInOwnTeam ? 'accentText' : 'textSecondary'}
            >
              {ownershipText}
            </Text>
          )}
        </>
      }
      trailing={
        <Text variant="points" color={score.points < 0 ? 'negative' : 'textPrimary'}>
          {points}
        </Text>
      }
    />
  );
});
