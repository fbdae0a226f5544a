import { playersResponseSchema, teamSearchResponseSchema } from '@parciometro/contract';
import {
  livePlayerScoreSchema,
  marketStatusSchema,
  matchSchema,
  playerSchema,
  teamRoundSchema,
} from '@parciometro/domain';
import { noop } from 'es-toolkit';
import * as fc from 'fast-check';
import { Registry } from 'prom-client';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import * as z from 'zod';
import { checkGameRoutes } from '../../apps/server/src/game/checkRoutes';
import { createGameClient, type GameClient } from '../../apps/server/src/game/client';
import { createGameTransport } from '../../apps/server/src/game/transport';
import { startSimulator, type Simulator } from '../../dev/simulator';
import { createMutationArbitrary } from '../support/server/arbitraries';

const CALLER = { priority: 'bulk' } as const;
const TEAM_KEY = { season: 2026, round: 23, teamId: 1, isFinal: true };

let simulator: Simulator;

beforeAll(async () => {
  simulator = await startSimulator();
});
afterEach(() => simulator.clearFaults());
afterAll(() => simulator.stop());

async function listFailedRoutes() {
  const limits = { gameConcurrency: 4, gameRequestsPerSecond: 100, gameTimeoutMs: 20_000 };
  const config = { ...limits, gameApiUrl: simulator.url };
  const game = createGameClient(createGameTransport({ config, metrics: new Registry() }));
  const checks = await checkGameRoutes(game, 'Tigre');
  return checks.filter(({ isPassed }) => !isPassed).map(({ route }) => route);
}

test.each([
  {
    path: '/mercado/status',
    fetchValue: (game: GameClient) => game.fetchMarket(),
    schema: marketStatusSchema.omit({ fetchedAt: true, captainFactor: true }),
  },
  {
    path: '/atletas/pontuados',
    fetchValue: (game: GameClient) => game.fetchScores(),
    schema: z.object({ players: livePlayerScoreSchema.omit({ round: true }).array() }).nullable(),
  },
  {
    path: '/partidas',
    fetchValue: (game: GameClient) => game.fetchMatches(),
    schema: z.object({ matches: matchSchema.array() }),
  },
  {
    path: '/atletas/mercado',
    fetchValue: (game: GameClient) => game.fetchPlayerMarket(),
    schema: playersResponseSchema,
  },
  {
    path: '/times?q=Tigre',
    fetchValue: (game: GameClient) => game.searchTeams('Tigre', CALLER),
    schema: teamSearchResponseSchema,
  },
  {
    path: '/time/id/1/23',
    fetchValue: (game: GameClient) => game.fetchTeamRecord(TEAM_KEY, CALLER),
    schema: z.object({
      teamRound: teamRoundSchema.omit({
        livePoints: true,
        projectedPoints: true,
        playedCount: true,
      }),
      players: playerSchema.array(),
    }),
  },
])(
  'a mutated response of $path gives a valid value or a 502',
  async ({ path, fetchValue, schema }) => {
    const validBody = await (await fetch(simulator.url + path)).json();

    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(validBody), async (body) => {
        const send = async () => ({ status: 200, body });
        await fetchValue(createGameClient({ send, raisePriority: noop })).then(
          (value) => expect(schema.safeParse(value).error).toBeUndefined(),
          (error) => expect(error).toMatchObject({ code: 'game_unavailable' }),
        );
      }),
    );
  },
);

test('the route check passes on well-formed responses', async () => {
  expect(await listFailedRoutes()).toEqual([]);
});

test('the route check names a route whose entries have changed shape', async () => {
  const body = '{"rodada":24,"atletas":{"1":{"pontos":8}}}';
  simulator.injectFault('/atletas/pontuados', { body });

  expect(await listFailedRoutes()).toEqual(['/atletas/pontuados']);
});
