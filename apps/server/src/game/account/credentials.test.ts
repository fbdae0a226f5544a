import { expect, test } from 'vitest';
import { buildAuthHeaders } from './credentials';

test('sends the token of a password sign-in as X-GLB-Token', () => {
  const headers = buildAuthHeaders({ type: 'password', accessToken: 'id' }, 'https://game.test');

  expect(headers).toEqual({ 'X-GLB-Token': 'id' });
});

test("sends an OIDC access token with the headers of the game's site", () => {
  const credentials = { type: 'oidc', accessToken: 'access', refreshToken: 'refresh' } as const;

  expect(buildAuthHeaders(credentials, 'https://game.test')).toEqual({
    Authorization: 'Bearer access',
    'X-GLB-Auth': 'oidc',
    'X-GLB-App': 'cartola_web',
    Origin: 'https://game.test',
    Referer: 'https://game.test',
  });
});
