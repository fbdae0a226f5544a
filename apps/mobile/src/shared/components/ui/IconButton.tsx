import type { ReactElement } from 'react';

import type { ColorToken } from '../../styles/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
  outlined: { className: 'border border-divider bg-surface', color: 'textPrimary', iconSize: 18 },
  accent: { className: 'bg-accent', color: 'onAccent', iconSize: 22 },
  plain: { className: '', color: 'textPrimary', iconSize: 22 },
} satisfies Record<string, { className: string; color: ColorToken; iconSize: number }>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { className, color, iconSize } =
    APPEARANCES[isDisabled && variant === 'accent' ? 'outlined' : variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={6}
      onPress={() => onPress()}
      className={`h-9 w-9 items-center justify-center rounded-pill ${className}`}
    >
      <Icon name={icon} size={iconSize} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}
