import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components';

interface NewsImageProps {
  url: string | null;
  iconSize: number;
  className: string;
}

/** The icon shows until the image covers it, and so also without an image or after a failure. */
export function NewsImage({ url, iconSize, className }: NewsImageProps): ReactElement {
  return (
    <View className={`items-center justify-center overflow-hidden bg-surfaceRaised ${className}`}>
      <Icon name="newspaper-outline" size={iconSize} color="accentText" />
      {url !== null && (
        <Image source={url} recyclingKey={url} contentFit="cover" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
