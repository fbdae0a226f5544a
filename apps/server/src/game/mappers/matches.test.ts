import { expect, test } from 'vitest';
import { gameMatchesSchema } from './matches';

const NO_SCORE = { placar_oficial_mandante: null, placar_oficial_visitante: null };

function buildGameMatch(minutesSinceKickoff: number, overrides: object = {}) {
  return {
    partida_id: 1,
    clube_casa_id: 7,
    clube_visitante_id: 8,
    timestamp: Math.floor(Date.now() / 1000) - minutesSinceKickoff * 60,
    valida: true,
    placar_oficial_mandante: 1,
    placar_oficial_visitante: 0,
    ...overrides,
  };
}

function mapMatches(...partidas: unknown[]) {
  return gameMatchesSchema.parse({ rodada: 24, partidas }).matches;
}

test.each([
  ['scheduled', -30, { ...NO_SCORE, status_transmissao_tr: 'EM_ANDAMENTO' }],
  ['inPlay', 1, { ...NO_SCORE, periodo_tr: 'PRIMEIRO_TEMPO' }],
  ['inPlay', 170, {}],
  ['finished', 190, {}],
  ['inPlay', 190, { periodo_tr: 'SEGUNDO_TEMPO' }],
  ['finished', 115, { periodo_tr: 'POS_JOGO' }],
  ['finished', 115, { status_transmissao_tr: 'ENCERRADA' }],
])('is %s at %i minutes from kick-off with %j', (expected, minutes, overrides) => {
  expect(mapMatches(buildGameMatch(minutes, overrides))[0].status).toBe(expected);
});

test('keeps a null score as null, not 0', () => {
  expect(mapMatches(buildGameMatch(1, NO_SCORE))).toMatchObject([
    { homeScore: null, awayScore: null },
  ]);
});

test.each([
  ['INICIADO', '2026-08-23T20:03:00.000Z'],
  ['PAUSADO', null],
])('with the clock %s, periodStartedAt is %s', (clockStatus, expected) => {
  const match = buildGameMatch(70, {
    periodo_tr: 'SEGUNDO_TEMPO',
    status_cronometro_tr: clockStatus,
    inicio_cronometro_tr: '2026-08-23T20:03:00.000Z',
  });

  expect(mapMatches(match)).toMatchObject([{ period: 'secondHalf', periodStartedAt: expected }]);
});

test('omits a malformed match and keeps the others', () => {
  const malformedMatch = buildGameMatch(0, { partida_id: 2, timestamp: 1e300 });

  expect(mapMatches(malformedMatch, buildGameMatch(0))).toMatchObject([{ matchId: 1 }]);
});
