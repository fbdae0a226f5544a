import { randomBytes } from 'node:crypto';
import type { LoginRequest, WebLoginPage, WebLoginRequest } from '@parciometro/contract';
import type { Session } from '@parciometro/domain';
import type { AccountClient } from '../../game/account/accountClient';
import type { GameCredentials } from '../../game/account/credentials';
import type { SignInClient } from '../../game/account/signInClient';
import { ApiError, hasErrorCode } from '../../shared/apiError';
import type { Config } from '../../shared/config';
import type { Database } from '../../shared/database';
import { createRateLimiter } from '../../shared/rateLimiter';
import { encryptCredentials } from './credentialsCipher';
import { deleteAccount, deleteOrphanedAccounts, deleteSession, insertSession } from './repository';
import type { AccountSession } from './sessionMiddleware';

const SESSION_TOKEN_BYTES = 32;
const SESSION_DURATION_MS = 180 * 24 * 60 * 60_000;
const LOGIN_ATTEMPTS_PER_EMAIL = 10;
const LOGIN_WINDOW_SECONDS = 15 * 60;

export interface AuthService {
  webLoginPage: WebLoginPage;
  signInWithPassword: (login: LoginRequest, clientAddress: string) => Promise<Session>;
  signInWithTokens: (tokens: WebLoginRequest, clientAddress: string) => Promise<Session>;
  signOut: (session: AccountSession) => Promise<void>;
  deleteAccount: (session: AccountSession) => Promise<void>;
}

interface AuthServiceDependencies {
  config: Pick<Config, 'tokenEncryptionKey' | 'loginAttemptsPerAddress'>;
  database: Database;
  signInClient: SignInClient;
  accountClient: AccountClient;
}

/** `unauthorized` is reserved for sessions. A correct password is never `invalid_credentials`. */
function convertSignInError(error: unknown, credentials: GameCredentials): unknown {
  if (!hasErrorCode(error, 'unauthorized')) return error;
  return credentials.type === 'password'
    ? new ApiError('captcha_required', 'The game refused the password flow; use /auth/web-login')
    : new ApiError('invalid_credentials', 'The game refused accessToken');
}

export function createAuthService(dependencies: AuthServiceDependencies): AuthService {
  const { config, database, signInClient, accountClient } = dependencies;
  const emailLimiter = createRateLimiter(database, {
    name: 'sign-in attempts per e-mail',
    limit: LOGIN_ATTEMPTS_PER_EMAIL,
    windowSeconds: LOGIN_WINDOW_SECONDS,
  });
  const addressLimiter = createRateLimiter(database, {
    name: 'sign-in attempts per address',
    limit: config.loginAttemptsPerAddress,
    windowSeconds: LOGIN_WINDOW_SECONDS,
  });

  async function startSession(
    credentials: GameCredentials,
    clientAddress: string,
  ): Promise<Session> {
    const team = await accountClient
      .fetchOwnTeam({ credentials, priority: 'interactive', clientAddress })
      .catch((error: unknown) => {
        throw convertSignInError(error, credentials);
      });
    const session: Session = {
      token: randomBytes(SESSION_TOKEN_BYTES).toString('base64url'),
      gameTeamId: team.teamId,
      nickname: team.ownerNickname,
      expiresAt: new Date(Date.now() + SESSION_DURATION_MS).toISOString(),
      team,
    };
    const account = encryptCredentials(config.tokenEncryptionKey, team.teamId, credentials);
    await insertSession(database, account, session);
    return session;
  }

  return {
    webLoginPage: signInClient.webLoginPage,
    async signInWithPassword(login, clientAddress) {
      await addressLimiter.consume(clientAddress);
      await emailLimiter.consume(login.email);
      const credentials = await signInClient.signInWithPassword(login, clientAddress);
      return startSession(credentials, clientAddress);
    },
    async signInWithTokens(tokens, clientAddress) {
      await addressLimiter.consume(clientAddress);
      return startSession({ type: 'oidc', ...tokens }, clientAddress);
    },
    async signOut({ token, gameTeamId }) {
      await deleteSession(database, token);
      await deleteOrphanedAccounts(database, gameTeamId);
    },
    deleteAccount: ({ gameTeamId }) => deleteAccount(database, gameTeamId),
  };
}
