import {
  standingsResponseSchema,
  type StandingsQuery,
  type StandingsResponse,
} from '@parciometro/contract';
import { api } from '@/state';

export type StandingsRequest = Omit<StandingsQuery, 'page'> & { leagueId: string };

const standingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStandings: build.infiniteQuery<StandingsResponse, StandingsRequest, number>({
      infiniteQueryOptions: { initialPageParam: 1, getNextPageParam: ({ nextPage }) => nextPage },
      query: ({ queryArg: { leagueId, ...params }, pageParam }) => ({
        path: `/leagues/${encodeURIComponent(leagueId)}/standings`,
        params: { ...params, page: pageParam },
      }),
      responseSchema: standingsResponseSchema,
      providesTags: ['Round'],
    }),
  }),
});

export const { useGetStandingsInfiniteQuery } = standingsApi;
