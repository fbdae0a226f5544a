import type { ReactElement } from 'react';

import { playHaptic } from '../../utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: 8, bottom: 8 };

interface SelectableOptionProps {
  role: 'tab' | 'radio';
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  className: string;
}

export function SelectableOption({
  role,
  label,
  isSelected,
  onSelect,
  className,
}: SelectableOptionProps): ReactElement {
  const isTab = role === 'tab';
  return (
    <Touchable
      accessibilityRole={role}
      accessibilityLabel={label}
      aria-selected={isTab ? isSelected : undefined}
      aria-checked={isTab ? undefined : isSelected}
      hitSlop={HIT_SLOP}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      className={`flex-1 items-center justify-center px-1 ${className}`}
    >
      <Text
        isFitted
        variant={isTab ? 'body' : 'label'}
        weight={isSelected ? 'bold' : 'semibold'}
        color={isSelected ? 'accentText' : 'textSecondary'}
      >
        {label}
      </Text>
    </Touchable>
  );
}
