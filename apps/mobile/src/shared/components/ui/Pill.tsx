import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PILL_TONES, type Tone } from '../../styles/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon, trailingIcon }: PillProps): ReactElement {
  const { color, backgroundClassName } = PILL_TONES[tone];
  return (
    <View
      className={`min-h-6 shrink flex-row items-center gap-1 rounded-pill px-2.5 ${backgroundClassName}`}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text isFitted variant="caption" weight="bold" color={color} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={13} color={color} />}
    </View>
  );
}
