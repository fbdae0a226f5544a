export { selectIsInForeground, selectIsOnline, selectIsStreamConnected } from './connectionSlice';
export { selectNextPollAt } from './pollSchedule';
export { selectIsLive, selectLastUpdatedAt, selectStaleness } from './staleness';
export { useDeviceStatus } from './useDeviceStatus';
