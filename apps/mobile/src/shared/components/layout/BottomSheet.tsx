import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export function BottomSheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }): ReactElement | null {
  const { isDismissible = true, onClose } = panelProps;
  if (!isVisible) {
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
