import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, useColorScheme } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect } from 'react';

import { ThemeScope, useActiveScheme, useThemeColors } from '@/shared/styles';
import type { Settings } from '@/state';

function SystemAppearance(): ReactElement {
  const scheme = useActiveScheme();
  const { background } = useThemeColors();
  // The window's colour shows behind the keyboard and during screen transitions.
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}

export function ThemeProvider({
  theme,
  children,
}: {
  theme: Settings['theme'];
  children: ReactNode;
}): ReactElement {
  const { colorScheme: deviceScheme } = useColorScheme();
  // Scroll indicators, share sheets and other system views follow the app's native appearance.
  useLayoutEffect(() => colorScheme.set(theme), [theme]);
  return (
    <ThemeScope scheme={theme === 'system' ? deviceScheme : theme} className="flex-1 bg-background">
      <SystemAppearance />
      {children}
    </ThemeScope>
  );
}
