import {
  getScoredRound,
  liveSnapshotSchema,
  marketStatusSchema,
  timestampSchema,
  type LiveSnapshot,
  type MarketStatus,
} from '@parciometro/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { RootState } from '../store';

export const liveStateSchema = z.object({
  market: marketStatusSchema.nullable(),
  snapshot: liveSnapshotSchema.nullable(),
  /** When the server last sent or confirmed `snapshot`. */
  receivedAt: timestampSchema.nullable(),
});
type LiveState = z.infer<typeof liveStateSchema>;

/** `market` is null when it was not fetched, and `snapshot` when it has not changed. */
export type LiveData = Pick<LiveState, 'market' | 'snapshot'>;

const initialState: LiveState = { market: null, snapshot: null, receivedAt: null };

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    /** A late response never replaces a newer snapshot. */
    liveDataReceived(state, action: PayloadAction<LiveData & { receivedAt: string }>) {
      const { market, snapshot, receivedAt } = action.payload;
      if (market) state.market = market;
      if (snapshot && snapshot.snapshotVersion >= (state.snapshot?.snapshotVersion ?? 0)) {
        state.snapshot = snapshot;
      }
      state.receivedAt = receivedAt;
    },
    streamUpdateReceived(
      state,
      action: PayloadAction<{ snapshot: LiveSnapshot; receivedAt: string }>,
    ) {
      state.snapshot = action.payload.snapshot;
      state.receivedAt = action.payload.receivedAt;
    },
  },
});

export const { liveDataReceived, streamUpdateReceived } = liveSlice.actions;

export const selectMarket = (state: RootState): MarketStatus | null => state.live.cache.market;
export const selectSnapshot = (state: RootState): LiveSnapshot | null => state.live.cache.snapshot;

export function selectScoredRound(state: RootState): number | null {
  const market = selectMarket(state);
  return market && getScoredRound(market);
}
