import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Two bars in proportion to the weights. A weight below 1 keeps a visible end. */
export function SplitBar({
  ownWeight,
  opponentWeight,
}: {
  ownWeight: number;
  opponentWeight: number;
}): ReactElement {
  return (
    <View className="h-1.5 flex-row gap-1">
      <View
        className="min-w-1.5 rounded-pill bg-progressFill"
        style={{ flex: Math.max(ownWeight, 1) }}
      />
      <View
        className="min-w-1.5 rounded-pill bg-info"
        style={{ flex: Math.max(opponentWeight, 1) }}
      />
    </View>
  );
}
