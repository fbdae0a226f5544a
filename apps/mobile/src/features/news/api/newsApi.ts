import { newsResponseSchema } from '@parciometro/contract';
import type { NewsItem } from '@parciometro/domain';
import { api } from '@/state';

export const newsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNews: build.query<NewsItem[], void>({
      query: () => ({ path: '/news' }),
      responseSchema: newsResponseSchema,
    }),
  }),
});
