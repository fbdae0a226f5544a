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
