import type { MarketStatus } from '@parciometro/domain';
import { useEffect } from 'react';
import { useServices } from '@/platform/ServicesContext';
import { useLocale } from '@/shared/i18n';
import {
  liveDataReceived,
  selectIsSignedIn,
  selectMarket,
  selectSettings,
  useActionListener,
  useAppDispatch,
  useAppSelector,
  type AppThunk,
} from '@/state';
import { MARKET_ALERT_ID } from '../services/buildMarketAlert';
import { logFailure } from '../services/logFailure';
import { refreshSavedLineup, selectSavedLineup, updateMarketAlert } from '../services/marketAlert';

/** Does not wait for the lineup: the alert is scheduled again when that arrives. */
function applyMarket(market: MarketStatus): AppThunk {
  return (dispatch) => {
    dispatch(updateMarketAlert(market)).catch(logFailure);
    void dispatch(refreshSavedLineup(market));
  };
}

/** Past the stored deadline, the scheduled alert can be the background task's, for a later round. */
function applyStoredMarket(): AppThunk {
  return (dispatch, getState) => {
    const market = selectMarket(getState());
    if (market && Date.parse(market.closesAt) > Date.now()) dispatch(applyMarket(market));
  };
}

/** Reschedules the market alert on each status fetch, and when its time or text changes. */
export function useMarketAlert(isPermitted: boolean | undefined): void {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const locale = useLocale();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const savedLineup = useAppSelector(selectSavedLineup);
  const { marketAlert, marketLeadMin } = useAppSelector(selectSettings);
  const isEnabled = marketAlert && isPermitted === true;

  useEffect(() => {
    pushGateway.setBackgroundRefresh(marketAlert).catch(logFailure);
    if (!marketAlert) pushGateway.cancel(MARKET_ALERT_ID).catch(logFailure);
  }, [pushGateway, marketAlert]);

  useEffect(() => {
    if (isEnabled) dispatch(applyStoredMarket());
  }, [dispatch, isEnabled, marketLeadMin, locale, isSignedIn, savedLineup]);

  useActionListener(liveDataReceived, ({ payload: { market } }) => {
    if (isEnabled && market) dispatch(applyMarket(market));
  });
}
