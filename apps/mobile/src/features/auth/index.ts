export { AccountCard } from './components/AccountCard';
export { DeleteAccountRow } from './components/DeleteAccountRow';
export { SignInScreen } from './components/SignInScreen';
export { WebSignInScreen } from './components/WebSignInScreen';
