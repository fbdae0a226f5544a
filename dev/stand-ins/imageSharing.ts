import { captureRef } from 'react-native-view-shot';
import type { ImageSharing } from '@/platform/imageSharing';
import { downloadFile } from './downloadFile';

export const browserImageSharing: ImageSharing = {
  captureView: (view, { widthPx, heightPx }) =>
    captureRef(view, { format: 'png', result: 'data-uri', width: widthPx, height: heightPx }),
  shareImage: (uri) => Promise.resolve(downloadFile(uri, 'parciometro.png')),
};
