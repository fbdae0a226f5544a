import {
  indexByPlayerId,
  isRoundInProgress,
  type LineupContext,
  type LineupDraft,
  type MarketStatus,
} from '@parciometro/domain';
import { useMemo } from 'react';
import { useGetPlayersQuery, useMarket, useQueryState, type DataState } from '@/state';
import { useSavedLineup, type RefetchOptions } from './useSavedLineup';

interface LineupData extends DataState {
  market: MarketStatus | null;
  savedLineup: LineupDraft | null;
  context: LineupContext | null;
  isPastDeadline: boolean;
  refresh: () => Promise<unknown>;
}

/** Loads the market status, the saved lineup and, until the deadline, the players on the market. */
export function useLineupData(options: RefetchOptions): LineupData {
  const { market, ...marketState } = useMarket();
  const { savedLineup, ...lineupState } = useSavedLineup(options);
  const isPastDeadline =
    market !== null && (isRoundInProgress(market) || market.status === 'seasonOver');
  const playersQuery = useGetPlayersQuery(undefined, {
    ...options,
    skip: isPastDeadline,
    refetchOnFocus: true,
  });
  const playersState = useQueryState(playersQuery);
  const marketPlayers = playersQuery.currentData?.players;

  const context = useMemo(() => {
    if (!savedLineup || (!marketPlayers && !isPastDeadline)) return null;
    const playersById = indexByPlayerId([...(marketPlayers ?? []), ...savedLineup.players]);
    return { playersById, budget: savedLineup.budget };
  }, [isPastDeadline, marketPlayers, savedLineup]);

  const error = marketState.error ?? lineupState.error ?? playersState.error;
  return {
    market,
    savedLineup,
    context,
    isPastDeadline,
    isLoading: error === null && (market === null || context === null),
    error,
    staleness: lineupState.staleness ?? playersState.staleness,
    refresh: () =>
      Promise.all([
        marketState.refresh(),
        lineupState.refetch(),
        isPastDeadline ? Promise.resolve() : playersQuery.refetch(),
      ]),
  };
}
