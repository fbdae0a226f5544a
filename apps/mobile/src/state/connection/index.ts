export {
  selectIsInForeground,
  selectIsOnline,
  selectIsStreamConnected,
  streamConnected,
} from './connectionSlice';
export { selectNextPollAt } from './pollSchedule';
export { selectLastUpdatedAt, selectStaleness } from './staleness';
export { useDeviceStatus } from './useDeviceStatus';
