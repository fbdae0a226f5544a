import type { MarketStatus } from '@parciometro/domain';
import type { ApiError } from '@/shared/api/apiError';
import type { DataState } from '../api/useQueryState';
import { selectIsOnline, selectRefreshError } from '../connection/connectionSlice';
import { selectStaleness } from '../connection/staleness';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { RootState } from '../store';
import { selectMarket } from './liveSlice';
import { refreshLiveData } from './refreshLiveData';

const OFFLINE_ERROR: ApiError = {
  code: 'network_error',
  message: 'device is offline',
  status: null,
};

interface MarketResult extends DataState {
  market: MarketStatus | null;
  refresh: () => Promise<void>;
}

function selectMarketError(state: RootState): ApiError | null {
  if (selectMarket(state) !== null) return null;
  return selectIsOnline(state) ? selectRefreshError(state) : OFFLINE_ERROR;
}

export function useMarket(): MarketResult {
  const dispatch = useAppDispatch();
  const market = useAppSelector(selectMarket);
  const error = useAppSelector(selectMarketError);
  const staleness = useAppSelector(selectStaleness);
  return {
    market,
    isLoading: market === null && error === null,
    error,
    staleness,
    refresh: () => dispatch(refreshLiveData()),
  };
}
