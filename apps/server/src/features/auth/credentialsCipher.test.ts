import { expect, test } from 'vitest';
import { decryptCredentials, encryptCredentials } from './credentialsCipher';

const KEY = Buffer.alloc(32, 1);
const CREDENTIALS = { type: 'oidc', accessToken: 'access', refreshToken: 'refresh' } as const;
const account = encryptCredentials(KEY, 7, CREDENTIALS);

test('decrypts what it encrypted', () => {
  expect(decryptCredentials(KEY, account)).toEqual(CREDENTIALS);
});

test('uses a new nonce for each encryption', () => {
  expect(encryptCredentials(KEY, 7, CREDENTIALS)).not.toEqual(account);
});

test.each([
  ['another key', Buffer.alloc(32, 2), account],
  ['the id of another account', KEY, { ...account, gameTeamId: 8 }],
  [
    'a truncated value',
    KEY,
    { ...account, encryptedCredentials: account.encryptedCredentials.subarray(1) },
  ],
])('throws unauthorized for %s', (_, key, storedAccount) => {
  expect(() => decryptCredentials(key, storedAccount)).toThrow(
    expect.objectContaining({ code: 'unauthorized' }),
  );
});
