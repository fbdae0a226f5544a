import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PITCH_TONES, type Tone } from '../../styles/tones';
import { CONSTRAINED_FONT_SCALE } from '../../styles/typography';
import { AccessibleGroup } from '../ui/AccessibleGroup';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { abbreviateName } from './abbreviateName';
import { type PlayerIdentity, useClubAbbreviation } from './ClubsContext';
import { ClubShirt } from './ClubShirt';
import { CaptainMark, LuxuryReserveMark } from './marks';

/** How many characters fit under a shirt on the pitch, and on the bench or beside the coach's tag. */
const NAME_LENGTH = 11;
const SHORT_NAME_LENGTH = 9;

const SLOT_TEXT_PROPS = {
  variant: 'tag',
  numberOfLines: 1,
  maxFontSizeMultiplier: CONSTRAINED_FONT_SCALE,
} as const;

interface PitchSlotProps {
  label: string;
  accessibilityLabel: string;
  onPress?: () => void;
  isCompact?: boolean;
}

interface PitchPlayerProps extends PitchSlotProps {
  player: PlayerIdentity;
  isCaptain?: boolean;
  isLuxuryReserve?: boolean;
  tone?: Tone;
  icon?: IconName;
}

export function PitchPlayer({
  player,
  label,
  isCaptain = false,
  isLuxuryReserve = false,
  tone,
  icon,
  isCompact = false,
  ...groupProps
}: PitchPlayerProps): ReactElement {
  const { t } = useTranslation();
  const clubAbbreviation = useClubAbbreviation(player.clubId);
  const isCoach = player.position === 'COACH';
  const { color, backgroundClassName } = PITCH_TONES[tone ?? (isCaptain ? 'accent' : 'neutral')];
  return (
    <AccessibleGroup {...groupProps} className="items-center gap-px px-px">
      <View>
        <ClubShirt clubAbbreviation={clubAbbreviation} size={isCompact ? 32 : 40} />
        <View className="absolute -right-2.5 -top-1">
          {isCaptain && <CaptainMark />}
          {isLuxuryReserve && !isCaptain && <LuxuryReserveMark />}
        </View>
      </View>
      <View className="max-w-full flex-row gap-1">
        <Text {...SLOT_TEXT_PROPS} className="shrink">
          {abbreviateName(player.nickname, isCompact || isCoach ? SHORT_NAME_LENGTH : NAME_LENGTH)}
        </Text>
        {isCoach && (
          <Text {...SLOT_TEXT_PROPS} color="textSecondary" className="shrink-0">
            {t('common.positionAbbreviations.COACH')}
          </Text>
        )}
      </View>
      <View
        className={`min-h-[18px] max-w-full flex-row items-center gap-0.5 rounded-pill ${isCompact ? 'px-1' : 'px-1.5'} ${backgroundClassName}`}
      >
        {icon && <Icon name={icon} size={12} color={color} />}
        <Text {...SLOT_TEXT_PROPS} isFitted color={color} className="shrink">
          {label}
        </Text>
      </View>
    </AccessibleGroup>
  );
}

export function EmptyPitchSlot({
  label,
  isCompact = false,
  ...groupProps
}: PitchSlotProps): ReactElement {
  const color = groupProps.onPress ? 'accentText' : 'textTertiary';
  return (
    <AccessibleGroup {...groupProps} className="items-center gap-px pb-[19px]">
      <View
        className={`items-center justify-center rounded-pill border-[1.5px] border-dashed border-outline ${isCompact ? 'h-8 w-8' : 'h-10 w-10'}`}
      >
        {groupProps.onPress && <Icon name="add" size={18} color={color} />}
      </View>
      <Text {...SLOT_TEXT_PROPS} color={color}>
        {label}
      </Text>
    </AccessibleGroup>
  );
}
