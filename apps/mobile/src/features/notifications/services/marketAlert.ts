import type { LineupResponse } from '@parciometro/contract';
import type { MarketStatus } from '@parciometro/domain';
import { lineupApi } from '@/features/lineup';
import type { Services } from '@/platform/services';
import { resolveLocale } from '@/shared/i18n';
import {
  fetchMarket,
  openStore,
  selectAccount,
  selectIsSignedIn,
  selectSettings,
  type AppThunk,
  type RootState,
} from '@/state';
import { buildMarketAlert, getMarketAlertTime, MARKET_ALERT_ID } from './buildMarketAlert';

const MAX_LINEUP_AGE_SECONDS = 5 * 60;

const { getLineup } = lineupApi.endpoints;

function selectSignedInTeamId(state: RootState): number | undefined {
  return selectIsSignedIn(state) ? selectAccount(state)?.gameTeamId : undefined;
}

export function selectSavedLineup(state: RootState): LineupResponse | undefined {
  const teamId = selectSignedInTeamId(state);
  return teamId === undefined ? undefined : getLineup.select(teamId)(state).data;
}

function selectAlertTime(state: RootState, market: MarketStatus): Date | null {
  const { marketAlert, marketLeadMin } = selectSettings(state);
  return marketAlert ? getMarketAlertTime(market, marketLeadMin, Date.now()) : null;
}

/** Reads the lineup that the alert will describe. After a failure, the cached one stays. */
export function refreshSavedLineup(market: MarketStatus): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const teamId = selectSignedInTeamId(getState());
    if (teamId === undefined || !selectAlertTime(getState(), market)) return;
    await dispatch(
      getLineup.initiate(teamId, { subscribe: false, forceRefetch: MAX_LINEUP_AGE_SECONDS }),
    );
  };
}

/** Leaves one alert scheduled for the deadline of `market`, or none. */
export function updateMarketAlert(market: MarketStatus): AppThunk<Promise<void>> {
  return (_, getState, { pushGateway }) => {
    const at = selectAlertTime(getState(), market);
    if (!at) return pushGateway.cancel(MARKET_ALERT_ID);
    const { marketLeadMin, language } = selectSettings(getState());
    const payload = buildMarketAlert({
      market,
      leadMin: marketLeadMin,
      savedLineup: selectSavedLineup(getState()),
      locale: resolveLocale(language),
    });
    return pushGateway.schedule(at, payload);
  };
}

/** The background task, which keeps the alert current for a user who does not open the app. */
export async function refreshMarketAlert(services: Services): Promise<void> {
  const { store, ready } = openStore(services);
  await ready;
  const market = await store.dispatch(fetchMarket());
  await store.dispatch(refreshSavedLineup(market));
  await store.dispatch(updateMarketAlert(market));
}
