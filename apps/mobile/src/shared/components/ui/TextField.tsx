import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineError } from './InlineError';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  hint?: string;
  errorMessage?: string | null;
}

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text aria-hidden variant="label" className="shrink">
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <InputBox accessibilityLabel={label} isInvalid={Boolean(errorMessage)} {...inputProps} />
      {errorMessage ? <InlineError message={errorMessage} /> : null}
    </View>
  );
}
