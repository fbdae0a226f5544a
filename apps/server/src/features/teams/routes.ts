import { createRoute } from '@hono/zod-openapi';
import {
  correctionsResponseSchema,
  roundQuerySchema,
  teamHistoryResponseSchema,
  teamParamsSchema,
  teamRoundResponseSchema,
  teamRoundsQuerySchema,
  teamRoundsResponseSchema,
  teamSearchQuerySchema,
  teamSearchResponseSchema,
  type TeamRoundsResponse,
} from '@parciometro/contract';
import type { GameClient } from '../../game/client';
import { hasErrorCode } from '../../shared/apiError';
import type { Database } from '../../shared/database';
import { createRouter, describeJsonResponses, type Router } from '../../shared/http/router';
import type { LiveRound } from '../scores/liveRound';
import { loadCorrections } from './corrections';
import { loadTeamHistory } from './history';
import type { RecordLoader } from './recordLoader';
import { createTeamSearch } from './search';
import type { TeamRoundService, TeamRoundsResult } from './teamRoundService';

/** Leaves the response time to arrive within 5 seconds. */
const BULK_TIMEOUT_MS = 4_300;

const searchRoute = createRoute({
  method: 'get',
  path: '/teams/search',
  summary: 'Teams whose name matches a text',
  request: { query: teamSearchQuerySchema },
  responses: describeJsonResponses(teamSearchResponseSchema),
});

const roundRoute = createRoute({
  method: 'get',
  path: '/teams/{id}/round',
  summary: "A team's lineup and totals in one round",
  request: { params: teamParamsSchema, query: roundQuerySchema },
  responses: describeJsonResponses(teamRoundResponseSchema),
});

const bulkRoute = createRoute({
  method: 'get',
  path: '/team-rounds',
  summary: 'One round of up to 200 teams, as far as it is ready within 5 seconds',
  request: { query: teamRoundsQuerySchema },
  responses: describeJsonResponses(teamRoundsResponseSchema),
});

const historyRoute = createRoute({
  method: 'get',
  path: '/teams/{id}/history',
  summary: "A team's points and value in each final round",
  request: { params: teamParamsSchema },
  responses: describeJsonResponses(teamHistoryResponseSchema),
});

const correctionsRoute = createRoute({
  method: 'get',
  path: '/teams/{id}/corrections',
  summary: "Why a team's official total differs from its last partial",
  request: { params: teamParamsSchema, query: roundQuerySchema },
  responses: describeJsonResponses(correctionsResponseSchema),
});

interface TeamsDependencies {
  database: Database;
  game: GameClient;
  liveRound: LiveRound;
  loadRecords: RecordLoader;
  teamRounds: TeamRoundService;
}

/** With nothing to send, maintenance or the address's limit is the response to the whole request. */
function buildBulkResponse({ failures, ...result }: TeamRoundsResult): TeamRoundsResponse {
  const refusal = failures.find(({ error }) => hasErrorCode(error, 'maintenance', 'rate_limited'));
  const isEmpty = result.teamRounds.length === 0 && result.pendingTeamIds.length === 0;
  if (refusal && isEmpty) throw refusal.error;
  return { ...result, failedTeamIds: failures.map(({ teamId }) => teamId) };
}

export function createTeamsRouter(dependencies: TeamsDependencies): Router {
  const { database, game, liveRound, loadRecords, teamRounds } = dependencies;
  const searchTeams = createTeamSearch(game);
  const router = createRouter();

  router.openapi(searchRoute, async ({ req, json, var: { clientAddress } }) =>
    json(await searchTeams({ text: req.valid('query').q, clientAddress }), 200),
  );

  router.openapi(roundRoute, async ({ req, json, var: { clientAddress } }) => {
    const request = { ...req.valid('query'), teamId: req.valid('param').id, clientAddress };
    return json(await teamRounds.loadOne(request), 200);
  });

  router.openapi(bulkRoute, async ({ req, json, var: { clientAddress } }) => {
    const result = await teamRounds.load({
      ...req.valid('query'),
      clientAddress,
      priority: 'bulk',
      timeoutMs: BULK_TIMEOUT_MS,
    });
    return json(buildBulkResponse(result), 200);
  });

  router.openapi(historyRoute, async ({ req, json, var: { clientAddress } }) => {
    const request = { teamId: req.valid('param').id, clientAddress };
    return json(await loadTeamHistory(loadRecords, liveRound.requireState().market, request), 200);
  });

  router.openapi(correctionsRoute, async ({ req, json, var: { clientAddress } }) => {
    const request = { ...req.valid('query'), teamId: req.valid('param').id, clientAddress };
    const official = await teamRounds.loadOne(request);
    const { captainFactor } = liveRound.requireState().market;
    return json(await loadCorrections(database, official, captainFactor), 200);
  });

  return router;
}
