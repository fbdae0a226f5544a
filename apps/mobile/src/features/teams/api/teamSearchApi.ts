import { teamSearchResponseSchema } from '@parciometro/contract';
import type { Team } from '@parciometro/domain';

import { api } from '@/state';

const RESULT_LIFETIME_SECONDS = 60;

export const { useSearchTeamsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    searchTeams: build.query<Team[], string>({
      query: (searchText) => ({ path: '/teams/search', params: { q: searchText } }),
      responseSchema: teamSearchResponseSchema,
      keepUnusedDataFor: RESULT_LIFETIME_SECONDS,
    }),
  }),
});
