import { localeSchema } from '@parciometro/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { RootState } from '../store';

export const settingsStateSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...localeSchema.options]),
  ranksWithBench: z.boolean(),
  marketAlert: z.boolean(),
  marketLeadMin: z.literal([60, 30, 10]),
  goalAlerts: z.boolean(),
  pushToken: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsStateSchema>;

const initialState: Settings = {
  theme: 'system',
  language: 'system',
  ranksWithBench: false,
  marketAlert: false,
  marketLeadMin: 30,
  goalAlerts: false,
  pushToken: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;
