import { delay, retry } from 'es-toolkit';
import { REFRESH_TIMEOUT_MS, type SignInClient } from '../../game/account/signInClient';
import { ApiError, hasErrorCode } from '../../shared/apiError';
import type { Database } from '../../shared/database';
import { decryptCredentials, encryptCredentials } from './credentialsCipher';
import {
  acquireRefreshLease,
  deleteAccountIfUnchanged,
  findAccount,
  releaseRefreshLease,
  type StoredAccount,
} from './repository';

/** Outlasts a refresh and its wait in the request queue, so it expires only after a crash. */
const LEASE_DURATION_MS = 2 * REFRESH_TIMEOUT_MS;
const LEASE_POLL_INTERVAL_MS = 100;
/** A rotated refresh token that is not stored is lost, and the sign-in with it. */
const STORE_RETRY_OPTIONS = { retries: 3, delay: 500 };

/** Resolves to the account with credentials newer than those of `staleAccount`. */
export type RefreshAccount = (staleAccount: StoredAccount) => Promise<StoredAccount>;

interface RefresherDependencies {
  database: Database;
  encryptionKey: Buffer;
  signInClient: SignInClient;
}

/**
 * The game rotates refresh tokens, so the second of two concurrent refreshes would end the sign-in.
 * Replicas exclude each other with a lease, since a row lock would hold a pooled connection for as
 * long as the game takes to respond.
 */
export function createAccountRefresher(dependencies: RefresherDependencies): RefreshAccount {
  const { database, encryptionKey, signInClient } = dependencies;
  const pendingRefreshes = new Map<string, Promise<StoredAccount>>();

  async function requestRefresh(account: StoredAccount): Promise<StoredAccount> {
    const credentials = decryptCredentials(encryptionKey, account);
    if (credentials.type === 'password') {
      throw new ApiError('unauthorized', 'The token of the password sign-in has expired');
    }
    const nextCredentials = await signInClient.refreshCredentials(credentials);
    return encryptCredentials(encryptionKey, account.gameTeamId, nextCredentials);
  }

  async function refreshUnderLease(account: StoredAccount): Promise<StoredAccount> {
    let nextAccount = account;
    try {
      nextAccount = await requestRefresh(account);
      return nextAccount;
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) await deleteAccountIfUnchanged(database, account);
      throw error;
    } finally {
      await retry(() => releaseRefreshLease(database, account, nextAccount), STORE_RETRY_OPTIONS);
    }
  }

  async function refreshExclusively(staleAccount: StoredAccount): Promise<StoredAccount> {
    const deadlineMs = Date.now() + REFRESH_TIMEOUT_MS;
    while (!(await acquireRefreshLease(database, staleAccount, LEASE_DURATION_MS))) {
      const account = await findAccount(database, staleAccount.gameTeamId);
      if (!account) throw new ApiError('unauthorized', 'The account has been deleted');
      if (!account.encryptedCredentials.equals(staleAccount.encryptedCredentials)) return account;
      if (Date.now() > deadlineMs) {
        throw new ApiError('game_unavailable', `No token refresh within ${REFRESH_TIMEOUT_MS} ms`);
      }
      await delay(LEASE_POLL_INTERVAL_MS);
    }
    return refreshUnderLease(staleAccount);
  }

  return (staleAccount) => {
    const key = staleAccount.encryptedCredentials.toString('base64');
    const refresh =
      pendingRefreshes.get(key) ??
      refreshExclusively(staleAccount).finally(() => pendingRefreshes.delete(key));
    pendingRefreshes.set(key, refresh);
    return refresh;
  };
}
