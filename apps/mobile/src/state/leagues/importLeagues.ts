import { leaguesResponseSchema } from '@parciometro/contract';
import { requestJson } from '../api/requestJson';
import { selectAccount } from '../session/accountSlice';
import type { AppThunk } from '../store';
import { leaguesImported } from './leaguesSlice';

export function importLeagues(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const gameTeamId = selectAccount(getState())?.gameTeamId;
    const leagues = leaguesResponseSchema.parse(await dispatch(requestJson({ path: '/leagues' })));
    // The user may have signed out, or in as another account, during the request.
    if (selectAccount(getState())?.gameTeamId === gameTeamId) dispatch(leaguesImported(leagues));
  };
}
