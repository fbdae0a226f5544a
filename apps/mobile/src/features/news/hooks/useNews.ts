import type { NewsItem } from '@parciometro/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  selectIsInForeground,
  selectIsOnline,
  useAppSelector,
  useQueryState,
  type DataState,
} from '@/state';
import { newsApi } from '../api/newsApi';

const MAX_AGE_SECONDS = 60;

interface News extends DataState {
  items: NewsItem[];
  refresh: () => unknown;
}

export function useNews(): News {
  const query = newsApi.useGetNewsQuery();
  const { staleness, ...dataState } = useQueryState(query);
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(selectIsInForeground);
  const isOnline = useAppSelector(selectIsOnline);
  const refetchIfOld = newsApi.usePrefetch('getNews', { ifOlderThan: MAX_AGE_SECONDS });

  // A tab stays mounted, so returning to it does not refetch by itself.
  useEffect(() => {
    if (isFocused && isInForeground && isOnline) void refetchIfOld();
  }, [isFocused, isInForeground, isOnline, refetchIfOld]);

  // News does not come from the game, so the game's outages leave it current.
  const isStale = staleness?.cause === 'offline' || staleness?.cause === 'unreachable';
  return {
    ...dataState,
    staleness: isStale ? staleness : null,
    items: query.currentData ?? [],
    refresh: query.refetch,
  };
}
