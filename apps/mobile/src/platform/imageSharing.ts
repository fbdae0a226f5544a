import type { View } from 'react-native';

export interface ImageSharing {
  /** Renders `view` to a PNG of `widthPx` by `heightPx`, and resolves to its URI. */
  captureView: (view: View, size: { widthPx: number; heightPx: number }) => Promise<string>;
  /** Opens the system share sheet with the PNG at `uri`. */
  shareImage: (uri: string) => Promise<void>;
}
