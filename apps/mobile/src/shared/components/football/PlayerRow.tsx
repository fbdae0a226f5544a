import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { TINTED_TONES, type Tone } from '../../styles/tones';
import { AccessibleGroup } from '../ui/AccessibleGroup';
import { Text } from '../ui/Text';
import { type PlayerIdentity, usePlayerCaption } from './ClubsContext';
import { CaptainMark, LuxuryReserveMark } from './marks';
import { PlayerPhoto } from './PlayerPhoto';

interface PlayerRowProps {
  player: PlayerIdentity;
  accessibilityLabel: string;
  /** Replaces the nickname. */
  title?: string;
  isCaptain?: boolean;
  isLuxuryReserve?: boolean;
  /** Replaces the position and club. */
  badge?: ReactNode;
  /** Replaces the photo. */
  leading?: ReactNode;
  detail?: ReactNode;
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function PlayerRow({
  player,
  title,
  isCaptain = false,
  isLuxuryReserve = false,
  badge,
  leading,
  detail,
  trailing,
  tone,
  ...groupProps
}: PlayerRowProps): ReactElement {
  const caption = usePlayerCaption(player);
  const hasLargeText = useHasLargeText();
  const trailingView = trailing ? <View className="items-end">{trailing}</View> : null;
  const backgroundClassName = tone ? TINTED_TONES[tone].backgroundClassName : 'bg-surface';
  return (
    <AccessibleGroup
      {...groupProps}
      className={`min-h-[54px] flex-row items-center gap-2.5 px-3 py-1.5 ${backgroundClassName}`}
    >
      {leading ?? <PlayerPhoto player={player} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text
            variant="rowTitle"
            color={groupProps.isDisabled ? 'textSecondary' : 'textPrimary'}
            numberOfLines={2}
            className="shrink"
          >
            {title ?? player.nickname}
          </Text>
          {isCaptain && <CaptainMark />}
          {isLuxuryReserve && <LuxuryReserveMark />}
          {badge ?? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
        {detail}
        {hasLargeText && trailingView}
      </View>
      {!hasLargeText && trailingView}
    </AccessibleGroup>
  );
}
