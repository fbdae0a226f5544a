import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

type RenderedElement = ReturnType<typeof screen.getByLabelText>;

function getCellOffset(element: RenderedElement | null): number {
  if (!element) return 0;
  return StyleSheet.flatten(element.props.style)?.top ?? getCellOffset(element.parent);
}

/** The matching labels from top to bottom. FlashList positions its cells without reordering them. */
export function listRowLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map((row) => row.props.accessibilityLabel);
}
