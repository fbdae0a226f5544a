import { Hono } from 'hono';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { serveApp } from '../../../dev/listen';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { startTestServer, type TestServer } from '../../support/server';
import { postLogin, postWebLogin, signInWithPassword, signInWithTokens } from './signIn';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({
    simulator: { teamCount: 30 },
    environment: { LOGIN_ATTEMPTS_PER_ADDRESS: '15' },
  });
});
afterEach(async () => {
  server.simulator.clearFaults();
  await server.database.query('DELETE FROM accounts; DELETE FROM rate_limits');
});
afterAll(() => server.stop());

async function getSessionStatus(token?: string) {
  return (await server.request('/lineup', { token })).status;
}

async function listAccountIds() {
  const { rows } = await server.database.query('SELECT game_team_id FROM accounts ORDER BY 1');
  return rows.map((row) => row.game_team_id);
}

describe('POST /auth/login', () => {
  test('returns a session for an e-mail typed with spaces and capitals', async () => {
    const login = { ...TEST_LOGINS.password, email: '  Rafa@Example.COM ' };

    const { body } = await postLogin(server, login);

    expect(body).toMatchObject({
      gameTeamId: 1,
      nickname: 'Rafa Moreira',
      team: { name: 'Tigres da Vila' },
    });
    expect(await getSessionStatus(body.token)).toBe(200);
  });

  test('responds invalid_credentials to a wrong password', async () => {
    const response = await postLogin(server, { ...TEST_LOGINS.password, password: 'wrong' });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  test('responds captcha_required to a 406 of the game', async () => {
    const response = await postLogin(server, TEST_LOGINS.captcha);

    expect(response).toMatchObject({ status: 403, body: { code: 'captcha_required' } });
  });

  test.each([
    ['game_unavailable', '/api/authentication', { status: 500 }],
    ['game_unavailable', '/api/authentication', { body: '<html>Overloaded</html>' }],
    ['captcha_required', '/auth/time', { status: 401 }],
    ['account_without_team', '/auth/time', { body: '{"time":null}' }],
    ['account_without_team', '/auth/time', { status: 404, body: '{"mensagem":"Sem time."}' }],
    ['game_unavailable', '/auth/time', { status: 404, body: '404 page not found' }],
  ])('responds %s when %s gives %j', async (code, path, fault) => {
    server.simulator.injectFault(path, fault);

    const { body } = await postLogin(server, TEST_LOGINS.password);

    expect(body.code).toBe(code);
    expect(await listAccountIds()).toEqual([]);
  });

  test('refuses the 11th attempt for one e-mail, in any spelling and on any replica', async () => {
    const replica = await server.startReplica();
    const login = { email: 'limited@example.com', password: 'wrong' };
    const responses = await Promise.all(Array.from({ length: 10 }, () => postLogin(server, login)));

    const response = await postLogin(replica, { ...login, email: ' LIMITED@example.com' });
    await replica.stop();

    expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(401));
    expect(response.status).toBe(429);
    expect(response.body.message).toContain('10 sign-in attempts per e-mail');
  });

  test('limits the attempts of one address across e-mails', async () => {
    const replica = await server.startReplica();
    const emails = Array.from({ length: 16 }, (_, index) => `user${index}@example.com`);

    const responses = await Promise.all(
      emails.map((email) => postLogin(replica, { email, password: 'wrong' })),
    );
    await replica.stop();

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

describe('/auth/web-login', () => {
  test('gives the sign-in page and its storage key', async () => {
    expect((await server.request('/auth/web-login')).body).toEqual({
      url: server.environment.GAME_WEB_LOGIN_URL,
      storageKey: 'globoid-tokens-cartola-web@apps.globoid',
    });
  });

  test('returns a session for tokens that the game accepts', async () => {
    const { body } = await postWebLogin(server, server.simulator.issueTokens(3));

    expect(body.gameTeamId).toBe(3);
    expect(await getSessionStatus(body.token)).toBe(200);
  });

  test('responds invalid_credentials to tokens that the game refuses', async () => {
    const { body } = await postWebLogin(server, { access_token: 'a', refresh_token: 'r' });

    expect(body.code).toBe('invalid_credentials');
  });
});

describe('sessions', () => {
  test.each([
    ['GET', '/leagues'],
    ['GET', '/leagues/liga-da-firma/standings'],
    ['GET', '/lineup'],
    ['PUT', '/lineup'],
    ['POST', '/auth/logout'],
    ['DELETE', '/account'],
  ])('%s %s responds 401 to a missing or unknown token', async (method, path) => {
    const expected = { status: 401, body: { code: 'unauthorized' } };

    expect(await server.request(path, { method })).toMatchObject(expected);
    expect(await server.request(path, { method, token: 'unknown' })).toMatchObject(expected);
  });

  test('sign-out ends only its own session', async () => {
    const token = await signInWithPassword(server);
    const otherToken = await signInWithPassword(server);

    const { status } = await server.request('/auth/logout', { method: 'POST', token });

    expect(status).toBe(204);
    expect(await getSessionStatus(token)).toBe(401);
    expect(await getSessionStatus(otherToken)).toBe(200);
  });

  test('the last sign-out deletes the credentials', async () => {
    const token = await signInWithPassword(server);

    await server.request('/auth/logout', { method: 'POST', token });

    expect(await listAccountIds()).toEqual([]);
  });

  test('DELETE /account ends every session of that account only', async () => {
    const token = await signInWithTokens(server, 1);
    const otherToken = await signInWithTokens(server, 1);
    await signInWithTokens(server, 2);

    const { status } = await server.request('/account', { method: 'DELETE', token });

    expect(status).toBe(204);
    expect(await getSessionStatus(otherToken)).toBe(401);
    expect(await listAccountIds()).toEqual([2]);
  });

  test('refuses an expired session', async () => {
    const token = await signInWithPassword(server);

    await server.database.query('UPDATE sessions SET expires_at = now()');

    expect(await getSessionStatus(token)).toBe(401);
  });

  test('prunes an account whose sessions have all expired', async () => {
    await signInWithTokens(server, 1);
    await signInWithTokens(server, 2);
    await server.database.query('UPDATE sessions SET expires_at = now() WHERE game_team_id = 1');

    await server.restart();

    await expect.poll(listAccountIds).toEqual([2]);
  });
});

describe('secrets', () => {
  test('does not send the password to the target of a redirect', async () => {
    const redirector = await serveApp(
      new Hono().post('/', (context) => context.redirect(server.environment.GAME_LOGIN_URL, 307)),
    );
    onTestFinished(redirector.stop);
    const replica = await server.startReplica({ GAME_LOGIN_URL: redirector.url });
    server.simulator.clearRequests();

    const { status } = await postLogin(replica, TEST_LOGINS.password);

    expect(status).toBe(502);
    expect(server.simulator.countRequests('/api/authentication')).toBe(0);
  });

  test('stores no token in clear', async () => {
    const tokens = server.simulator.issueTokens(1);
    const { body: session } = await postWebLogin(server, tokens);

    const { rows } = await server.database.query('SELECT * FROM accounts NATURAL JOIN sessions');

    const storedText = Object.values(rows[0]).join();
    const secrets = [session.token, tokens.access_token, tokens.refresh_token];
    expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
  });

  test('logs no e-mail, password or token, also when game requests fail', async () => {
    const replica = await server.spawnReplica();
    const tokens = server.simulator.issueTokens(1);
    const { email, password } = TEST_LOGINS.password;
    await postLogin(replica, { email, password });
    await replica.request('/auth/login', { method: 'POST', body: `{"password":"${password}` });
    const { token } = (await postWebLogin(replica, tokens)).body;
    server.simulator.injectFault('/auth/liga/', { status: 500, body: tokens.access_token });

    await replica.request('/leagues', { token });
    await replica.kill('SIGTERM');

    const secrets = [email, password, token, tokens.access_token, tokens.refresh_token];
    expect(replica.getOutput()).toContain('league imported without its members');
    expect(secrets.filter((secret) => replica.getOutput().includes(secret))).toEqual([]);
  });
});
