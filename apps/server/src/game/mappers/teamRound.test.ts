import { expect, test } from 'vitest';
import { mapTeamRecord } from './teamRound';

const STARTER = {
  atleta_id: 15,
  apelido: 'Caio',
  clube_id: 7,
  posicao_id: 5,
  preco_num: 12.3,
  foto: 'https://images.test/FORMATO.png',
  pontos_num: 9.2,
  entrou_em_campo: true,
  scout: { G: 1, FD: 1 },
};

function mapRecord(isFinal: boolean, overrides: object = {}) {
  const body = {
    time: { time_id: 3, nome: 'Tigres\u0000 ', nome_cartola: 'Rafa' },
    atletas: [STARTER],
    esquema_id: 1,
    pontos: 96.85986328125,
    patrimonio: 112.45,
    variacao_patrimonio: -1.2,
    ...overrides,
  };
  return mapTeamRecord(body, { season: 2026, round: 24, teamId: 3, isFinal });
}

test('rounds the official total to hundredths', () => {
  expect(mapRecord(true).teamRound.finalPoints).toBe(96.86);
});

test('takes the value change and the scores of a final round from the response', () => {
  expect(mapRecord(true).teamRound).toMatchObject({
    valueChange: -1.2,
    scores: [{ playerId: 15, round: 24, hasPlayed: true, points: 9.2, scouts: { G: 1, FD: 1 } }],
  });
});

test("ignores the previous round's results in a round in progress", () => {
  expect(mapRecord(false).teamRound).toMatchObject({
    finalPoints: null,
    valueChange: null,
    scores: null,
  });
});

test('gives a team without a lineup no total, not 0', () => {
  expect(mapRecord(true, { atletas: [], pontos: 0 }).teamRound.finalPoints).toBeNull();
});

test('rejects a final lineup that has no total', () => {
  expect(() => mapRecord(true, { pontos: null })).toThrow('pontos: expected the total');
});

test('drops a luxury reserve who is not on the bench', () => {
  expect(mapRecord(false, { reserva_luxo_id: 99 }).teamRound.luxuryReserveId).toBeNull();
});

test('removes control characters and trailing spaces from a name', () => {
  expect(mapRecord(false).teamRound.team.name).toBe('Tigres');
});

test('maps the formation id, the position id and the photo size', () => {
  expect(mapRecord(false)).toMatchObject({
    teamRound: { formation: '3-4-3' },
    players: [{ position: 'FWD', photoUrl: 'https://images.test/140x140.png' }],
  });
});

test('keeps a starter with malformed details in the lineup', () => {
  const { teamRound } = mapRecord(false, {
    atletas: [STARTER, { atleta_id: 16, posicao_id: 'x' }],
  });

  expect(teamRound.lineup).toEqual([15, 16]);
});

test('keeps the position and club of a player without a nickname or a price', () => {
  const { players } = mapRecord(false, {
    atletas: [{ atleta_id: 16, posicao_id: 4, clube_id: 7 }],
  });

  expect(players).toMatchObject([{ playerId: 16, position: 'MID', clubId: 7 }]);
});

test('rejects a lineup with a starter who has no id', () => {
  expect(() => mapRecord(false, { atletas: [STARTER, {}] })).toThrow('atletas.1.atleta_id');
});
