import { expect, test } from 'vitest';
import { parseFeedDate } from './parseFeedDate';

test.each([
  'Sat, 02 May 2026 17:30:00 GMT',
  'Sat, 02 May 2026 17:30:00 -0000',
  'Sat, 2 May 26 13:30 EDT',
  'Sáb, 02 Mai 2026 14:30:00 -0300',
  'SÁB, 02 MAI 2026 14:30:00 BRT',
  'sáb., 02 mai. 2026 14:30:00 GMT-3',
  'sábado, 2 de maio de 2026 às 14h30',
  'May 2, 2026 2:30 PM',
  '2026-05-02T17:30:00.000Z',
  '2026-05-02T19:30:00+02:00',
  '2026-05-02T14:30:00-03',
  '2026-05-02 14:30:00',
  '02/05/2026 - 14:30',
])('parses "%s"', (text) => {
  expect(parseFeedDate(text)).toBe('2026-05-02T17:30:00.000Z');
});

test.each([
  ['Fev', '02'],
  ['março', '03'],
  ['Abr', '04'],
  ['Ago', '08'],
  ['Set', '09'],
  ['Out', '10'],
  ['Dez', '12'],
])('reads the Portuguese month %s', (name, month) => {
  expect(parseFeedDate(`10 ${name} 2026`)).toBe(`2026-${month}-10T03:00:00.000Z`);
});

test.each(['', 'ontem', '13/13/2026', '02 Xyz 2026', '2026-05-02 25:61', '1970-01-01T00:00:00Z'])(
  'returns null for "%s"',
  (text) => {
    expect(parseFeedDate(text)).toBeNull();
  },
);
