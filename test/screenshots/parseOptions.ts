import { parseArgs } from 'node:util';
import type { Locale } from '@parciometro/domain';
import { z } from 'zod';
import { PHONE_VIEWPORT } from '../support/browser';

const COLOR_SCHEMES = ['dark', 'light'] as const;

export interface Variant {
  colorScheme: (typeof COLOR_SCHEMES)[number];
  locale: Locale;
  width: number;
  fontScale: number;
}

/** Parses `[feature...] [--scene name] [--width 320] [--font-scale 2] [--locale en] [--theme dark]`. */
export function parseOptions(allFeatures: string[]) {
  const stringOption = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scene: stringOption,
      width: stringOption,
      'font-scale': stringOption,
      locale: stringOption,
      theme: stringOption,
    },
  });
  const result = z
    .object({
      features: z.array(z.enum(allFeatures)),
      scene: z.string().optional(),
      width: z.coerce.number().int().positive().default(PHONE_VIEWPORT.width),
      'font-scale': z.coerce.number().positive().default(1),
      locale: z.enum(['pt-BR', 'en']).default('pt-BR'),
      theme: z.enum(COLOR_SCHEMES).optional(),
    })
    .safeParse({ ...values, features: positionals });
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  const { features, scene, width, 'font-scale': fontScale, locale, theme } = result.data;
  const colorSchemes = theme ? [theme] : COLOR_SCHEMES;
  return {
    features: features.length > 0 ? features : allFeatures,
    sceneName: scene,
    variants: colorSchemes.map((colorScheme): Variant => ({
      colorScheme,
      locale,
      width,
      fontScale,
    })),
  };
}
