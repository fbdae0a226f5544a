export { emailStored, selectAccount, selectAccountEmail, type Account } from './accountSlice';
export { sessionExpired } from './sessionActions';
export * from './sessionThunks';
export { selectIsSessionExpired, selectIsSignedIn } from './tokenSlice';
