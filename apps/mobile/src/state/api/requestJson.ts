import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '@/platform/services';
import { toApiError } from '@/shared/api/apiError';
import { sendRequest, type ApiRequest } from '@/shared/api/sendRequest';
import { maintenanceReported } from '../connection/connectionSlice';
import { sessionExpired } from '../session/sessionActions';
import type { TokenState } from '../session/tokenSlice';

/** Not AppThunk: RootState is inferred from `api`, whose base query dispatches this thunk. */
type RequestThunk = ThunkAction<Promise<unknown>, { token: TokenState }, Services, UnknownAction>;

/** Sends a request with the session token, and handles a 401 or a 503 for the whole app. */
export function requestJson(request: ApiRequest): RequestThunk {
  return async (dispatch, getState, services) => {
    const token = getState().token.value;
    try {
      return await sendRequest({ ...services, token }, request);
    } catch (caughtError) {
      const error = toApiError(caughtError);
      if (error.code === 'maintenance') dispatch(maintenanceReported({ error, atMs: Date.now() }));
      // A late 401 for a previous token must not end the current session.
      if (error.code === 'unauthorized' && token !== null && token === getState().token.value) {
        dispatch(sessionExpired());
        await services.tokenStore.deleteToken();
      }
      throw caughtError;
    }
  };
}
