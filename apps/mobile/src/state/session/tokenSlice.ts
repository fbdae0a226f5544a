import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { selectAccount } from './accountSlice';
import { sessionExpired, signedIn, signedOut } from './sessionActions';

export interface TokenState {
  value: string | null;
}

const initialState: TokenState = { value: null };

/** The in-memory copy of the session token. It is persisted only in the keychain. */
export const tokenSlice = createSlice({
  name: 'token',
  initialState,
  reducers: {
    tokenRestored(state, action: PayloadAction<string | null>) {
      state.value = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state, action) => {
      state.value = action.payload.token;
    });
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState);
  },
});

export const { tokenRestored } = tokenSlice.actions;

export const selectIsSignedIn = (state: RootState): boolean => state.token.value !== null;

export const selectIsSessionExpired = (state: RootState): boolean =>
  selectAccount(state) !== null && !selectIsSignedIn(state);
