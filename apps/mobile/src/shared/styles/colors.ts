import { createContext, use } from 'react';

import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type ColorToken = keyof typeof palettes.dark;
type Palette = Record<ColorToken, string>;

export const PALETTES: Record<ColorScheme, Palette> = palettes;

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useActiveScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useThemeColors(): Palette {
  return PALETTES[useActiveScheme()];
}
