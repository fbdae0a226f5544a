import { searchTextSchema, type Team } from '@parciometro/domain';
import { skipToken } from '@reduxjs/toolkit/query';

import type { ApiError } from '@/shared/api/apiError';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { selectIsOnline, useAppSelector, useQueryState } from '@/state';

import { useSearchTeamsQuery } from '../api/teamSearchApi';

const DEBOUNCE_DELAY_MS = 300;
const NO_TEAMS: Team[] = [];

export interface TeamSearch {
  status: 'tooShort' | 'tooLong' | 'loading' | 'error' | 'success';
  teams: Team[];
  error: ApiError | null;
  isOffline: boolean;
  retry: () => void;
}

export function useTeamSearch(query: string): TeamSearch {
  const isOffline = !useAppSelector(selectIsOnline);
  const parsedQuery = searchTextSchema.safeParse(query.replace(/\s+/g, ' '));
  const searchText = useDebouncedValue(parsedQuery.data, DEBOUNCE_DELAY_MS);
  const request = useSearchTeamsQuery(searchText ?? skipToken);
  const { error } = useQueryState(request);
  const search = {
    teams: NO_TEAMS,
    error: null,
    isOffline,
    retry: (): void => void request.refetch(),
  };

  if (parsedQuery.error) {
    const isTooLong = parsedQuery.error.issues.some(({ code }) => code === 'too_big');
    return { ...search, status: isTooLong ? 'tooLong' : 'tooShort' };
  }
  // While the user keeps typing, the previous results stay in place of a skeleton.
  const isDebouncing = parsedQuery.data !== searchText;
  const teams = request.currentData;
  if (teams && (teams.length > 0 || !isDebouncing)) {
    return { ...search, status: 'success', teams };
  }
  return error && !isDebouncing
    ? { ...search, status: 'error', error }
    : { ...search, status: 'loading' };
}
