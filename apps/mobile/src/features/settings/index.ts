export { PrivacyScreen } from './components/PrivacyScreen';
export { SettingsScreen } from './components/SettingsScreen';
