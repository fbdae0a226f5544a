import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  score: { fontSize: 34, lineHeight: 40, fontWeight: '900', letterSpacing: -0.5 },
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  points: { fontSize: 17, lineHeight: 22, fontWeight: '900' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tag: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Font scale limit of text that is already large, or whose box cannot grow (pitch, bars). */
export const CONSTRAINED_FONT_SCALE = 1.3;
export const MAX_FONT_SCALE = 2;
