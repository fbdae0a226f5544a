import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends PressableProps {
  accessibilityLabel: string;
}

export function Touchable({
  className = '',
  accessibilityRole = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      accessibilityRole={accessibilityRole}
      className={`active:opacity-60 ${className}`}
    />
  );
}
