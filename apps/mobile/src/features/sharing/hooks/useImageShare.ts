import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '@/platform/ServicesContext';

const IMAGE_WIDTH_PX = 1080;

interface ImageShare {
  viewRef: RefObject<View | null>;
  status: 'idle' | 'sharing' | 'failed';
  shareView: () => Promise<void>;
}

function measureAspectRatio(view: View): Promise<number> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, _y, width, height) => resolve(width / height)),
  );
}

/** Captures the view that holds `viewRef` and opens the share sheet with the PNG. */
export function useImageShare(): ImageShare {
  const { imageSharing } = useServices();
  const viewRef = useRef<View>(null);
  const [status, setStatus] = useState<ImageShare['status']>('idle');

  async function shareView(): Promise<void> {
    const view = viewRef.current;
    if (!view) return;
    setStatus('sharing');
    try {
      const heightPx = Math.round(IMAGE_WIDTH_PX / (await measureAspectRatio(view)));
      await imageSharing.shareImage(
        await imageSharing.captureView(view, { widthPx: IMAGE_WIDTH_PX, heightPx }),
      );
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { viewRef, status, shareView };
}
