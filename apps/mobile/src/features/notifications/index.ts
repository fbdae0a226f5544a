export { NotificationSettings } from './components/NotificationSettings';
export { useNotifications } from './hooks/useNotifications';
export { refreshMarketAlert } from './services/marketAlert';
