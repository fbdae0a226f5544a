import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH_DP = 350;

/** True when a small screen or a large font leaves too little width for side-by-side text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH_DP;
}
