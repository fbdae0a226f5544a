import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAccountClient } from '../../../apps/server/src/game/account/accountClient';
import { createMutationArbitrary } from '../../support/server/arbitraries';

const CALLER = { credentials: { type: 'password', accessToken: 'id' }, priority: 'interactive' };
const PAGE_QUERY = { leagueId: 'firma', orderBy: 'championship', page: 1 };

const team = { time_id: 1, nome: 'Tigres', nome_cartola: 'Rafa' };
const player = { atleta_id: 1, clube_id: 1, posicao_id: 1, apelido: 'Rossi', preco_num: 5 };
const ownTeam = {
  time: team,
  atletas: [player],
  reservas: [player],
  esquema_id: 3,
  patrimonio: 100,
};
const league = { slug: 'firma', nome: 'Firma', total_times_liga: 1, sem_capitao: false };
const row = {
  ...team,
  patrimonio: 100,
  pontos: { mes: 50 },
  ranking: { mes: 1 },
  variacao: { mes: 0 },
};

test.each([
  ['fetchOwnTeam', [CALLER], ownTeam],
  ['fetchOwnLineup', [CALLER], ownTeam],
  ['fetchLeagues', [CALLER], { ligas: [league] }],
  ['fetchLeaguePage', [PAGE_QUERY, CALLER], { liga: league, times: [row], time_usuario: row }],
])('%s maps a generated response or throws an ApiError', async (method, parameters, validBody) => {
  async function getOutcome(body: unknown) {
    const client = createAccountClient({
      config: { gameWebLoginUrl: 'https://game.test' },
      transport: { send: async () => ({ status: 200, body }) },
    });
    return client[method](...parameters).then(
      () => 'mapped',
      (error) => error.name,
    );
  }

  expect(await getOutcome(validBody)).toBe('mapped');
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(validBody), async (body) => {
      expect(await getOutcome(body)).toBeOneOf(['mapped', 'ApiError']);
    }),
  );
});
