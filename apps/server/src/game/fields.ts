import { FORMATIONS, idSchema, POSITIONS, positionSchema, roundDecimal } from '@parciometro/domain';
import * as z from 'zod';
import { ApiError } from '../shared/apiError';
import { formatIssues } from '../shared/http/router';

const MAX_DECIMAL = 1_000_000;
const MAX_SCOUT_COUNT = 999;
const MAX_EPOCH_SECONDS = Date.UTC(9999, 0) / 1000;
const IMAGE_SIZE = '140x140';

/** PostgreSQL rejects NUL in text, and an unpaired surrogate in JSON. */
export const textField = z
  .string()
  .transform((text) => text.replace(/[\p{Cc}\p{Cs}]/gu, '').trim());

/** The game's decimals carry binary noise: 96.86 arrives as 96.85986328125. */
export const decimalField = z.number().min(-MAX_DECIMAL).max(MAX_DECIMAL).transform(roundDecimal);

export const optionalIdField = idSchema.nullable().catch(null);

export const epochSecondsField = z
  .number()
  .min(0)
  .max(MAX_EPOCH_SECONDS)
  .transform((seconds) => new Date(seconds * 1000).toISOString());

/** A player's photo URL has the placeholder FORMATO where its size goes. */
export const imageUrlField = textField
  .pipe(z.url({ protocol: /^https?$/ }))
  .transform((url) => url.replace('FORMATO', IMAGE_SIZE))
  .nullable()
  .catch(null);

// The game numbers positions and formations from 1, in the order of POSITIONS and FORMATIONS.
export const positionField = z
  .int()
  .transform((id) => POSITIONS[id - 1])
  .pipe(positionSchema);

export const formationField = z
  .int()
  .transform((id) => FORMATIONS[id - 1] ?? null)
  .catch(null);

/** Without zero counts, and sorted by code so that a snapshot compresses better. */
export const scoutsField = z
  .record(z.string().regex(/^\w+$/), z.int().min(0).max(MAX_SCOUT_COUNT).nullable())
  .nullish()
  .transform((counts): Record<string, number> => {
    const entries = Object.entries(counts ?? {}).flatMap(([code, count]) =>
      count ? [[code, count] as const] : [],
    );
    return Object.fromEntries(entries.sort(([first], [second]) => (first < second ? -1 : 1)));
  });

export function parseValidItems<Item>(schema: z.ZodType<Item>, items: unknown[]): Item[] {
  return items.flatMap((item) => {
    const result = schema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}

/** An array that omits its malformed items, so that they do not fail the others. */
export function createLenientArray<Item>(schema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) => parseValidItems(schema, items));
}

export function parseGameBody<Output>(
  schema: z.ZodType<Output>,
  body: unknown,
  description: string,
): Output {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const issues = formatIssues(result.error, 'body');
  throw new ApiError('game_unavailable', `Malformed ${description} from the game (${issues})`);
}
