import type { RoundEvent } from '@parciometro/domain';
import { useMemo, useState } from 'react';
import {
  liveDataReceived,
  roundEventsReceived,
  selectMarket,
  selectScoredRound,
  useActionListener,
  useAppSelector,
  useQueryState,
  type DataState,
} from '@/state';
import { useGetRoundEventsQuery } from '../api/roundEventsApi';

export interface RoundEvents {
  /** Of the round in progress, else of the last final round; newest first. */
  events: RoundEvent[];
  state: DataState;
  refetch: () => unknown;
}

export function useRoundEvents(): RoundEvents {
  const query = useGetRoundEventsQuery(undefined, { refetchOnMountOrArgChange: true });
  const season = useAppSelector((state) => selectMarket(state)?.season);
  const round = useAppSelector(selectScoredRound);
  const [streamedEvents, setStreamedEvents] = useState<RoundEvent[]>([]);

  useActionListener(roundEventsReceived, ({ payload }) =>
    setStreamedEvents((events) => [...events, ...payload]),
  );
  // A poll brings a snapshot only when the stream has missed a change, and so perhaps events.
  useActionListener(liveDataReceived, ({ payload }) => {
    if (payload.snapshot || query.isError) void query.refetch();
  });

  const events = useMemo(() => {
    const allEvents = [...(query.data ?? []), ...streamedEvents];
    return [...new Map(allEvents.map((event) => [event.eventId, event])).values()]
      .filter((event) => event.season === season && event.round === round)
      .sort((first, second) => second.eventId - first.eventId);
  }, [query.data, streamedEvents, season, round]);

  return { events, state: useQueryState(query), refetch: query.refetch };
}
