import { createRoute } from '@hono/zod-openapi';
import { marketStatusSchema } from '@parciometro/domain';
import { createRouter, describeJsonResponses, type Router } from '../../shared/http/router';
import type { LiveRound } from '../scores/liveRound';

const marketRoute = createRoute({
  method: 'get',
  path: '/market',
  summary: 'The market status, also under maintenance',
  responses: describeJsonResponses(marketStatusSchema),
});

export function createMarketRouter(liveRound: LiveRound): Router {
  return createRouter().openapi(marketRoute, (context) =>
    context.json(liveRound.requireState().market, 200),
  );
}
