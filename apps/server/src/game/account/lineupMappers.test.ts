import { expect, test } from 'vitest';
import { assertSaveConfirmed, buildSaveRequestBody, gameOwnLineupSchema } from './lineupMappers';

function buildGamePlayer(playerId: number, positionId: number) {
  return { atleta_id: playerId, posicao_id: positionId, clube_id: 1, apelido: 'A', preco_num: 5 };
}

test('drops a captain and a luxury reserve who are not in the lineup', () => {
  const team = {
    patrimonio: 100,
    atletas: [buildGamePlayer(1, 1)],
    capitao_id: 8,
    reserva_luxo_id: 9,
  };

  expect(gameOwnLineupSchema.parse(team)).toMatchObject({
    lineup: [1],
    reserves: [],
    captainId: null,
    luxuryReserveId: null,
  });
});

test('keys the bench of a 3-4-3 by position ids 1, 3, 4 and 5', () => {
  const lineup = gameOwnLineupSchema.parse({
    patrimonio: 100,
    esquema_id: 1,
    atletas: [buildGamePlayer(1, 5)],
    capitao_id: 1,
    reservas: [5, 1, 4, 3].map((positionId) => buildGamePlayer(20 + positionId, positionId)),
  });

  expect(buildSaveRequestBody(lineup)).toEqual({
    esquema: 1,
    atletas: [1],
    capitao: 1,
    reservas: { 1: 21, 3: 23, 4: 24, 5: 25 },
  });
});

test('accepts the confirmation of a save', () => {
  const response = { status: 200, body: { mensagem: 'Time Escalado! Boa Sorte!' } };

  expect(() => assertSaveConfirmed(response)).not.toThrow();
});

test.each([
  ['lineup_refused', 200, { mensagem: 'Houve algum problema e seu time não foi escalado.' }],
  ['lineup_refused', 409, { mensagem: 'Time escalado acima do orçamento.' }],
  ['game_unavailable', 200, null],
  ['game_unavailable', 400, { mensagem: ' ' }],
])('throws %s for a save response %i %j', (code, status, body) => {
  expect(() => assertSaveConfirmed({ status, body })).toThrow(expect.objectContaining({ code }));
});
