import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function WithBenchCaption({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-end gap-0.5">
      <Icon name="swap-vertical" size={12} color="info" />
      <Text variant="caption" weight="semibold" color="info">
        {text}
      </Text>
    </View>
  );
}
