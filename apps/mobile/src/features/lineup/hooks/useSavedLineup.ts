import type { LineupResponse } from '@parciometro/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import {
  selectAccount,
  selectIsSignedIn,
  selectMarket,
  useAppSelector,
  useQueryState,
  type DataState,
} from '@/state';
import { lineupApi } from '../api/lineupApi';

const { useQueryState: useCachedLineup, useQuerySubscription: useLineupSubscription } =
  lineupApi.endpoints.getLineup;

export interface RefetchOptions {
  refetchOnMountOrArgChange?: boolean;
}

interface SavedLineupResult extends DataState {
  savedLineup: LineupResponse | null;
  refetch: () => Promise<void>;
}

/** The lineup that the game holds for the current round. It stays readable after the session expires. */
export function useSavedLineup(options: RefetchOptions = {}): SavedLineupResult {
  const teamId = useAppSelector(selectAccount)?.gameTeamId ?? skipToken;
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const round = useAppSelector((state) => selectMarket(state)?.round ?? 0);
  const isMarketOpen = useAppSelector((state) => selectMarket(state)?.status === 'open');
  const subscription = useLineupSubscription(teamId, {
    ...options,
    skip: !isSignedIn,
    // The user may be returning from the game's own app.
    refetchOnFocus: isMarketOpen,
  });
  const query = useCachedLineup(teamId);
  // A lineup cached in an earlier round has that round's budget and prices.
  const currentData =
    query.currentData && query.currentData.round >= round ? query.currentData : undefined;
  return {
    ...useQueryState({ ...query, currentData }),
    savedLineup: currentData ?? null,
    refetch: async () => {
      if (isSignedIn) await subscription.refetch();
    },
  };
}
