import { createRoute } from '@hono/zod-openapi';
import {
  leagueParamsSchema,
  leaguesResponseSchema,
  standingsQuerySchema,
  standingsResponseSchema,
} from '@parciometro/contract';
import type { AccountClient } from '../../game/account/accountClient';
import {
  createRouter,
  describeJsonResponses,
  SESSION_SECURITY,
  type Router,
} from '../../shared/http/router';
import type { Logger } from '../../shared/logger';
import type { SessionMiddleware } from '../auth/sessionMiddleware';
import type { LiveRound } from '../scores/liveRound';
import type { TeamRoundService } from '../teams/teamRoundService';
import { importLeagues } from './importLeagues';
import { createLeagueLoader } from './leagueLoader';
import { loadStandings } from './standings';

interface LeaguesDependencies {
  accountClient: AccountClient;
  liveRound: LiveRound;
  logger: Logger;
  teamRounds: TeamRoundService;
}

const leaguesRoute = createRoute({
  method: 'get',
  path: '/leagues',
  summary: "The account's points-accumulation leagues",
  security: SESSION_SECURITY,
  responses: describeJsonResponses(leaguesResponseSchema),
});

const standingsRoute = createRoute({
  method: 'get',
  path: '/leagues/{id}/standings',
  summary: "A league's table after a final round. Up to 200 teams fit on page 1",
  security: SESSION_SECURITY,
  request: { params: leagueParamsSchema, query: standingsQuerySchema },
  responses: describeJsonResponses(standingsResponseSchema),
});

export function createLeaguesRouter(
  services: LeaguesDependencies,
  requireSession: SessionMiddleware,
): Router {
  const leagueLoader = createLeagueLoader(services.accountClient, services.liveRound);
  const dependencies = { ...services, leagueLoader };
  const router = createRouter();
  router.openapi({ ...leaguesRoute, middleware: requireSession }, async (context) =>
    context.json(await importLeagues(dependencies, context.var.session), 200),
  );
  router.openapi({ ...standingsRoute, middleware: requireSession }, async (context) => {
    const query = { ...context.req.valid('query'), leagueId: context.req.valid('param').id };
    return context.json(await loadStandings(dependencies, context.var.session, query), 200);
  });
  return router;
}
