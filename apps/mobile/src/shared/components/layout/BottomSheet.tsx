import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export function BottomSheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }): ReactElement | null {
  const { isDismissible = true, onClose } = panelProps;
  // A modal would cover a screen that an alert or an expired session opens.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) {
    return null;
  }
  // No native transition: iOS refuses to present a modal while another is still animating out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={() => {
        if (isDismissible) {
          onClose();
        }
      }}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
