import type { Locale } from '../model';

const CONJUNCTIONS: Record<Locale, string> = { en: 'and', 'pt-BR': 'e' };

/** "A, B and C". Hermes has no Intl.ListFormat. */
export function formatNameList(names: readonly string[], locale: Locale): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} ${CONJUNCTIONS[locale]} ${names.at(-1)}`;
}
