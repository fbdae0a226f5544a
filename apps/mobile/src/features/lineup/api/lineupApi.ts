import { lineupResponseSchema, type LineupResponse } from '@parciometro/contract';
import type { LineupDraft, Locale } from '@parciometro/domain';
import { api, savedLineupReceived } from '@/state';

export const lineupApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The session selects the lineup. The team id only keys the cache by account. */
    getLineup: build.query<LineupResponse, number>({
      query: () => ({ path: '/lineup' }),
      responseSchema: lineupResponseSchema,
      providesTags: ['Round'],
      async onQueryStarted(_teamId, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) dispatch(savedLineupReceived(response.data));
      },
    }),
    putLineup: build.mutation<LineupResponse, { draft: LineupDraft; locale: Locale }>({
      query: ({ draft, locale }) => ({
        path: '/lineup',
        method: 'PUT',
        headers: { 'Accept-Language': locale },
        body: draft,
      }),
      responseSchema: lineupResponseSchema,
    }),
  }),
});
