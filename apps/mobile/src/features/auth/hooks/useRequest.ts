import { useRef, useState } from 'react';
import { toApiError, type ApiError } from '@/shared/api/apiError';
import { useAppDispatch, type AppThunk } from '@/state';

interface RequestCallbacks<Result> {
  onSuccess: (result: Result) => void;
  onError?: (error: ApiError) => void;
}

export interface RequestState<Result> {
  /** Ignored while the previous request is pending. */
  send: (request: AppThunk<Promise<Result>>) => void;
  clearError: () => void;
  isPending: boolean;
  error: ApiError | null;
}

export function useRequest<Result>({
  onSuccess,
  onError,
}: RequestCallbacks<Result>): RequestState<Result> {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  // A second event can arrive before `isPending` has rendered.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handleFailure(caughtError: unknown): void {
    const apiError = toApiError(caughtError);
    setError(apiError);
    onError?.(apiError);
  }

  function send(request: AppThunk<Promise<Result>>): void {
    if (isPendingRef.current) return;
    updatePending(true);
    setError(null);
    void dispatch(request)
      .then(onSuccess, handleFailure)
      .finally(() => updatePending(false));
  }

  return { send, clearError: () => setError(null), isPending, error };
}
