import { eventsResponseSchema } from '@parciometro/contract';
import type { RoundEvent } from '@parciometro/domain';
import { api } from '@/state';

const roundEventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRoundEvents: build.query<RoundEvent[], void>({
      query: () => ({ path: '/events' }),
      responseSchema: eventsResponseSchema,
    }),
  }),
});

export const { useGetRoundEventsQuery } = roundEventsApi;
