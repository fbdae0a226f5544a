import { leagueSchema, type League } from '@parciometro/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { signedOut } from '../session/sessionActions';
import type { RootState } from '../store';

export const leaguesStateSchema = z.object({
  leagues: z.array(leagueSchema),
  /** Tells an account without leagues from one whose import has not succeeded yet. */
  hasImported: z.boolean(),
});

const initialState: z.infer<typeof leaguesStateSchema> = { leagues: [], hasImported: false };

export const leaguesSlice = createSlice({
  name: 'leagues',
  initialState,
  reducers: {
    leaguesImported: (_, action: PayloadAction<League[]>) => ({
      leagues: action.payload,
      hasImported: true,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { leaguesImported } = leaguesSlice.actions;

export const selectLeagues = (state: RootState): League[] => state.leagues.leagues;
export const selectHasImportedLeagues = (state: RootState): boolean => state.leagues.hasImported;
