import { keychainTokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => ({ username: '7', password: 'token-of-team-7' }),
}));

test("reads the account's own token", async () => {
  expect(await keychainTokenStore.readToken(7)).toBe('token-of-team-7');
});

test("does not read another account's token", async () => {
  expect(await keychainTokenStore.readToken(8)).toBeNull();
});
