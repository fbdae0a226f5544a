import { newsResponseSchema } from '@parciometro/contract';
import type { NewsItem } from '@parciometro/domain';
import { isEqual } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../shared/database';
import {
  documentPrecompressedRoute,
  precompressJson,
  sendPrecompressed,
  type PrecompressedJson,
} from '../../shared/http/precompressed';
import { createRouter, type Router } from '../../shared/http/router';
import { waitAtMost } from '../../shared/jobs';
import { listNewestItems } from './repository';

const SERVED_ITEM_COUNT = 50;
const CACHE_TTL_MS = 250;
/** After this long without a response from the database, the last items are served. */
const QUERY_WAIT_MS = 1_000;

interface CachedNews {
  items: NewsItem[];
  json: PrecompressedJson;
}

/** This route sets all its own headers, and must be mounted without middleware. */
export function createNewsRouter(database: Database): Router {
  const cache = new LRUCache<'news', CachedNews>({
    max: 1,
    ttl: CACHE_TTL_MS,
    allowStaleOnFetchRejection: true,
    fetchMethod: async (_key, staleNews) => {
      const query = listNewestItems(database, SERVED_ITEM_COUNT);
      const items = (await waitAtMost(query, QUERY_WAIT_MS)) ?? staleNews?.items ?? (await query);
      if (isEqual(items, staleNews?.items)) return staleNews;
      return { items, json: await precompressJson(items) };
    },
  });

  const router = createRouter();
  documentPrecompressedRoute(router, {
    path: '/news',
    summary: `The newest ${SERVED_ITEM_COUNT} news items`,
    schema: newsResponseSchema,
  });
  router.get('/news', async (context) =>
    sendPrecompressed(context, (await cache.forceFetch('news')).json),
  );
  return router;
}
