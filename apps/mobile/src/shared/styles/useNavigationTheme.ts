import { DefaultTheme, type Theme } from '@react-navigation/native';

import { type ColorScheme, PALETTES, useActiveScheme } from './colors';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const palette = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accentText,
      background: palette.background,
      card: palette.tabBar,
      text: palette.textPrimary,
      border: palette.divider,
      notification: palette.negative,
    },
  };
}

const NAVIGATION_THEMES = {
  dark: createNavigationTheme('dark'),
  light: createNavigationTheme('light'),
};

export function useNavigationTheme(): Theme {
  return NAVIGATION_THEMES[useActiveScheme()];
}
