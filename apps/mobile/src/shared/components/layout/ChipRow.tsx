import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** Extends into the screen gutter, and keeps the chips' vertical hit slop inside its bounds. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="-mx-4 -my-2">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-2 px-4 py-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}
