import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

/** Fills the window and keeps its children above the keyboard. */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
  // The keyboard covers the bottom inset, which the children already reserve.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
