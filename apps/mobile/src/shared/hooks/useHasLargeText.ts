import { useWindowDimensions } from 'react-native';

/** A phone of 390 dp at a font scale of 1.5. */
const LARGE_TEXT_WIDTH_DP = 260;

/** True when the font is so large for the screen that a name needs the whole width of its row. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= LARGE_TEXT_WIDTH_DP;
}
