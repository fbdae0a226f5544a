import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

/** The indicator only: the enclosing row has the role, the state and the press handler. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-tag border-2 ${isChecked ? 'border-accent bg-accent' : 'border-outline'}`}
    >
      {isChecked && <Icon name="checkmark" size={18} color="onAccent" />}
    </View>
  );
}
