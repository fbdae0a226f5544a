export { liveDataReceived, selectMarket, selectScoredRound, selectSnapshot } from './liveSlice';
export { fetchMarket } from './fetchLiveData';
export { refreshLiveData } from './refreshLiveData';
export { roundEventsReceived } from './scoreStream';
export { useLiveUpdates } from './useLiveUpdates';
export { useMarket } from './useMarket';
