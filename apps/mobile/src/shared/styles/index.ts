export { type ColorToken, useActiveScheme, useThemeColors } from './colors';
export { ThemeScope } from './ThemeScope';
export { type TextVariant, TYPOGRAPHY } from './typography';
export { useNavigationTheme } from './useNavigationTheme';
