import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SelectableOption } from './SelectableOption';
import { type OptionValue, type SelectionProps, TAB_LIST_ROLE } from './selection';

export function ViewTabs<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View accessibilityRole={TAB_LIST_ROLE} className="flex-row border-b border-divider">
      {options.map((option) => (
        <SelectableOption
          key={option.label}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
          className={`-mb-px min-h-10 border-b-2 ${option.value === value ? 'border-progressFill' : 'border-transparent'}`}
        />
      ))}
    </View>
  );
}
