import {
  loginRequestSchema,
  webLoginPageSchema,
  webLoginRequestSchema,
} from '@parciometro/contract';
import { sessionSchema, type Session } from '@parciometro/domain';
import { FakeApiError, type FakeServer } from '../createFakeServer';

export const VALID_LOGIN = { email: 'rafa@example.com', password: 'valid-password' };
export const VALID_GAME_TOKENS = { access_token: 'game-access', refresh_token: 'game-refresh' };
export const WEB_LOGIN_PAGE = { url: 'https://game.test/#!/login', storageKey: 'game-tokens' };

/** Both sign-in routes respond with `session`. */
export function serveAuth(server: FakeServer, session: Session): void {
  server.route('POST /auth/login', sessionSchema, async ({ req }) => {
    const { email, password } = loginRequestSchema.parse(await req.json());
    if (email === VALID_LOGIN.email && password === VALID_LOGIN.password) return session;
    throw new FakeApiError('invalid_credentials');
  });
  server.route('GET /auth/web-login', webLoginPageSchema, () => WEB_LOGIN_PAGE);
  server.route('POST /auth/web-login', sessionSchema, async ({ req }) => {
    const { accessToken } = webLoginRequestSchema.parse(await req.json());
    if (accessToken === VALID_GAME_TOKENS.access_token) return session;
    throw new FakeApiError('invalid_credentials');
  });
  server.route('POST /auth/logout', null, () => null);
  server.route('DELETE /account', null, () => null);
}
