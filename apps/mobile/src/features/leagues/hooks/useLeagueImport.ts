import { useCallback, useEffect, useState } from 'react';
import { toApiError, type ApiError } from '@/shared/api/apiError';
import {
  importLeagues,
  selectIsOnline,
  selectIsSignedIn,
  selectMarket,
  useAppDispatch,
  useAppSelector,
} from '@/state';

interface LeagueImport {
  /** Of the last import. */
  error: ApiError | null;
  runImport: () => Promise<void>;
}

/** Imports the leagues on mount, and again when the connection or the last final round changes. */
export function useLeagueImport(): LeagueImport {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnline = useAppSelector(selectIsOnline);
  const lastFinalRound = useAppSelector((state) => selectMarket(state)?.lastFinalRound);
  const [error, setError] = useState<ApiError | null>(null);

  const runImport = useCallback(async () => {
    if (!isSignedIn) return;
    await dispatch(importLeagues())
      .then(() => null, toApiError)
      .then(setError);
  }, [dispatch, isSignedIn]);

  useEffect(() => void runImport(), [runImport, isOnline, lastFinalRound]);
  return { error: isSignedIn ? error : null, runImport };
}
