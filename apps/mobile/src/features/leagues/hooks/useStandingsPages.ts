import type { StandingsResponse } from '@parciometro/contract';
import type { League } from '@parciometro/domain';
import { useEffect } from 'react';
import { toApiError, type ApiError } from '@/shared/api/apiError';
import {
  leaguesImported,
  liveDataReceived,
  selectIsSignedIn,
  useActionListener,
  useAppSelector,
  useQueryState,
  type DataState,
} from '@/state';
import { useGetStandingsInfiniteQuery, type StandingsRequest } from '../api/standingsApi';
import { isLargeLeague } from '../services/mergeStandingsPages';
import type { StandingsScope } from '../services/standingsSelection';

const PENDING_REFETCH_DELAY_MS = 1_000;
const ALL_PAGES = { refetchCachedPages: true };

export interface NextPage {
  /** No request is running, and the last one did not fail. */
  isIdle: boolean;
  error: ApiError | null;
  load: () => void;
}

interface StandingsPages extends DataState {
  pages: StandingsResponse[] | undefined;
  /** Null once every page is loaded. */
  nextPage: NextPage | null;
  refetch: () => Promise<unknown>;
}

function buildRequest(
  leagueId: string,
  { filter, round, startsPeriod }: StandingsScope,
): StandingsRequest {
  // A table that starts from zero needs only the members, so it shares the championship's response.
  if (startsPeriod) return { leagueId, filter: 'championship', period: undefined };
  return { leagueId, filter, period: filter === 'round' ? (round ?? undefined) : undefined };
}

export function useStandingsPages(league: League, scope: StandingsScope): StandingsPages {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  // Opening or pulling a large league restarts it at page 1. A background refetch keeps every page.
  const query = useGetStandingsInfiniteQuery(buildRequest(league.leagueId, scope), {
    refetchCachedPages: !isLargeLeague(league),
  });
  const { hasNextPage, isFetching, isError, isFetchNextPageError, fetchNextPage, refetch } = query;
  const dataState = useQueryState(isFetchNextPageError ? { ...query, error: undefined } : query);

  const pages = query.currentData?.pages;
  const isIdle = !isFetching && !isError;
  // A live table reads nothing from the final team rounds that the server is still loading.
  const hasPendingTeams = !scope.isLive && pages?.some((page) => page.pendingTeamIds.length > 0);
  useEffect(() => {
    if (!hasPendingTeams || !isIdle) return undefined;
    const timeout = setTimeout(() => void refetch(ALL_PAGES), PENDING_REFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [hasPendingTeams, isIdle, query.requestId, refetch]);

  function retryFailedRequest(): void {
    if (isError && isSignedIn) void refetch(ALL_PAGES);
  }
  useActionListener(liveDataReceived, retryFailedRequest);
  useActionListener(leaguesImported, retryFailedRequest);

  const nextPage: NextPage = {
    isIdle,
    error: isError ? toApiError(query.error) : null,
    load: () => void fetchNextPage(),
  };
  return { ...dataState, pages, nextPage: hasNextPage ? nextPage : null, refetch };
}
