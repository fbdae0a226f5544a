import { teamHistoryResponseSchema, type TeamHistoryResponse } from '@parciometro/contract';
import { api } from '@/state';

export const { useGetTeamHistoryQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getTeamHistory: build.query<TeamHistoryResponse, number>({
      query: (teamId) => ({ path: `/teams/${teamId}/history` }),
      responseSchema: teamHistoryResponseSchema,
      providesTags: ['Round'],
    }),
  }),
});
