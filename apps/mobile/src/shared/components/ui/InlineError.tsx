import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible accessibilityRole="alert" className="max-w-full flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={16} color="negative" />
      <Text variant="label" color="negative" className="min-w-0 shrink">
        {message}
      </Text>
    </View>
  );
}
