import { expect, test } from 'vitest';
import { gameClubsSchema } from './clubs';

test.each([
  ['fluminense', 'Fluminense'],
  ['sao-paulo', 'São Paulo'],
  ['atletico-mg', 'Atlético-MG'],
  ['atletico-pr', 'Athletico-PR'],
  [undefined, 'Tricolor'],
])('names the club with the slug %s and the nickname Tricolor %s', (slug, expected) => {
  const club = { id: 1, slug, nome: 'TRI', abreviacao: 'TRI', apelido: 'Tricolor' };

  expect(gameClubsSchema.parse({ 1: club })).toMatchObject([{ name: expected }]);
});
