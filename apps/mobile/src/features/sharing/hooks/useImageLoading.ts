import { useCallback, useEffect, useState } from 'react';

/** After this, a card can be shared with the fallbacks of the images that are still loading. */
const IMAGE_TIMEOUT_MS = 4_000;

interface ImageLoading {
  isLoading: boolean;
  /** The value for ImageLoadContext. */
  trackImage: () => () => void;
}

export function useImageLoading(): ImageLoading {
  const [pendingCount, setPendingCount] = useState(0);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const hasPendingImages = pendingCount > 0;

  useEffect(() => {
    if (!hasPendingImages) return;
    const timer = setTimeout(() => setHasTimedOut(true), IMAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasPendingImages]);

  const trackImage = useCallback(() => {
    setPendingCount((count) => count + 1);
    return () => setPendingCount((count) => count - 1);
  }, []);

  return { isLoading: hasPendingImages && !hasTimedOut, trackImage };
}
