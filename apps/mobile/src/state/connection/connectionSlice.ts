import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/shared/api/apiError';
import { liveDataReceived, streamUpdateReceived } from '../live/liveSlice';
import type { RootState } from '../store';

export interface ConnectionState {
  isOnline: boolean;
  isInForeground: boolean;
  isStreamConnected: boolean;
  /**
   * When the last refresh ended, in success or failure. Null until the first one after the app
   * comes online or to the foreground.
   */
  lastAttemptAtMs: number | null;
  error: ApiError | null;
}

const initialState: ConnectionState = {
  isOnline: true,
  isInForeground: true,
  isStreamConnected: false,
  lastAttemptAtMs: null,
  error: null,
};

function storeFailure(
  state: ConnectionState,
  action: PayloadAction<{ error: ApiError; atMs: number }>,
): void {
  state.error = action.payload.error;
  state.lastAttemptAtMs = action.payload.atMs;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    onlineChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
      if (!isOnline) state.lastAttemptAtMs = null;
    },
    foregroundChanged(state, { payload: isInForeground }: PayloadAction<boolean>) {
      state.isInForeground = isInForeground;
      if (!isInForeground) state.lastAttemptAtMs = null;
    },
    streamConnected(state) {
      state.isStreamConnected = true;
    },
    streamDisconnected(state) {
      state.isStreamConnected = false;
    },
    refreshFailed: storeFailure,
    maintenanceReported: storeFailure,
  },
  extraReducers: (builder) => {
    builder.addCase(liveDataReceived, (state, action) => {
      state.lastAttemptAtMs = Date.parse(action.payload.receivedAt);
      state.error = null;
    });
    builder.addCase(streamUpdateReceived, (state) => {
      if (state.error?.code !== 'maintenance') state.error = null;
    });
  },
});

export const {
  foregroundChanged,
  maintenanceReported,
  onlineChanged,
  refreshFailed,
  streamConnected,
  streamDisconnected,
} = connectionSlice.actions;

export const selectIsOnline = (state: RootState): boolean => state.connection.isOnline;
export const selectIsInForeground = (state: RootState): boolean => state.connection.isInForeground;
export const selectIsStreamConnected = (state: RootState): boolean =>
  state.connection.isStreamConnected;
export const selectLastAttemptAtMs = (state: RootState): number | null =>
  state.connection.lastAttemptAtMs;
export const selectRefreshError = (state: RootState): ApiError | null => state.connection.error;
