import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '../../styles/colors';
import { TINTED_TONES, type Tone } from '../../styles/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  isOutlined?: boolean;
}

export function Tag({ label, tone, icon, isOutlined = false }: TagProps): ReactElement {
  const colors = useThemeColors();
  const { color, backgroundClassName } = TINTED_TONES[tone];
  return (
    <View
      className={`min-h-[18px] max-w-full flex-row items-center gap-[3px] rounded-tag px-[5px] ${backgroundClassName}`}
      style={isOutlined && { borderWidth: 1, borderColor: colors[color] }}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="tag" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
