import {
  clubsResponseSchema,
  correctionsResponseSchema,
  eventsResponseSchema,
  lineupResponseSchema,
  newsResponseSchema,
  playersResponseSchema,
  standingsResponseSchema,
  teamHistoryResponseSchema,
} from '@parciometro/contract';
import { createTransform, persistReducer } from 'redux-persist';
import * as z from 'zod';
import { createCacheConfig } from '../persistence/persistCache';
import type { api } from './api';

/** Escaping by redux-persist and multi-byte characters add about a fifth, which stays under 1 MB. */
const MAX_PERSISTED_LENGTH = 650_000;

/** The endpoints that are available offline. */
const SCHEMAS_BY_ENDPOINT: Partial<Record<string, z.ZodType>> = {
  getClubs: clubsResponseSchema,
  getLineup: lineupResponseSchema,
  getNews: newsResponseSchema,
  getPlayers: playersResponseSchema,
  getRoundEvents: eventsResponseSchema,
  getScoreCorrections: correctionsResponseSchema,
  getStandings: z.object({ pages: z.array(standingsResponseSchema), pageParams: z.array(z.int()) }),
  getTeamHistory: teamHistoryResponseSchema,
};

const persistedQueriesSchema = z.record(
  z.string(),
  z
    .looseObject({ endpointName: z.string(), status: z.literal('fulfilled'), data: z.unknown() })
    .refine(({ endpointName, data }) => SCHEMAS_BY_ENDPOINT[endpointName]?.safeParse(data).success),
);

const providedTagsSchema = z.object({ tags: z.looseObject({}), keys: z.looseObject({}) });

type ApiState = ReturnType<typeof api.reducer>;

/** Keeps the newest responses that fit, each as fulfilled even if its last refetch failed. */
function trimQueries(queries: ApiState['queries']): Record<string, unknown> {
  const newestQueries = Object.entries(queries)
    .filter(
      ([, query]) => query?.data !== undefined && SCHEMAS_BY_ENDPOINT[query.endpointName ?? ''],
    )
    .sort(
      ([, first], [, second]) =>
        (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
    );
  const persistedQueries: Record<string, unknown> = {};
  let remainingLength = MAX_PERSISTED_LENGTH;
  for (const [cacheKey, query] of newestQueries) {
    const length = cacheKey.length + JSON.stringify(query).length;
    if (length > remainingLength) continue;
    remainingLength -= length;
    persistedQueries[cacheKey] = { ...query, status: 'fulfilled', error: undefined };
  }
  return persistedQueries;
}

export function persistResponses(
  reducer: typeof api.reducer,
): ReturnType<typeof persistReducer<ApiState>> {
  return persistReducer<ApiState>(
    createCacheConfig({
      name: 'responses',
      // `provided` holds the tags by which a change of round invalidates the responses.
      schema: z.object({ queries: persistedQueriesSchema, provided: providedTagsSchema }),
      transforms: [createTransform(trimQueries, null, { whitelist: ['queries'] })],
    }),
    reducer,
  );
}
