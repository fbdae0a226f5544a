import { createSelector } from '@reduxjs/toolkit';
import type { ApiError } from '@/shared/api/apiError';
import type { Staleness } from '@/shared/api/staleness';
import type { RootState } from '../store';
import { selectIsOnline, selectRefreshError } from './connectionSlice';

export function getStalenessCause(
  isOnline: boolean,
  error: ApiError | null,
): Staleness['cause'] | null {
  if (!isOnline) return 'offline';
  if (error === null) return null;
  if (error.code === 'maintenance') return 'maintenance';
  return error.code === 'game_unavailable' ? 'gameUnreachable' : 'unreachable';
}

function selectStalenessCause(state: RootState): Staleness['cause'] | null {
  const { market, snapshot } = state.live.cache;
  if (market === null) return null;
  const connectionCause = getStalenessCause(selectIsOnline(state), selectRefreshError(state));
  if (connectionCause !== null) return connectionCause;
  if (market.status === 'maintenance') return 'maintenance';
  return snapshot?.staleSince ? 'gameUnreachable' : null;
}

/** The last time at which the stored scores were known to be current. */
export function selectLastUpdatedAt(state: RootState): string | null {
  const { snapshot, receivedAt } = state.live.cache;
  return snapshot?.staleSince ?? receivedAt;
}

/** Null while the market status and the scores are current, and while none are cached. */
export const selectStaleness = createSelector(
  [selectStalenessCause, selectLastUpdatedAt],
  (cause, lastUpdatedAt): Staleness | null => cause && { cause, lastUpdatedAt },
);

/** Whether a match that counts is in play, and the stored scores are current. */
export function selectIsLive(state: RootState): boolean {
  const { market, snapshot } = state.live.cache;
  if (market?.status !== 'closed' || selectStalenessCause(state) !== null) return false;
  return snapshot?.matches.some(({ isValid, status }) => isValid && status === 'inPlay') ?? false;
}
