import { sessionSchema } from '@parciometro/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { RootState } from '../store';
import { signedIn, signedOut } from './sessionActions';

const accountSchema = sessionSchema.omit({ token: true });
type Account = z.infer<typeof accountSchema>;

export const accountStateSchema = z.object({
  account: accountSchema.nullable(),
  /** Fills the sign-in form after the session has expired. */
  email: z.string().nullable(),
});

const initialState: z.infer<typeof accountStateSchema> = { account: null, email: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    emailStored(state, action: PayloadAction<string>) {
      state.email = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state, { payload: { gameTeamId, nickname, expiresAt, team } }) => {
      state.account = { gameTeamId, nickname, expiresAt, team };
    });
    builder.addCase(signedOut, () => initialState);
  },
});

export const { emailStored } = accountSlice.actions;

/** The account stays after its session has expired. */
export const selectAccount = (state: RootState): Account | null => state.account.account;

export const selectAccountEmail = (state: RootState): string | null => state.account.email;
