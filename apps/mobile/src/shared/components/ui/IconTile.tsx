import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TINTED_TONES, type Tone } from '../../styles/tones';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 36,
  isRound = false,
}: IconTileProps): ReactElement {
  const { color, backgroundClassName } = TINTED_TONES[tone];
  return (
    <View
      className={`items-center justify-center ${backgroundClassName} ${isRound ? 'rounded-pill' : 'rounded-control'}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={tone === 'neutral' ? 'accentText' : color} />
    </View>
  );
}
