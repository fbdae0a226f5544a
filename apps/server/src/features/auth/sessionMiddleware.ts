import type { MiddlewareHandler } from 'hono';
import type { AccountCaller } from '../../game/account/accountClient';
import type { Priority } from '../../game/requestQueue';
import { ApiError, hasErrorCode } from '../../shared/apiError';
import type { Database } from '../../shared/database';
import type { AppEnvironment } from '../../shared/http/router';
import type { RefreshAccount } from './accountRefresher';
import { decryptCredentials } from './credentialsCipher';
import { deleteAccountIfUnchanged, findAccountByToken, type StoredAccount } from './repository';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/**
 * Runs `request` with the account's credentials. After a 401, with which the game has not acted on
 * the request, it refreshes them and runs `request` once more.
 */
type CallGame = <Result>(
  request: (caller: AccountCaller) => Promise<Result>,
  priority: Priority,
) => Promise<Result>;

export interface AccountSession {
  token: string;
  gameTeamId: number;
  clientAddress: string;
  callGame: CallGame;
}

/** Sets `session`, or throws `unauthorized`. */
export type SessionMiddleware = MiddlewareHandler<
  AppEnvironment & { Variables: { session: AccountSession } }
>;

interface SessionDependencies {
  database: Database;
  encryptionKey: Buffer;
  refreshAccount: RefreshAccount;
}

function createCallGame(
  { database, encryptionKey, refreshAccount }: SessionDependencies,
  initialAccount: StoredAccount,
  clientAddress: string,
): CallGame {
  let currentAccount = initialAccount;
  return async (request, priority) => {
    const sendAs = (account: StoredAccount): ReturnType<typeof request> =>
      request({ credentials: decryptCredentials(encryptionKey, account), priority, clientAddress });

    const firstAccount = currentAccount;
    try {
      return await sendAs(firstAccount);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }

    const nextAccount = await refreshAccount(firstAccount);
    currentAccount = nextAccount;
    try {
      return await sendAs(nextAccount);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized'))
        await deleteAccountIfUnchanged(database, nextAccount);
      throw error;
    }
  };
}

export function createSessionMiddleware(dependencies: SessionDependencies): SessionMiddleware {
  return async (context, next) => {
    const token = BEARER_PATTERN.exec(context.req.header('Authorization') ?? '')?.[1];
    if (!token) throw new ApiError('unauthorized', 'Authorization: expected a bearer token');
    const account = await findAccountByToken(dependencies.database, token);
    if (!account) throw new ApiError('unauthorized', 'The session is unknown or has expired');

    const { clientAddress } = context.var;
    const callGame = createCallGame(dependencies, account, clientAddress);
    context.set('session', { token, gameTeamId: account.gameTeamId, clientAddress, callGame });
    await next();
  };
}
