import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type ColorScheme, ColorSchemeContext, PALETTES, useActiveScheme } from './colors';

function createColorVariables(scheme: ColorScheme): ViewStyle {
  const colors = Object.entries(PALETTES[scheme]);
  return vars(Object.fromEntries(colors.map(([token, color]) => [`--color-${token}`, color])));
}

const COLOR_VARIABLES = {
  dark: createColorVariables('dark'),
  light: createColorVariables('light'),
};

interface ThemeScopeProps extends ViewProps {
  /** Defaults to the enclosing scheme, which a modal declares again for its own view tree. */
  scheme?: ColorScheme;
}

export function ThemeScope({ scheme, style, ...viewProps }: ThemeScopeProps): ReactElement {
  const enclosingScheme = useActiveScheme();
  const activeScheme = scheme ?? enclosingScheme;
  return (
    <ColorSchemeContext value={activeScheme}>
      <View {...viewProps} style={[COLOR_VARIABLES[activeScheme], style]} />
    </ColorSchemeContext>
  );
}
