import { buildFileName } from './buildFileName';

test.each([
  ['Taça do Zé 2026', 'parciometro-taca-do-ze-2026-2026-08-23.json'],
  ['../Série A/B?', 'parciometro-serie-a-b-2026-08-23.json'],
  ['🏆', 'parciometro-2026-08-23.json'],
])('builds a file name without path characters from %s', (title, expected) => {
  expect(buildFileName(title, new Date(2026, 7, 23))).toBe(expected);
});
