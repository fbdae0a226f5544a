import type { ReactElement } from 'react';
import { Modal } from 'react-native';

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
      <SheetPanel {...panelProps} />
    </Modal>
  );
}
