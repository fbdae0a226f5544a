import {
  subtractDecimals,
  type LineupSlot,
  type MarketPlayer,
  type Match,
} from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, PlayerRow, SignedChange, Tag, Text } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useFormatters } from '@/shared/i18n';
import { useClubMatchText } from '../../hooks/useClubMatchText';
import { AVAILABILITY_STYLES } from '../availabilityStyles';

interface CandidateRowProps {
  player: MarketPlayer;
  role: LineupSlot['role'];
  maxPrice: number | null;
  matchesByClubId: ReadonlyMap<number, Match>;
  isDisabled: boolean;
  onPress: () => void;
}

export function CandidateRow({
  player,
  role,
  maxPrice,
  matchesByClubId,
  isDisabled,
  onPress,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMoney, formatPoints } = useFormatters();
  const isNarrowLayout = useIsNarrowLayout();
  const matchText = useClubMatchText(player.clubId, matchesByClubId);
  const availabilityText = t(`common.availabilities.${player.availability}`);
  const averageText = t('lineup.picker.average', { points: formatPoints(player.averagePoints) });
  const priceText = formatMoney(player.price);
  const shortfall = maxPrice === null ? 0 : subtractDecimals(player.price, maxPrice);
  const shortfallText =
    shortfall > 0
      ? t(`lineup.picker.shortfall.${role}`, { amount: formatAmount(shortfall) })
      : null;
  return (
    <PlayerRow
      player={player}
      accessibilityLabel={[
        player.nickname,
        availabilityText,
        matchText.spokenText,
        averageText,
        priceText,
        shortfallText,
      ]
        .filter(Boolean)
        .join(', ')}
      badge={<Tag label={availabilityText} tone={AVAILABILITY_STYLES[player.availability].tone} />}
      detail={
        <Text variant="caption" color="textSecondary">
          {matchText.caption} · {averageText}
        </Text>
      }
      trailing={
        <View className="flex-row items-center gap-2.5 py-1.5">
          <View className="items-end gap-0.5">
            <Text variant="rowTitle">{priceText}</Text>
            {shortfallText === null ? (
              <SignedChange value={player.priceChange} unit="amount" variant="caption" />
            ) : (
              <Text variant="caption" color="negative">
                {shortfallText}
              </Text>
            )}
          </View>
          {!isNarrowLayout && (
            <IconTile
              isRound
              icon="add"
              size={32}
              tone={isDisabled || shortfall > 0 ? 'neutral' : 'accent'}
            />
          )}
        </View>
      }
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
