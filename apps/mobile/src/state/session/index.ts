export { emailStored, selectAccount, selectAccountEmail } from './accountSlice';
export { sessionExpired } from './sessionActions';
export * from './sessionThunks';
export { selectIsSessionExpired, selectIsSignedIn } from './tokenSlice';
