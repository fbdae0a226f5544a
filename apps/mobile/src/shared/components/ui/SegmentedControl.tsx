import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SelectableOption } from './SelectableOption';
import type { OptionValue, SelectionProps } from './selection';

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  accessibilityLabel: string;
}

export function SegmentedControl<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className="flex-row rounded-control bg-background p-1"
    >
      {options.map((option) => (
        <SelectableOption
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
          className={`min-h-8 rounded-lg ${option.value === value ? 'bg-surfaceRaised' : 'bg-background'}`}
        />
      ))}
    </View>
  );
}
