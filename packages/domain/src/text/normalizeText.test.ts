import { expect, test } from 'vitest';
import { normalizeText } from './normalizeText';

test('removes case, accents and extra spaces', () => {
  expect(normalizeText('  JOÃO  Gonçalves ')).toBe('joao goncalves');
});
