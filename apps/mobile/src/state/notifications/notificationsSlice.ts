import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { RootState } from '../store';

export const notificationsStateSchema = z.object({ installationId: z.uuid().nullable() });

const initialState: z.infer<typeof notificationsStateSchema> = { installationId: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    installationIdCreated(state, action: PayloadAction<string>) {
      state.installationId = action.payload;
    },
  },
});

export const { installationIdCreated } = notificationsSlice.actions;

export const selectInstallationId = (state: RootState): string | null =>
  state.notifications.installationId;
