import type { MarketStatus } from '@parciometro/domain';
import { toApiError } from '@/shared/api/apiError';
import { api } from '../api/api';
import { refreshFailed, selectLastAttemptAtMs } from '../connection/connectionSlice';
import type { AppThunk } from '../store';
import { fetchLiveData, isSameRound } from './fetchLiveData';
import { liveDataReceived, selectMarket, type LiveData } from './liveSlice';

function invalidateResponses(previous: MarketStatus, market: MarketStatus): AppThunk {
  return (dispatch) => {
    // Invalidation deletes unused responses, and in maintenance the game cannot serve them again.
    const hasNewStatus = market.status !== previous.status && market.status !== 'maintenance';
    if (market.season !== previous.season || market.round < previous.round) {
      dispatch(api.util.resetApiState());
    } else if (market.round !== previous.round || hasNewStatus) {
      dispatch(api.util.invalidateTags(['Round']));
    }
  };
}

/**
 * Stores a snapshot only with the market status of its round, and both in one action, so that the
 * empty snapshot of a reopened market never replaces the scores of the round on screen.
 */
function storeLiveData({ market: fetchedMarket, snapshot }: LiveData): AppThunk {
  return (dispatch, getState) => {
    const previous = selectMarket(getState());
    const isMarketLate =
      fetchedMarket &&
      previous &&
      Date.parse(fetchedMarket.fetchedAt) < Date.parse(previous.fetchedAt);
    const market = isMarketLate ? previous : (fetchedMarket ?? previous);
    dispatch(
      liveDataReceived({
        market: fetchedMarket && market,
        snapshot: snapshot && market && isSameRound(snapshot, market) ? snapshot : null,
        receivedAt: new Date().toISOString(),
      }),
    );
    if (previous && market) dispatch(invalidateResponses(previous, market));
  };
}

/** Never rejects. A failure is stored, unless another refresh has superseded this one. */
export function refreshLiveData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousAttemptAtMs = selectLastAttemptAtMs(getState());
    try {
      dispatch(storeLiveData(await dispatch(fetchLiveData())));
    } catch (error) {
      if (selectLastAttemptAtMs(getState()) !== previousAttemptAtMs) return;
      dispatch(refreshFailed({ error: toApiError(error), atMs: Date.now() }));
    }
  };
}
