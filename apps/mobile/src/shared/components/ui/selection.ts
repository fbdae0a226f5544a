import { Platform } from 'react-native';

/** VoiceOver announces tabs only inside a `tabbar`, a role that Android rejects. */
export const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export type OptionValue = string | number | null;

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value> {
  options: readonly SelectOption<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}
