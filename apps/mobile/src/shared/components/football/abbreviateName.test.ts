import { abbreviateName } from './abbreviateName';

test.each([
  ['Vitor Roque', 'Vitor Roque'],
  ['Matheus Pereira', 'M. Pereira'],
  ['Éverton Ribeiro', 'É. Ribeiro'],
  ['Zé Welingtonzinho', 'Zé Welingtonzinho'],
  ['Wellingtonzinho', 'Wellingtonzinho'],
])('abbreviates "%s" to "%s" for a maxLength of 11', (name, expected) => {
  expect(abbreviateName(name, 11)).toBe(expected);
});
