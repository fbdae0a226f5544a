export { type ColorToken, useActiveScheme, useThemeColors } from './colors';
export { ThemeScope } from './ThemeScope';
export { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from './typography';
export { useNavigationTheme } from './useNavigationTheme';
