import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';
import type { Database } from '../../shared/database';
import { createRouter, describeJsonResponses, type Router } from '../../shared/http/router';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Succeeds while the database responds',
  responses: describeJsonResponses(z.object({ status: z.string() })),
});

export function createHealthRouter(database: Database): Router {
  return createRouter().openapi(healthRoute, async (context) => {
    await database.query('SELECT 1');
    return context.json({ status: 'ok' }, 200);
  });
}
