import { expect, test } from 'vitest';
import { standingsQuerySchema } from './leagues';
import { teamRoundsQuerySchema } from './teams';

test.each([
  ['omitted', {}],
  ['blank', { filter: '', period: '', page: '' }],
])('applies the defaults to %s query parameters', (_, query) => {
  expect(standingsQuerySchema.parse(query)).toEqual({ filter: 'championship', page: 1 });
});

test('parses comma-separated ids with spaces', () => {
  expect(teamRoundsQuerySchema.parse({ teamIds: '7, 12' }).teamIds).toEqual([7, 12]);
});

test.each(['1e3', '0x10', '-1', '1.5', '2147483648'])('rejects the id %s', (teamIds) => {
  expect(teamRoundsQuerySchema.safeParse({ teamIds }).success).toBe(false);
});
