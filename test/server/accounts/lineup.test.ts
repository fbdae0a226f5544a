import { lineupResponseSchema, type LineupResponse } from '@parciometro/contract';
import { sumDecimals, type LineupDraft, type MarketPlayer } from '@parciometro/domain';
import { sortBy } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { TEAM_IDS } from '../../../dev/simulator';
import { startServerForTest, startTestServer, type TestServer } from '../../support/server';
import { signInWithTokens } from './signIn';

const SAVE_PATH = '/auth/time/salvar';

let server: TestServer;
let token: string;
let playersByPrice: MarketPlayer[];

beforeAll(async () => {
  server = await startTestServer({
    simulator: { teamCount: 30, startState: 'open' },
    environment: { GAME_TIMEOUT_MS: '3000' },
  });
  token = await signInWithTokens(server);
  playersByPrice = sortBy((await server.request('/players')).body.players, ['price']);
});
beforeEach(() => {
  server.simulator.clearFaults();
  server.simulator.clearRequests();
});
afterAll(() => server.stop());

/** A 3-4-3 whose reserves are the first player of each position, and whose starters follow them. */
function buildDraft(players = playersByPrice): LineupDraft {
  const positionGroups = Object.entries({ GK: 1, DEF: 3, MID: 4, FWD: 3, COACH: 1 }).map(
    ([position, starterCount]) =>
      players
        .filter((player) => player.position === position)
        .slice(0, starterCount + 1)
        .map(({ playerId }) => playerId),
  );
  const lineup = positionGroups.flatMap((playerIds) => playerIds.slice(1));
  const reserves = positionGroups.slice(0, -1).map(([playerId]) => playerId);
  return {
    formation: '3-4-3',
    lineup,
    reserves,
    captainId: lineup[5],
    luxuryReserveId: reserves[2],
  };
}

function putLineup(draft: LineupDraft, headers = {}) {
  return server.request('/lineup', { method: 'PUT', json: draft, token, headers });
}

async function getLineup(sessionToken = token): Promise<LineupResponse> {
  const { body } = await server.request('/lineup', { token: sessionToken });
  return lineupResponseSchema.parse(body);
}

test('gives the patrimony as the budget, and its unspent part as the balance', async () => {
  const { round, budget, balance, lineup, players } = await getLineup();

  const starters = players.filter(({ playerId }) => lineup.includes(playerId));
  expect(round).toBe(24);
  expect(starters).toHaveLength(12);
  expect(budget).toBe(server.simulator.getOfficialResult(1, 23).value);
  expect(sumDecimals([balance, ...starters.map(({ price }) => price)])).toBe(budget);
});

test('gives a team without a lineup its whole budget as the balance', async () => {
  const response = await getLineup(await signInWithTokens(server, TEAM_IDS.noLineup));

  expect(response).toMatchObject({ lineup: [], captainId: null, budget: 100, balance: 100 });
});

test('saves the starters, captain, bench and luxury reserve in the game', async () => {
  const draft = buildDraft();

  const { body } = await putLineup(draft);

  expect(lineupResponseSchema.parse(body)).toMatchObject(draft);
  expect(server.simulator.getLineup(1)).toEqual({
    formationId: 1,
    starterIds: draft.lineup,
    captainId: draft.captainId,
    reserveIds: draft.reserves,
    luxuryReserveId: draft.luxuryReserveId,
  });
});

test('refuses a lineup over budget without sending it', async () => {
  const { status, body } = await putLineup(buildDraft(playersByPrice.toReversed()));

  expect(status).toBe(422);
  expect(body.message).toMatch(/^Acima do orçamento em C\$ \d+,\d\d\.$/);
  expect(server.simulator.countRequests(SAVE_PATH)).toBe(0);
});

test.each([
  ['en-US,en;q=0.9', 'Choose a captain among the starters.'],
  ['pt-BR,en;q=0.5', 'Escolha um capitão entre os titulares.'],
  ['de', 'Escolha um capitão entre os titulares.'],
])('translates its refusal for Accept-Language %s', async (language, message) => {
  const draft = { ...buildDraft(), captainId: null };

  const { body } = await putLineup(draft, { 'Accept-Language': language });

  expect(body).toEqual({ code: 'lineup_refused', message });
});

test.each([409, 200])("passes on the game's refusal with status %i as is", async (status) => {
  const message = 'Seu time não foi escalado: <b>"atleta" indisponível</b> ⚽';
  server.simulator.injectFault(SAVE_PATH, { status, body: JSON.stringify({ mensagem: message }) });

  expect(await putLineup(buildDraft())).toMatchObject({ status: 422, body: { message } });
});

test.each([{ status: 500 }, { status: 429, retryAfterSeconds: 1 }, { body: 'Overloaded' }])(
  'does not repeat a save that gives %j',
  async (fault) => {
    server.simulator.injectFault(SAVE_PATH, fault);

    expect((await putLineup(buildDraft())).status).toBe(502);
    expect(server.simulator.countRequests(SAVE_PATH)).toBe(1);
  },
);

test('reads back a save that the game stored but did not confirm in time', async () => {
  const draft = { ...buildDraft(), captainId: buildDraft().lineup[0] };
  server.simulator.injectFault(SAVE_PATH, { isRequestHandled: true, delayMs: 5_000 });

  const { status } = await putLineup(draft);

  expect(status).toBe(502);
  expect((await getLineup()).captainId).toBe(draft.captainId);
  expect(server.simulator.countRequests(SAVE_PATH)).toBe(1);
});

test('sends no save while the market is closed or under maintenance', async () => {
  const closedServer = await startServerForTest({ simulator: { teamCount: 30 } });
  const options = {
    method: 'PUT',
    json: buildDraft(),
    token: await signInWithTokens(closedServer),
  };

  const closedResponse = await closedServer.request('/lineup', options);
  await closedServer.advanceMarket();
  const maintenanceResponse = await closedServer.request('/lineup', options);

  expect(closedResponse).toMatchObject({
    status: 422,
    body: { message: 'O mercado está fechado. A escalação não pode ser alterada.' },
  });
  expect(maintenanceResponse.status).toBe(503);
  expect(closedServer.simulator.countRequests(SAVE_PATH)).toBe(0);
});
