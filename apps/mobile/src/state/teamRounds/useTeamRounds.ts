import { isFinalRound, type LiveSnapshot } from '@parciometro/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useIsScreenHidden } from '@/shared/navigation/useIsScreenHidden';
import { useActionListener, useAppDispatch, useAppSelector } from '../hooks';
import {
  liveDataReceived,
  selectMarket,
  selectScoredRound,
  selectSnapshot,
} from '../live/liveSlice';
import { selectSettings } from '../settings';
import type { RootState } from '../store';
import { loadTeamRounds } from './loadTeamRounds';
import { computeTeamResults, type TeamResult, type TeamResults } from './teamResults';
import { selectTeamRoundErrors } from './teamRoundErrorsSlice';
import { selectCachedRound } from './teamRoundsSlice';

interface TeamRoundsOptions {
  /** Default: the round in progress, else the last final round. */
  round?: number;
  /** False sets the captain factor to 1. The `finalPoints` of a final round stay the game's. */
  hasCaptainBonus?: boolean;
}

export interface TeamRoundsResult extends TeamResults {
  round: number | null;
  isFinal: boolean;
  retry: () => void;
}

function selectRoundSnapshot(state: RootState, round: number | null): LiveSnapshot | null {
  const snapshot = selectSnapshot(state);
  return snapshot?.round === round && snapshot.season === selectMarket(state)?.season
    ? snapshot
    : null;
}

/** A hidden screen keeps its last snapshot of the round, and catches up when it is shown. */
function useRoundSnapshot(round: number | null): LiveSnapshot | null {
  const isHidden = useIsScreenHidden();
  return useAppSelector(
    (state) => selectRoundSnapshot(state, round),
    (previous, next) => (isHidden ? previous?.round === next?.round : previous === next),
  );
}

/** Returns the same array for as long as `ids` has the same elements. */
function useStableIds(ids: readonly number[]): readonly number[] {
  const [stableIds, setStableIds] = useState(ids);
  if (shallowEqual(ids, stableIds)) return stableIds;
  setStableIds(ids);
  return ids;
}

/** Loads the lineups of `requestedIds` once per round, and scores them on every change of the snapshot. */
export function useTeamRounds(
  requestedIds: readonly number[],
  options: TeamRoundsOptions = {},
): TeamRoundsResult {
  const { round: requestedRound, hasCaptainBonus = true } = options;
  const dispatch = useAppDispatch();
  const teamIds = useStableIds(requestedIds);
  const market = useAppSelector(selectMarket);
  const round = useAppSelector((state) => requestedRound ?? selectScoredRound(state));
  const snapshot = useRoundSnapshot(round);
  const cachedRound = useAppSelector((state) => selectCachedRound(state, round));
  const errorsByTeamId = useAppSelector((state) => selectTeamRoundErrors(state, round));
  const ranksWithBench = useAppSelector((state) => selectSettings(state).ranksWithBench);

  const retry = useCallback(() => {
    // The listener below runs before the next render, so the round is read from the store.
    dispatch((_, getState) => {
      const currentRound = requestedRound ?? selectScoredRound(getState());
      if (currentRound !== null) void dispatch(loadTeamRounds({ teamIds, round: currentRound }));
    });
  }, [dispatch, requestedRound, teamIds]);
  useEffect(retry, [retry]);
  useActionListener(liveDataReceived, retry);

  const teamResults = useMemo(
    () =>
      computeTeamResults({
        teamIds,
        round,
        market,
        snapshot,
        cachedRound,
        errorsByTeamId,
        hasCaptainBonus,
        ranksWithBench,
      }),
    [
      teamIds,
      round,
      market,
      snapshot,
      cachedRound,
      errorsByTeamId,
      hasCaptainBonus,
      ranksWithBench,
    ],
  );
  const isFinal = market !== null && round !== null && isFinalRound(market, round);
  return { ...teamResults, round, isFinal, retry };
}

export function useTeamRound(
  teamId: number,
  round?: number,
): Omit<TeamRoundsResult, 'results'> & { result: TeamResult } {
  const { results, ...roundResult } = useTeamRounds([teamId], { round });
  const [result] = results;
  if (!result) throw new Error(`useTeamRounds returned no result for teamId ${teamId}`);
  return { ...roundResult, result };
}
