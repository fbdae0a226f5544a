import { TEST_LOGINS } from '../../../dev/testLogins';
import type { TestServer } from '../../support/server';

type Server = Pick<TestServer, 'request'>;

export function postLogin(server: Server, login: { email: string; password: string }) {
  return server.request('/auth/login', { method: 'POST', json: login });
}

export function postWebLogin(
  server: Server,
  tokens: { access_token: string; refresh_token: string },
) {
  const json = { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
  return server.request('/auth/web-login', { method: 'POST', json });
}

/** Resolves to the session token. */
export async function signInWithPassword(server: Server): Promise<string> {
  return (await postLogin(server, TEST_LOGINS.password)).body.token;
}

/** Resolves to the session token. */
export async function signInWithTokens(server: TestServer, teamId = 1): Promise<string> {
  return (await postWebLogin(server, server.simulator.issueTokens(teamId))).body.token;
}
