import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { RootState } from '../store';

export const notificationsStateSchema = z.object({
  /** Null while the server holds no registration of this phone. */
  installationId: z.uuid().nullable(),
  /** Whether goals can reach the closed app; null while unknown. */
  isPushEnabled: z.boolean().nullable(),
});

const initialState: z.infer<typeof notificationsStateSchema> = {
  installationId: null,
  isPushEnabled: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    installationIdCreated(state, action: PayloadAction<string>) {
      state.installationId = action.payload;
    },
    deviceUnregistered(state) {
      state.installationId = null;
    },
    pushAvailabilityChanged(state, action: PayloadAction<boolean>) {
      state.isPushEnabled = action.payload;
    },
  },
});

export const { deviceUnregistered, installationIdCreated, pushAvailabilityChanged } =
  notificationsSlice.actions;

export const selectInstallationId = (state: RootState): string | null =>
  state.notifications.installationId;

export const selectIsPushEnabled = (state: RootState): boolean | null =>
  state.notifications.isPushEnabled;
