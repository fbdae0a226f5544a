import { errorCodeSchema } from '@parciometro/contract';
import { SCOUT_POINTS } from '@parciometro/domain';

import { createTranslator, resolveLocale } from './createI18n';
import { en } from './locales/en';
import { ptBR } from './locales/pt-BR';

function flattenTranslations(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(translations: object) {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );
}

test('both languages have the same keys with the same placeholders', () => {
  expect(listPlaceholders(ptBR)).toEqual(listPlaceholders(en));
});

// Hermes has no Intl.PluralRules, so the form for 0 must be explicit.
test('every plural has a _zero, a _one and an _other form', () => {
  const keys = flattenTranslations(en).map(([key]) => key);
  const pluralSuffix = /_(zero|one|other)$/;
  const requiredKeys = keys
    .filter((key) => pluralSuffix.test(key))
    .flatMap((key) =>
      ['_zero', '_one', '_other'].map((suffix) => key.replace(pluralSuffix, suffix)),
    );

  expect(requiredKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every error code of the contract has a message', () => {
  expect(errorCodeSchema.options.filter((code) => !(code in en.errors))).toEqual([]);
});

test('every weighted scout has a name', () => {
  expect(Object.keys(SCOUT_POINTS).filter((code) => !(code in en.common.scouts))).toEqual([]);
});

test('interpolates user text literally', () => {
  const t = createTranslator('en');

  expect(t('teams.following.added', { name: '<A> & $t(common.you) $&' })).toBe(
    '<A> & $t(common.you) $& added to Partials',
  );
});

test.each([
  [['pt'], 'pt-BR'],
  [['en', 'pt'], 'en'],
  [['es', 'pt', 'en'], 'pt-BR'],
  [['es'], 'en'],
])('resolves the device languages %j to %s', (languageCodes, expectedLocale) => {
  const deviceLocales = languageCodes.map((languageCode) => ({ languageCode }));

  expect(resolveLocale('system', deviceLocales)).toBe(expectedLocale);
});

test('the language setting overrides the device language', () => {
  expect(resolveLocale('en', [{ languageCode: 'pt' }])).toBe('en');
});
