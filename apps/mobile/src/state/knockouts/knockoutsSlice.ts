import { knockoutLeagueSchema, type KnockoutLeague } from '@parciometro/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { RootState } from '../store';
import { upsertById } from '../upsertById';

export const knockoutsStateSchema = z.object({ knockouts: z.array(knockoutLeagueSchema) });

const initialState: z.infer<typeof knockoutsStateSchema> = { knockouts: [] };

export const knockoutsSlice = createSlice({
  name: 'knockouts',
  initialState,
  reducers: {
    knockoutSaved(state, action: PayloadAction<KnockoutLeague>) {
      upsertById(state.knockouts, action.payload);
    },
    knockoutDeleted(state, action: PayloadAction<string>) {
      state.knockouts = state.knockouts.filter(({ id }) => id !== action.payload);
    },
  },
});

export const { knockoutDeleted, knockoutSaved } = knockoutsSlice.actions;

export const selectKnockouts = (state: RootState): KnockoutLeague[] => state.knockouts.knockouts;

export function selectKnockout(
  state: RootState,
  knockoutId: string | undefined,
): KnockoutLeague | undefined {
  return selectKnockouts(state).find(({ id }) => id === knockoutId);
}
