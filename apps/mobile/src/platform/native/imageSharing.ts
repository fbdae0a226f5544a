import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ImageSharing } from '../imageSharing';

export const nativeImageSharing: ImageSharing = {
  async captureView(view, { widthPx, heightPx }) {
    // The library takes the size in points on iOS, and in pixels on Android. With
    // `useRenderInContext`, iOS would crop the view to that size instead of scaling it.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
    });
    // It returns a path on iOS, and a file URL on Android.
    return Platform.OS === 'ios' ? `file://${location}` : location;
  },
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
