import { range, sumBy } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { TEST_LOGINS } from '../testLogins';
import { LEAGUES, startSimulator, TEAM_IDS, type SimulatorOptions } from './index';

async function startForTest(options?: SimulatorOptions) {
  const simulator = await startSimulator({ startRound: 2, ...options });
  onTestFinished(simulator.stop);
  const headers = { Authorization: `Bearer ${simulator.issueTokens(1).access_token}` };
  const get = (path) => fetch(simulator.url + path, { headers });
  const getJson = async (path) => (await get(path)).json();
  const post = (path, body) => fetch(simulator.url + path, { method: 'POST', headers, body });
  return { ...simulator, get, getJson, post };
}

function buildSaveBody(lineup, overrides = {}) {
  return JSON.stringify({
    esquema: lineup.formationId,
    atletas: lineup.starterIds,
    capitao: lineup.captainId,
    ...overrides,
  });
}

describe('market', () => {
  test('opens with five matches finished, two in play and three scheduled', async () => {
    const simulator = await startForTest();

    const { partidas } = await simulator.getJson('/partidas');

    expect(partidas.map((match) => match.periodo_tr)).toEqual([
      ...Array(5).fill('POS_JOGO'),
      'SEGUNDO_TEMPO',
      'PRIMEIRO_TEMPO',
      '',
      '',
      '',
    ]);
  });

  test('advances from the last round into a new season', async () => {
    const simulator = await startForTest({ startRound: 38 });

    expect(range(4).map(() => simulator.advanceMarket())).toMatchObject([
      { season: 2026, round: 38, state: 'maintenance' },
      { season: 2026, round: 38, state: 'seasonOver' },
      { season: 2027, round: 1, state: 'open' },
      { season: 2027, round: 1, state: 'closed' },
    ]);
  });

  test('serves the market status in place of a team during maintenance', async () => {
    const simulator = await startForTest({ startState: 'maintenance' });

    expect(await simulator.getJson('/time/id/1/1')).toMatchObject({ status_mercado: 4 });
  });
});

describe('scores', () => {
  test('has two starters of team 1 in play at the default start', async () => {
    const simulator = await startForTest({ startRound: 24 });

    expect(simulator.listPlayersInPlay(1)).toHaveLength(2);
  });

  test('reaches the same result whether or not the round was played minute by minute', async () => {
    const [first, second] = await Promise.all([startForTest(), startForTest()]);

    first.playMinutes(70);
    for (const simulator of [first, second]) {
      simulator.advanceMarket();
      simulator.advanceMarket();
    }

    expect(first.getOfficialResult(1, 2)).toEqual(second.getOfficialResult(1, 2));
  });

  test('adds 8 points for a goal and restores every score when it is annulled', async () => {
    const simulator = await startForTest();
    const [{ playerId }] = simulator.listPlayersInPlay();
    const initial = await simulator.getJson('/atletas/pontuados');

    simulator.scoreGoal(playerId);
    const scored = await simulator.getJson('/atletas/pontuados');
    simulator.annulGoal(playerId);

    expect(scored.atletas[playerId].pontuacao - initial.atletas[playerId].pontuacao).toBeCloseTo(8);
    expect(await simulator.getJson('/atletas/pontuados')).toEqual(initial);
  });

  test('serves a final total that is the sum of the final lineup', async () => {
    const simulator = await startForTest();

    for (const teamId of LEAGUES.office.teamIds) {
      const team = await simulator.getJson(`/time/id/${teamId}/1`);
      const total = sumBy(
        team.atletas,
        (player) => player.pontos_num * (player.atleta_id === team.capitao_id ? 1.5 : 1),
      );
      expect(team.pontos).toBeCloseTo(total);
    }
  });

  test.each([
    ['/atletas/mercado', 365_000],
    ['/atletas/pontuados/23', 84_000],
    ['/partidas', 17_000],
    ['/time/id/1/23', 8_500],
  ])('serves %s with at least the %i bytes of a real response', async (path, byteCount) => {
    const simulator = await startForTest({ startRound: 24 });

    const body = await (await simulator.get(path)).arrayBuffer();

    expect(body.byteLength).toBeGreaterThan(byteCount);
  });
});

describe('teams and leagues', () => {
  test('searches without regard to case or accents', async () => {
    const simulator = await startForTest();

    expect(await simulator.getJson('/times?q=GALACTICOS')).toMatchObject([
      { nome: 'Galácticos do Zé' },
    ]);
  });

  test('serves no players and no points for the team without a lineup', async () => {
    const simulator = await startForTest();

    expect(await simulator.getJson(`/time/id/${TEAM_IDS.noLineup}/1`)).toMatchObject({
      atletas: [],
      pontos: null,
    });
  });

  test('serves positions 21 to 24 on the second page of a league of 24', async () => {
    const simulator = await startForTest();

    const { times } = await simulator.getJson(
      `/auth/liga/${LEAGUES.friends.slug}?page=2&orderBy=patrimonio`,
    );

    expect(times.map((team) => team.ranking.patrimonio)).toEqual([21, 22, 23, 24]);
  });

  test('stores a saved lineup', async () => {
    const simulator = await startForTest({ startRound: 1, startState: 'open' });
    const lineup = simulator.getLineup(2);

    await simulator.post('/auth/time/salvar', buildSaveBody(lineup));

    expect(simulator.getLineup(1)).toEqual({ ...lineup, reserveIds: [], luxuryReserveId: null });
  });

  test.each([
    ['closed', {}, 'O mercado está fechado.'],
    ['open', { esquema: 9 }, 'A escalação não corresponde ao esquema escolhido.'],
    ['open', { capitao: 1 }, 'Escolha um capitão entre os jogadores titulares.'],
    ['open', { reserva_luxo_id: 1 }, 'O Reserva de Luxo deve estar no banco.'],
  ])('refuses a save with the market %s and %o', async (startState, overrides, mensagem) => {
    const simulator = await startForTest({ startState });

    const response = await simulator.post(
      '/auth/time/salvar',
      buildSaveBody(simulator.getLineup(1), overrides),
    );

    expect([response.status, await response.json()]).toEqual([409, { mensagem }]);
  });
});

describe('sign-in', () => {
  test.each([
    ['a valid login', TEST_LOGINS.password, 200],
    ['a wrong password', { ...TEST_LOGINS.password, password: 'wrong' }, 401],
    ['the captcha login', TEST_LOGINS.captcha, 406],
  ])('sets the status for %s', async (_, { email, password }, status) => {
    const simulator = await startForTest();

    const response = await simulator.post(
      '/api/authentication',
      JSON.stringify({ payload: { email, password, serviceId: 4728 } }),
    );

    expect(response.status).toBe(status);
  });

  test('accepts a refresh token once', async () => {
    const simulator = await startForTest();
    const form = new URLSearchParams({
      grant_type: 'refresh_token',
      client_id: 'cartola-web@apps.globoid',
      refresh_token: simulator.issueTokens(1).refresh_token,
    });

    const responses = [await simulator.post('/token', form), await simulator.post('/token', form)];

    expect(responses.map(({ status }) => status)).toEqual([200, 400]);
  });
});

describe('faults', () => {
  test('applies a fault to the given number of requests', async () => {
    const simulator = await startForTest();
    simulator.injectFault('/partidas', { status: 429, retryAfterSeconds: 3, count: 1 });

    const responses = [await simulator.get('/partidas'), await simulator.get('/partidas')];

    expect(responses.map(({ status, headers }) => [status, headers.get('Retry-After')])).toEqual([
      [429, '3'],
      [200, null],
    ]);
  });

  test('stores a lineup whose response is replaced when isRequestHandled is set', async () => {
    const simulator = await startForTest({ startState: 'open' });
    simulator.injectFault('/auth/time/salvar', { status: 504, isRequestHandled: true });

    const response = await simulator.post(
      '/auth/time/salvar',
      buildSaveBody(simulator.getLineup(1)),
    );

    expect([response.status, simulator.getLineup(1).reserveIds]).toEqual([504, []]);
  });
});
