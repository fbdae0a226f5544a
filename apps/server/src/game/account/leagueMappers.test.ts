import { expect, test } from 'vitest';
import { gameLeaguePageSchema, gameLeaguesSchema } from './leagueMappers';

const TEAM = { time_id: 1, nome: 'Tigres ' };

function parsePage(times: unknown[]) {
  return gameLeaguePageSchema.parse({ liga: { total_times_liga: 2 }, times });
}

test('requires only the slug and name of a league, and omits a malformed one', () => {
  expect(gameLeaguesSchema.parse({ ligas: [null, { slug: 'firma', nome: 'Firma' }] })).toEqual([
    { leagueId: 'firma', name: 'Firma', imageUrl: null, teamCount: 0, hasCaptainBonus: true },
  ]);
});

test('does not read an error body as an empty list of leagues', () => {
  expect(gameLeaguesSchema.safeParse({ mensagem: 'Erro.' }).success).toBe(false);
});

test('maps the totals, positions and changes of each filter', () => {
  const row = {
    ...TEAM,
    patrimonio: 112.45,
    pontos: { campeonato: 900, turno: 400, mes: 200, rodada: 96.85986328125, capitao: null },
    ranking: { campeonato: 1, turno: 2, mes: 3, rodada: 4, patrimonio: 5 },
    variacao: { campeonato: 3, turno: 0, mes: -2, patrimonio: 1 },
  };

  expect(parsePage([row]).members[0]?.standings).toEqual({
    championship: { points: 900, position: 1, positionChange: 3 },
    half: { points: 400, position: 2, positionChange: 0 },
    month: { points: 200, position: 3, positionChange: -2 },
    round: { points: 96.86, position: 4, positionChange: null },
    patrimony: { points: 112.45, position: 5, positionChange: 1 },
  });
});

test('keeps a team without a result', () => {
  const { members } = parsePage([{ ...TEAM, pontos: null, ranking: { campeonato: 0 } }]);

  expect(members).toMatchObject([
    { team: { name: 'Tigres' }, standings: { championship: { points: null, position: null } } },
  ]);
});

test('omits a malformed row but counts it in rowCount', () => {
  const page = parsePage([{ time_id: 'invalid' }, TEAM]);

  expect(page).toMatchObject({ members: [{ team: { teamId: 1 } }], rowCount: 2, userMember: null });
});
