export {
  selectIsInForeground,
  selectIsOnline,
  selectIsStreamConnected,
  streamConnected,
} from './connectionSlice';
export { selectNextPollAt } from './pollSchedule';
export { selectIsLive, selectLastUpdatedAt, selectStaleness } from './staleness';
export { useDeviceStatus } from './useDeviceStatus';
