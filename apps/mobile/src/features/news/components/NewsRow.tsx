import type { NewsItem } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/shared/components';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useNewsLink } from '../hooks/useNewsLink';
import { NewsImage } from './NewsImage';

export function NewsRow({ item }: { item: NewsItem }): ReactElement {
  const { timeText, ...linkProps } = useNewsLink(item);
  const hasLargeText = useHasLargeText();
  return (
    <Touchable {...linkProps} className="flex-row items-center gap-3 p-3">
      <View className="flex-1 gap-1">
        <Text weight="bold">{item.title}</Text>
        <Text variant="caption" color="textSecondary">
          {`${item.source} · ${timeText}`}
        </Text>
      </View>
      {!hasLargeText && (
        <NewsImage url={item.imageUrl} iconSize={26} className="h-16 w-[84px] rounded-control" />
      )}
    </Touchable>
  );
}
