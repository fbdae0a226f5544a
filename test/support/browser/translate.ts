import type { Locale } from '@parciometro/domain';
import { createInstance } from 'i18next';
import { en } from '../../../apps/mobile/src/shared/i18n/locales/en';
import { ptBR } from '../../../apps/mobile/src/shared/i18n/locales/pt-BR';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

// The app's own i18n module imports expo-localization, which does not load in Node.
export function loadTranslator(locale: Locale): Promise<Translate> {
  return createInstance().init({
    lng: locale,
    resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => {
      throw new RangeError(`Locale ${locale} has no key ${key}`);
    },
  });
}
