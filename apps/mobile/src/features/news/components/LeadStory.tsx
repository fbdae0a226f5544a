import type { NewsItem } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text, TextSpan } from '@/shared/components';
import { useNewsLink } from '../hooks/useNewsLink';
import { NewsImage } from './NewsImage';

export function LeadStory({ item }: { item: NewsItem }): ReactElement {
  const { timeText, ...linkProps } = useNewsLink(item);
  return (
    <Card {...linkProps}>
      <NewsImage url={item.imageUrl} iconSize={44} className="aspect-[2/1] max-h-72 w-full" />
      <View className="gap-1 p-3">
        <Text variant="heading">{item.title}</Text>
        <Text variant="caption" color="textSecondary">
          <TextSpan color="accentText" weight="bold">
            {item.source}
          </TextSpan>
          {` · ${timeText}`}
        </Text>
      </View>
    </Card>
  );
}
