import type { ReactElement } from 'react';

import { playHaptic } from '../../utils/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: 7, bottom: 7, left: 4, right: 4 };

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  count?: number;
  icon?: IconName;
  hasCaret?: boolean;
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  count,
  icon,
  hasCaret = false,
  accessibilityLabel,
}: FilterChipProps): ReactElement {
  const text = count === undefined ? label : `${label} · ${count}`;
  const unselectedColor = isDisabled ? 'outline' : 'textSecondary';
  const color = isSelected ? 'onAccent' : unselectedColor;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? text}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={`min-h-[34px] min-w-11 flex-row items-center justify-center gap-1 rounded-pill border px-3 ${isSelected ? 'border-accent bg-accent' : 'border-divider bg-surface'}`}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant="label"
        weight={isSelected ? 'bold' : 'semibold'}
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {text}
      </Text>
      {hasCaret && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}
