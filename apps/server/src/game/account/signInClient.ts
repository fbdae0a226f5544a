import { webLoginRequestSchema, type LoginRequest, type WebLoginPage } from '@parciometro/contract';
import * as z from 'zod';
import { ApiError } from '../../shared/apiError';
import type { Config } from '../../shared/config';
import { parseGameBody } from '../fields';
import type { GameTransport } from '../transport';
import { NO_REDIRECT, type GameCredentials, type OidcCredentials } from './credentials';

export const REFRESH_TIMEOUT_MS = 8_000;

/** Identifies the game among the services that share the sign-in endpoint. */
const GAME_SERVICE_ID = 4728;
const CAPTCHA_STATUS = 406;

const tokenField = webLoginRequestSchema.shape.accessToken;

const signInResponseSchema = z.object({ glbId: tokenField });

const refreshResponseSchema = z.object({
  access_token: tokenField,
  refresh_token: tokenField.nullish(),
});

export interface SignInClient {
  webLoginPage: WebLoginPage;
  signInWithPassword: (login: LoginRequest, clientAddress: string) => Promise<GameCredentials>;
  /** Throws `unauthorized` if the game refuses the refresh token. */
  refreshCredentials: (credentials: OidcCredentials) => Promise<OidcCredentials>;
}

interface SignInClientDependencies {
  config: Pick<Config, 'gameLoginUrl' | 'gameWebLoginUrl' | 'gameTokenUrl' | 'gameClientId'>;
  transport: Pick<GameTransport, 'send'>;
}

export function createSignInClient({ config, transport }: SignInClientDependencies): SignInClient {
  async function signInWithPassword(
    { email, password }: LoginRequest,
    clientAddress: string,
  ): Promise<GameCredentials> {
    const { status, body } = await transport.send({
      ...NO_REDIRECT,
      url: config.gameLoginUrl,
      method: 'POST',
      json: { payload: { email, password, serviceId: GAME_SERVICE_ID }, captcha: '' },
      priority: 'interactive',
      clientAddress,
    });
    if (status === 401) throw new ApiError('invalid_credentials', 'Wrong email or password');
    if (status === CAPTCHA_STATUS) {
      throw new ApiError('captcha_required', 'The game requires a captcha; use /auth/web-login');
    }
    const { glbId } = parseGameBody(signInResponseSchema, body, 'sign-in response');
    return { type: 'password', accessToken: glbId };
  }

  async function refreshCredentials({ refreshToken }: OidcCredentials): Promise<OidcCredentials> {
    const { status, body } = await transport.send({
      ...NO_REDIRECT,
      url: config.gameTokenUrl,
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'refresh_token',
        client_id: config.gameClientId,
        refresh_token: refreshToken,
      }),
      // A lineup save may be waiting for it.
      priority: 'urgent',
      timeoutMs: REFRESH_TIMEOUT_MS,
    });
    if (status >= 400) {
      throw new ApiError('unauthorized', `The game refused the token refresh with HTTP ${status}`);
    }
    const tokens = parseGameBody(refreshResponseSchema, body, 'token refresh response');
    return {
      type: 'oidc',
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token ?? refreshToken,
    };
  }

  const webLoginPage = {
    url: config.gameWebLoginUrl,
    storageKey: `globoid-tokens-${config.gameClientId}`,
  };
  return { webLoginPage, signInWithPassword, refreshCredentials };
}
