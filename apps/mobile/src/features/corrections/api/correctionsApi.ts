import { correctionsResponseSchema, type CorrectionsResponse } from '@parciometro/contract';
import { api } from '@/state';

export const { useGetScoreCorrectionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getScoreCorrections: build.query<CorrectionsResponse, { teamId: number; round: number }>({
      query: ({ teamId, round }) => ({ path: `/teams/${teamId}/corrections`, params: { round } }),
      responseSchema: correctionsResponseSchema,
      providesTags: ['Round'],
    }),
  }),
});
