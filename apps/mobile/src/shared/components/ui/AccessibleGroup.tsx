import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';

export type AccessibleGroupProps = {
  className?: string;
  isDisabled?: boolean;
  children?: ReactNode;
} & (
  | { accessibilityLabel: string; onPress?: () => void }
  | { accessibilityLabel?: string; onPress?: undefined }
);

/** A button with `onPress`, one screen-reader element with a label, and otherwise a plain view. */
export function AccessibleGroup(props: AccessibleGroupProps): ReactElement {
  const { className, isDisabled, children } = props;
  if (props.onPress) {
    return (
      <Touchable
        accessibilityLabel={props.accessibilityLabel}
        onPress={props.onPress}
        disabled={isDisabled}
        className={className}
      >
        {children}
      </Touchable>
    );
  }
  return (
    <View
      accessible={props.accessibilityLabel !== undefined}
      accessibilityLabel={props.accessibilityLabel}
      className={className}
    >
      {children}
    </View>
  );
}
