import '../../global.css';

import { useLocales } from 'expo-localization';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ClubsContext, ErrorBoundary, ToastProvider } from '@/shared/components';
import { LocaleProvider, resolveLocale } from '@/shared/i18n';
import { selectSettings, useAppSelector, useClubsById } from '@/state';

import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { theme, language } = useAppSelector(selectSettings);
  const locale = resolveLocale(language, useLocales());
  const clubsById = useClubsById();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={theme}>
          <LocaleProvider locale={locale}>
            <ErrorBoundary>
              <ClubsContext value={clubsById}>
                <ToastProvider>{children}</ToastProvider>
              </ClubsContext>
            </ErrorBoundary>
          </LocaleProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
