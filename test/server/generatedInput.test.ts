import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_LOGINS } from '../../dev/testLogins';
import { startTestServer, type TestServer } from '../support/server';
import { createMutationArbitrary, textArbitrary } from '../support/server/arbitraries';

const DEVICE_PATH = '/devices/7d444840-9dc0-41d1-b245-5ffdce74fad2';

let server: TestServer;
let token: string;

beforeAll(async () => {
  server = await startTestServer({ simulator: { startRound: 3, startState: 'open' } });
  const { body } = await server.request('/auth/login', {
    method: 'POST',
    json: TEST_LOGINS.password,
  });
  token = body.token;
});
afterAll(() => server.stop());

const parameterArbitrary = fc.oneof(
  textArbitrary.map((text) => encodeURIComponent(text.toWellFormed())),
  fc.constantFrom('%', '%ff', '%ed%a0%80', '1,,2', '1&round=1&round=2'),
  fc.oneof(fc.nat(40), fc.maxSafeInteger(), fc.double()).map(String),
);

async function expectNoServerError(...request: Parameters<TestServer['request']>) {
  const { status, body } = await server.request(...request);
  expect(status, JSON.stringify(body)).toBeLessThan(500);
}

test.each([
  ['GET', '/{}'],
  ['GET', '/events?afterId={}'],
  ['GET', '/teams/search?q=abc{}'],
  ['GET', '/teams/{}/round'],
  ['GET', '/teams/1/round?round={}'],
  ['GET', '/teams/{}/history'],
  ['GET', '/teams/{}/corrections'],
  ['GET', '/team-rounds?teamIds={}'],
  ['GET', '/leagues/{}/standings'],
  ['GET', '/leagues/liga-da-firma/standings?filter={}'],
  ['GET', '/leagues/liga-da-firma/standings?filter=round&period={}'],
  ['GET', '/leagues/liga-da-firma/standings?page={}'],
  ['DELETE', '/devices/{}'],
])('%s %s has no server error for a generated parameter', (method, template) =>
  fc.assert(
    fc.asyncProperty(parameterArbitrary, (parameter) =>
      expectNoServerError(template.replace('{}', parameter), { method, token }),
    ),
    { numRuns: 30, examples: [['%00'], ['a%00b']] },
  ),
);

test.each([
  ['POST', '/auth/login', { email: 'rafa@example.com', password: 'senha' }],
  ['POST', '/auth/web-login', { accessToken: 'access', refreshToken: 'refresh' }],
  [
    'PUT',
    '/lineup',
    { formation: '4-3-3', lineup: [1], captainId: 1, reserves: [2], luxuryReserveId: 2 },
  ],
  ['PUT', DEVICE_PATH, { pushToken: 'token', platform: 'ios', locale: 'en', teamIds: [1, 2] }],
])('%s %s has no server error for a generated body', (method, path, validBody) =>
  fc.assert(
    fc.asyncProperty(createMutationArbitrary(validBody), (json) =>
      expectNoServerError(path, { method, token, json }),
    ),
    { numRuns: 60 },
  ),
);

test.each([
  ['GET', '/health'],
  ['GET', '/market'],
  ['GET', '/scores/live'],
  ['HEAD', '/scores/stream'],
  ['GET', '/players'],
  ['GET', '/clubs'],
  ['GET', '/news'],
  ['GET', '/auth/web-login'],
  ['GET', '/leagues'],
  ['GET', '/lineup'],
  ['POST', '/auth/logout'],
  ['DELETE', '/account'],
])('%s %s has no server error for generated headers', (method, path) => {
  const headersArbitrary = fc.record({
    Authorization: fc.oneof(
      fc.string(),
      fc.string().map((text) => `Bearer ${text}`),
    ),
    'Accept-Encoding': fc.string(),
    'If-None-Match': fc.string(),
    'X-Forwarded-For': fc.string(),
  });
  return fc.assert(
    fc.asyncProperty(headersArbitrary, (headers) => expectNoServerError(path, { method, headers })),
    { numRuns: 10 },
  );
});
