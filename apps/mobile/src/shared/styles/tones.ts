import type { ColorToken } from './colors';

export type Tone = 'neutral' | 'accent' | 'positive' | 'negative' | 'warning' | 'info';

interface ToneStyle {
  color: ColorToken;
  backgroundClassName: string;
}

export const TINTED_TONES: Record<Tone, ToneStyle> = {
  neutral: { color: 'textPrimary', backgroundClassName: 'bg-surfaceRaised' },
  accent: { color: 'accentText', backgroundClassName: 'bg-accentSubtle' },
  positive: { color: 'positive', backgroundClassName: 'bg-positiveSubtle' },
  negative: { color: 'negative', backgroundClassName: 'bg-negativeSubtle' },
  warning: { color: 'warning', backgroundClassName: 'bg-warningSubtle' },
  info: { color: 'info', backgroundClassName: 'bg-infoSubtle' },
};

export const PILL_TONES: Record<Tone, ToneStyle> = {
  ...TINTED_TONES,
  accent: { color: 'onAccent', backgroundClassName: 'bg-accent' },
};

export const PITCH_TONES: Record<Tone, ToneStyle> = {
  ...PILL_TONES,
  neutral: { color: 'textPrimary', backgroundClassName: 'bg-background' },
};
