import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, EmptyState, Screen, Skeleton, SkeletonRows } from '@/shared/components';
import { useNews } from '../hooks/useNews';
import { LeadStory } from './LeadStory';
import { NewsRow } from './NewsRow';

function NewsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-64 rounded-card" />
      <SkeletonRows rowCount={6} />
    </>
  );
}

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const { items, refresh, ...dataState } = useNews();
  const [leadItem, ...otherItems] = items;
  return (
    <Screen
      {...dataState}
      variant="tab"
      title={t('common.tabs.news')}
      skeleton={<NewsSkeleton />}
      onRefresh={refresh}
      isScrollable={!leadItem}
    >
      {leadItem ? (
        <CardList
          header={<LeadStory item={leadItem} />}
          data={otherItems}
          getKey={({ id }) => id}
          renderRow={(item) => <NewsRow item={item} />}
          onRefresh={refresh}
        />
      ) : (
        <EmptyState
          icon="newspaper-outline"
          title={t('news.emptyTitle')}
          message={t('news.emptyMessage')}
        />
      )}
    </Screen>
  );
}
