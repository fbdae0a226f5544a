import { toApiError, type ApiError } from '@/shared/api/apiError';
import type { Staleness } from '@/shared/api/staleness';
import { selectIsOnline } from '../connection/connectionSlice';
import { getStalenessCause, selectStaleness } from '../connection/staleness';
import { useAppSelector } from '../hooks';

interface QueryResult {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
}

/** The data state of a screen. `isLoading` and `error` are set only when nothing is cached. */
export interface DataState {
  isLoading: boolean;
  error: ApiError | null;
  staleness: Staleness | null;
}

export function useQueryState(query: QueryResult): DataState {
  const isOnline = useAppSelector(selectIsOnline);
  const liveStaleness = useAppSelector(selectStaleness);
  const error = query.error === undefined ? null : toApiError(query.error);

  if (query.currentData === undefined || query.fulfilledTimeStamp === undefined) {
    return { isLoading: query.isFetching, error: query.isFetching ? null : error, staleness: null };
  }
  const cause = getStalenessCause(isOnline, error);
  const lastUpdatedAt = new Date(query.fulfilledTimeStamp).toISOString();
  return {
    isLoading: false,
    error: null,
    staleness: cause ? { cause, lastUpdatedAt } : liveStaleness,
  };
}
