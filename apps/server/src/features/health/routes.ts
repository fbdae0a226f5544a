import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';
import type { Database } from '../../shared/database';
import { createRouter, describeJsonResponses, type Router } from '../../shared/http/router';
import { waitAtMost } from '../../shared/jobs';

const DATABASE_TIMEOUT_MS = 3_000;

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Succeeds while the database responds',
  responses: describeJsonResponses(z.object({ status: z.string() })),
});

export function createHealthRouter(database: Database): Router {
  return createRouter().openapi(healthRoute, async (context) => {
    const result = await waitAtMost(database.query('SELECT 1'), DATABASE_TIMEOUT_MS);
    if (!result) throw new Error(`database did not respond within ${DATABASE_TIMEOUT_MS} ms`);
    return context.json({ status: 'ok' }, 200);
  });
}
