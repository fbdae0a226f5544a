import type { Locale } from '@parciometro/domain';
import { startOfDay } from 'date-fns/startOfDay';
import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useNow } from '../hooks/useNow';
import { createI18n } from './createI18n';
import { createFormatters, type Formatters } from './formatters';

const DAY_CHANGE_CHECK_INTERVAL_MS = 60_000;

interface Localization {
  locale: Locale;
  formatters: Formatters;
}

const LocalizationContext = createContext<Localization | null>(null);

export function LocaleProvider({
  locale,
  children,
}: {
  locale: Locale;
  children: ReactNode;
}): ReactElement {
  const todayMs = startOfDay(useNow(DAY_CHANGE_CHECK_INTERVAL_MS)).getTime();
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const localization = useMemo(
    () => ({ locale, formatters: createFormatters(locale, todayMs) }),
    [locale, todayMs],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}

function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) {
    throw new Error('useLocale and useFormatters require an enclosing LocaleProvider');
  }
  return localization;
}

export function useLocale(): Locale {
  return useLocalization().locale;
}

export function useFormatters(): Formatters {
  return useLocalization().formatters;
}
