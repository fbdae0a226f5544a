import type { Locale } from '@parciometro/domain';
import { getLocales } from 'expo-localization';
import { createInstance, type i18n, type TFunction } from 'i18next';

import { en } from './locales/en';
import { ptBR } from './locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = { en: { translation: en }, 'pt-BR': { translation: ptBR } };

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  // With bundled resources, initialization is synchronous. Text is never rendered as HTML.
  void instance.init({
    lng: locale,
    fallbackLng: false,
    resources: RESOURCES,
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function createTranslator(locale: Locale): TFunction {
  return createI18n(locale).t;
}

/** For 'system', the first of the device's preferred languages that the app has, else English. */
export function resolveLocale(
  language: Locale | 'system',
  deviceLocales: readonly { languageCode: string | null }[] = getLocales(),
): Locale {
  if (language !== 'system') {
    return language;
  }
  const preferred = deviceLocales.find(
    ({ languageCode }) => languageCode === 'pt' || languageCode === 'en',
  );
  return preferred?.languageCode === 'pt' ? 'pt-BR' : 'en';
}
