export * from './notificationsSlice';
