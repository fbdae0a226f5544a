import { buildSnapshotEtag } from '@parciometro/contract';
import {
  liveSnapshotSchema,
  marketStatusSchema,
  type LiveSnapshot,
  type MarketStatus,
} from '@parciometro/domain';
import { toApiError } from '@/shared/api/apiError';
import { api } from '../api/api';
import { requestJson } from '../api/requestJson';
import { refreshFailed } from '../connection/connectionSlice';
import type { AppThunk } from '../store';
import { liveDataReceived, selectMarket, selectSnapshot, type LiveData } from './liveSlice';

export function fetchMarket(): AppThunk<Promise<MarketStatus>> {
  return async (dispatch) =>
    marketStatusSchema.parse(await dispatch(requestJson({ path: '/market' })));
}

/** Resolves to null when the stored snapshot is current. */
function fetchSnapshot(): AppThunk<Promise<LiveSnapshot | null>> {
  return async (dispatch, getState) => {
    const storedSnapshot = selectSnapshot(getState());
    const headers = storedSnapshot
      ? { 'If-None-Match': buildSnapshotEtag(storedSnapshot) }
      : undefined;
    return liveSnapshotSchema
      .nullable()
      .parse(await dispatch(requestJson({ path: '/scores/live', headers })));
  };
}

function isSameMarket(snapshot: LiveSnapshot, market: MarketStatus): boolean {
  return (
    snapshot.season === market.season &&
    snapshot.round === market.round &&
    snapshot.marketStatus === market.status
  );
}

/** During a round this is one request: the snapshot says when the market status has changed. */
function fetchLiveData(): AppThunk<Promise<LiveData>> {
  return async (dispatch, getState) => {
    const storedMarket = selectMarket(getState());
    if (storedMarket?.status !== 'closed') {
      const [market, snapshot] = await Promise.all([
        dispatch(fetchMarket()),
        dispatch(fetchSnapshot()),
      ]);
      return { market, snapshot };
    }
    const snapshot = await dispatch(fetchSnapshot());
    const currentSnapshot = snapshot ?? selectSnapshot(getState());
    const isMarketCurrent = currentSnapshot !== null && isSameMarket(currentSnapshot, storedMarket);
    return { market: isMarketCurrent ? null : await dispatch(fetchMarket()), snapshot };
  };
}

function invalidateResponses(previous: MarketStatus, market: MarketStatus): AppThunk {
  return (dispatch) => {
    if (market.season !== previous.season || market.round < previous.round) {
      dispatch(api.util.resetApiState());
    } else if (market.round !== previous.round || market.status !== previous.status) {
      dispatch(api.util.invalidateTags(['Round']));
    }
  };
}

/**
 * Stores the market status and the snapshot in one action, so that the empty snapshot of a
 * reopened market never meets the previous round's lineups. A failure is stored, not thrown.
 */
export function refreshLiveData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      const { market, snapshot } = await dispatch(fetchLiveData());
      const previous = selectMarket(getState());
      const isMarketLate =
        market && previous && Date.parse(market.fetchedAt) < Date.parse(previous.fetchedAt);
      const currentMarket = isMarketLate ? previous : market;
      dispatch(
        liveDataReceived({ market: currentMarket, snapshot, receivedAt: new Date().toISOString() }),
      );
      if (previous && currentMarket) dispatch(invalidateResponses(previous, currentMarket));
    } catch (error) {
      dispatch(refreshFailed({ error: toApiError(error), atMs: Date.now() }));
    }
  };
}
