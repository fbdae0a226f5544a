import {
  getEndRound,
  listPairedTeamIds,
  listUnconfirmedMatches,
  resolveBracket,
  type KnockoutLeague,
  type TeamRound,
} from '@parciometro/domain';
import {
  knockoutSaved,
  loadTeamRounds,
  selectKnockout,
  selectKnockouts,
  selectMarket,
  type AppThunk,
  type RootState,
} from '@/state';

function selectUnconfirmedTeamIds(state: RootState, knockoutId: string, round: number): number[] {
  const knockout = selectKnockout(state, knockoutId);
  const market = selectMarket(state);
  if (!knockout || !market) return [];
  return listPairedTeamIds(
    listUnconfirmedMatches(knockout, market).filter((match) => match.round === round),
  );
}

/** Reads the knockout again, since the user can delete or replace it during a request. */
function storeResults(knockoutId: string, teamRounds: TeamRound[]): AppThunk {
  return (dispatch, getState) => {
    const knockout = selectKnockout(getState(), knockoutId);
    const market = selectMarket(getState());
    if (!knockout || !market) return;
    const resolvedKnockout = resolveBracket(knockout, market, teamRounds);
    if (resolvedKnockout !== knockout) dispatch(knockoutSaved(resolvedKnockout));
  };
}

function updateKnockout(knockout: KnockoutLeague): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The start of a knockout depends on the market status alone.
    if (knockout.status === 'pending') dispatch(storeResults(knockout.id, []));
    // The rounds load in sequence, because each one's teams are the winners of the previous one.
    for (let round = knockout.startRound; round <= getEndRound(knockout); round += 1) {
      const teamIds = selectUnconfirmedTeamIds(getState(), knockout.id, round);
      if (teamIds.length === 0) continue;
      dispatch(storeResults(knockout.id, await dispatch(loadTeamRounds({ teamIds, round }))));
    }
  };
}

/** Brings the status and results of every knockout up to date. It never rejects. */
export function updateKnockouts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(
      selectKnockouts(getState()).map((knockout) => dispatch(updateKnockout(knockout))),
    );
  };
}
