import { Image } from 'expo-image';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A row can stay mounted for hours, long after the network failure that cost it its image. */
const RETRY_DELAY_MS = 60_000;

/** Called when an image starts to load. The function it returns is called when that has ended. */
type ImageLoadListener = () => () => void;

export const ImageLoadContext = createContext<ImageLoadListener | null>(null);

interface RemoteImageProps {
  url: string | null;
  size: number;
  /** Drawn while the image loads, and in its place if it fails. */
  fallback: ReactNode;
}

export function RemoteImage({ url, size, fallback }: RemoteImageProps): ReactElement {
  const onLoadStart = use(ImageLoadContext);
  // The result names its URL because a list recycles this component for other images.
  const [result, setResult] = useState<{ url: string; status: 'loaded' | 'failed' } | null>(null);
  const status = result?.url === url ? result.status : 'loading';
  const isLoading = Boolean(url) && status === 'loading';

  useEffect(() => (isLoading ? onLoadStart?.() : undefined), [isLoading, onLoadStart]);
  useEffect(() => {
    if (status !== 'failed') return undefined;
    const timeout = setTimeout(() => setResult(null), RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [status]);

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      {status !== 'loaded' && fallback}
      {url && status !== 'failed' ? (
        <Image
          source={url}
          recyclingKey={url}
          cachePolicy="memory-disk"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => setResult({ url, status: 'loaded' })}
          onError={() => setResult({ url, status: 'failed' })}
        />
      ) : null}
    </View>
  );
}
