import { expect, test } from 'vitest';
import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/parciometro',
  PORT: '3000',
  TOKEN_ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
  GAME_API_URL: 'http://127.0.0.1:4100/',
  GAME_LOGIN_URL: 'https://login.test/authentication',
  GAME_WEB_LOGIN_URL: 'https://game.test/#!/login',
  GAME_TOKEN_URL: 'https://login.test/token',
  NEWS_FEED_URLS: 'https://news.test/a.xml, https://news.test/b.xml,',
};

test('applies the defaults of optional variables', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
    pollIntervalMs: 5000,
    idlePollIntervalMs: 30_000,
    captainFactor: 1.5,
    trustedProxyCount: 0,
    metricsPort: undefined,
  });
});

test('accepts a trailing slash in a base URL, and spaces and a trailing comma in a list', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
    gameApiUrl: 'http://127.0.0.1:4100',
    newsFeedUrls: ['https://news.test/a.xml', 'https://news.test/b.xml'],
  });
});

test('treats a blank variable as unset', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, METRICS_PORT: ' ' }).metricsPort).toBeUndefined();
});

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(
    `${name}: missing`,
  );
});

test('rejects an encryption key of another length without printing it', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, TOKEN_ENCRYPTION_KEY: 'c2hvcnQ=' })).toThrow(
    new Error('Invalid environment. TOKEN_ENCRYPTION_KEY: expected 32 bytes'),
  );
});
