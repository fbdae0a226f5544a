import { expect, test } from 'vitest';
import { gameScoresSchema } from './scores';

const ENTRY = { apelido: 'Caio ', clube_id: 7, pontuacao: 9.2, entrou_em_campo: true, scout: null };

function mapPlayers(atletas: object) {
  return gameScoresSchema.parse({ rodada: 24, atletas })?.players;
}

test('maps an entry, rounding its points and omitting zero counts', () => {
  const entry = { ...ENTRY, pontuacao: 4.470000000000001, scout: { G: 1, A: 0 } };

  expect(mapPlayers({ 15: entry })).toEqual([
    { playerId: 15, nickname: 'Caio', clubId: 7, hasPlayed: true, points: 4.47, scouts: { G: 1 } },
  ]);
});

test('does not count a coach who is listed before his match as having played', () => {
  expect(mapPlayers({ 15: { ...ENTRY, entrou_em_campo: false } })?.[0].hasPlayed).toBe(false);
});

test.each([
  null,
  { ...ENTRY, pontuacao: null },
  { ...ENTRY, pontuacao: '9,2' },
  { ...ENTRY, scout: { G: 'one' } },
  { ...ENTRY, scout: { G: 1e9 } },
])('omits the malformed entry %j and keeps the others', (entry) => {
  expect(mapPlayers({ 15: entry, 16: ENTRY })).toMatchObject([{ playerId: 16 }]);
});

test.each([null, {}, { mensagem: 'Indisponível' }, { rodada: 24, atletas: [] }])(
  'maps the body %j to no scores',
  (body) => {
    expect(gameScoresSchema.parse(body)).toBeNull();
  },
);

test('rejects scores that name no round', () => {
  expect(gameScoresSchema.safeParse({ atletas: { 15: ENTRY } }).success).toBe(false);
});
