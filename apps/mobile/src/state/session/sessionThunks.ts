import type { Session } from '@parciometro/domain';
import { api } from '../api/api';
import { followTeams } from '../followedTeams';
import { importLeagues } from '../leagues';
import type { AppThunk } from '../store';
import { selectAccount } from './accountSlice';
import { signedIn, signedOut } from './sessionActions';
import { tokenRestored } from './tokenSlice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    // The iOS keychain outlives an uninstall, so a token without an account is ignored.
    const account = selectAccount(getState());
    if (account === null) return;
    // An unreadable keychain is treated as an expired session.
    dispatch(tokenRestored(await tokenStore.readToken(account.gameTeamId).catch(() => null)));
  };
}

function removeAccountData(): AppThunk {
  return (dispatch) => {
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
  };
}

/** Stores the session, follows the user's team and imports their leagues. */
export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    if (selectAccount(getState())?.gameTeamId !== session.gameTeamId) dispatch(removeAccountData());
    await tokenStore.writeToken(session.gameTeamId, session.token);
    dispatch(signedIn(session));
    dispatch(followTeams([session.team], 'login'));
    // A failed import does not fail the sign-in: the Leagues tab imports again.
    await Promise.allSettled([dispatch(importLeagues())]);
  };
}

/** Signs out on this phone. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { tokenStore }) => {
    dispatch(removeAccountData());
    await tokenStore.deleteToken();
  };
}
