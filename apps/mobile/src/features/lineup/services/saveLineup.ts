import { isSameLineup, type LineupDraft, type Locale } from '@parciometro/domain';
import { toApiError, type ApiError } from '@/shared/api/apiError';
import { refreshLiveData, type AppThunk } from '@/state';
import { lineupApi } from '../api/lineupApi';

/** After any other error, the game may have stored the lineup. */
const REFUSAL_CODES: ApiError['code'][] = [
  'lineup_refused',
  'invalid_request',
  'unauthorized',
  'rate_limited',
  'maintenance',
];

export type SaveOutcome =
  | { type: 'saved' }
  | { type: 'refused'; error: ApiError }
  /** The save got no usable response, and the game holds another lineup. */
  | { type: 'notSaved' }
  /** The save got no usable response, and reading the lineup back failed too. */
  | { type: 'unconfirmed' };

interface SaveRequest {
  teamId: number;
  draft: LineupDraft;
  locale: Locale;
}

export function classifyReadBack(savedLineup: LineupDraft, draft: LineupDraft): SaveOutcome {
  return { type: isSameLineup(savedLineup, draft) ? 'saved' : 'notSaved' };
}

/** Sends `draft` exactly once, and reads the lineup back when the response leaves the outcome unknown. */
export function saveLineup({ teamId, draft, locale }: SaveRequest): AppThunk<Promise<SaveOutcome>> {
  const { getLineup, putLineup } = lineupApi.endpoints;
  return async (dispatch) => {
    const response = await dispatch(putLineup.initiate({ draft, locale }, { track: false }));
    // A read that started before the save would put the previous lineup back in the cache.
    await dispatch(lineupApi.util.getRunningQueryThunk('getLineup', teamId));
    if (response.data) {
      await dispatch(lineupApi.util.upsertQueryData('getLineup', teamId, response.data));
      return { type: 'saved' };
    }

    const error = toApiError(response.error);
    // An open market is not polled, so a refusal can be the first sign that it has closed.
    if (error.code === 'lineup_refused') void dispatch(refreshLiveData());
    if (REFUSAL_CODES.includes(error.code)) return { type: 'refused', error };

    const readBack = await dispatch(
      getLineup.initiate(teamId, { forceRefetch: true, subscribe: false }),
    );
    return readBack.isSuccess ? classifyReadBack(readBack.data, draft) : { type: 'unconfirmed' };
  };
}
