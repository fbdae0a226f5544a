import { buildSnapshotEtag } from '@parciometro/contract';
import {
  liveSnapshotSchema,
  marketStatusSchema,
  type LiveSnapshot,
  type MarketStatus,
} from '@parciometro/domain';
import { requestJson } from '../api/requestJson';
import type { AppThunk } from '../store';
import { selectMarket, selectSnapshot, type LiveData } from './liveSlice';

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

export function isSameRound(snapshot: LiveSnapshot, market: MarketStatus): boolean {
  return snapshot.season === market.season && snapshot.round === market.round;
}

/** During a round this is one request: the snapshot says when the market status has changed. */
export function fetchLiveData(): AppThunk<Promise<LiveData>> {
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
    const isMarketCurrent =
      currentSnapshot?.marketStatus === 'closed' && isSameRound(currentSnapshot, storedMarket);
    return { market: isMarketCurrent ? null : await dispatch(fetchMarket()), snapshot };
  };
}
