import { sessionSchema } from '@parciometro/domain';
import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { RootState } from '../store';
import { signedIn, signedOut } from './sessionActions';

const accountSchema = sessionSchema.omit({ token: true });
export type Account = z.infer<typeof accountSchema>;

export const accountStateSchema = z.object({ account: accountSchema.nullable() });

const initialState: z.infer<typeof accountStateSchema> = { account: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state, { payload: { gameTeamId, nickname, expiresAt, team } }) => {
      state.account = { gameTeamId, nickname, expiresAt, team };
    });
    builder.addCase(signedOut, () => initialState);
  },
});

/** The account stays after its session has expired. */
export const selectAccount = (state: RootState): Account | null => state.account.account;
