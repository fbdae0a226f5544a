import { buildLineupDraft } from '@parciometro/builders';
import {
  lineupRequestSchema,
  lineupResponseSchema,
  teamHistoryResponseSchema,
  type LineupResponse,
  type TeamHistoryResponse,
} from '@parciometro/contract';
import {
  computeBalance,
  findPlayers,
  indexByPlayerId,
  type LineupDraft,
} from '@parciometro/domain';
import type { FakeServer } from '../createFakeServer';

export interface FakeLineup {
  savedDraft: LineupDraft;
  budget: number;
}

/** Serves GET and PUT /lineup from the returned object, which a test can read and change. */
export function serveLineup(
  server: FakeServer,
  { savedDraft = buildLineupDraft(), budget = 100 }: Partial<FakeLineup> = {},
): FakeLineup {
  const fakeLineup = { savedDraft, budget };

  function buildResponse(): LineupResponse {
    const draft = fakeLineup.savedDraft;
    const context = {
      playersById: indexByPlayerId(server.data.players),
      budget: fakeLineup.budget,
    };
    return {
      ...draft,
      season: server.data.market.season,
      round: server.data.market.round,
      budget: context.budget,
      balance: computeBalance(draft, context),
      players: findPlayers([...draft.lineup, ...draft.reserves], context),
    };
  }

  server.route('GET /lineup', lineupResponseSchema, buildResponse);
  server.route('PUT /lineup', lineupResponseSchema, async ({ req }) => {
    fakeLineup.savedDraft = lineupRequestSchema.parse(await req.json());
    return buildResponse();
  });
  return fakeLineup;
}

export function serveTeamHistory(server: FakeServer, history: TeamHistoryResponse): void {
  server.route('GET /teams/:id/history', teamHistoryResponseSchema, () => history);
}
