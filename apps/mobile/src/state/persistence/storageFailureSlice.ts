import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../store';

export type StorageFailure = 'readFailed' | 'parseFailed' | 'writeFailed';

const initialState: { failure: StorageFailure | null } = { failure: null };

export const storageFailureSlice = createSlice({
  name: 'storageFailure',
  initialState,
  reducers: {
    storageFailed(state, action: PayloadAction<StorageFailure>) {
      state.failure = action.payload;
    },
  },
});

export const { storageFailed } = storageFailureSlice.actions;

export const selectStorageFailure = (state: RootState): StorageFailure | null =>
  state.storageFailure.failure;
