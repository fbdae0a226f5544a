import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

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
  const deviceScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <ThemeScope scheme={theme === 'system' ? deviceScheme : theme} className="flex-1 bg-background">
      <SystemAppearance />
      {children}
    </ThemeScope>
  );
}
