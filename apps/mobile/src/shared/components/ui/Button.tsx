import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorToken, useThemeColors } from '../../styles/colors';
import { PILL_TONES } from '../../styles/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: PILL_TONES.accent,
  secondary: PILL_TONES.neutral,
  destructive: PILL_TONES.negative,
  text: { color: 'accentText', backgroundClassName: 'bg-transparent' },
  disabled: { color: 'textTertiary', backgroundClassName: 'bg-surfaceRaised' },
} satisfies Record<string, { color: ColorToken; backgroundClassName: string }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { color, backgroundClassName } = APPEARANCES[isDisabled ? 'disabled' : variant];
  const sizeClassName = isCompact ? 'min-h-9 gap-1.5 px-3 py-1' : 'min-h-12 gap-2 px-4 py-2';
  const iconSize = isCompact ? 16 : 20;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? 6 : 0}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center rounded-control ${sizeClassName} ${backgroundClassName} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}
