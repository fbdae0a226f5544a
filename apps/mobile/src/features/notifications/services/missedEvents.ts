import { eventsResponseSchema } from '@parciometro/contract';
import type { RoundEvent } from '@parciometro/domain';
import { requestJson, type AppThunk } from '@/state';

/** Covers two polls. An older goal is already on the screen, or was pushed while offline. */
const MAX_EVENT_AGE_MS = 150_000;

interface MissedPeriod {
  /** `updatedAt` of the snapshots before and after the period, so both are in the server's time. */
  startAt: string;
  endAt: string;
}

/** Reads the events of a period that the stream did not cover, each only once. */
export function createMissedEventReader(): (
  period: MissedPeriod,
) => AppThunk<Promise<RoundEvent[]>> {
  let afterId: number | undefined;

  return ({ startAt, endAt }) =>
    async (dispatch) => {
      const events = eventsResponseSchema.parse(
        await dispatch(requestJson({ path: '/events', params: { afterId } })),
      );
      afterId = events.at(-1)?.eventId ?? afterId;
      const startMs = Math.max(Date.parse(startAt), Date.parse(endAt) - MAX_EVENT_AGE_MS);
      return events.filter(({ at }) => Date.parse(at) > startMs);
    };
}
