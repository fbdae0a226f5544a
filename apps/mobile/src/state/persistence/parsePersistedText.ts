import * as z from 'zod';

const fieldsSchema = z.record(z.string(), z.string());

/** redux-persist stores a JSON object whose values are JSON texts themselves. */
export function parsePersistedText(text: string): Record<string, unknown> {
  const fields = Object.entries(fieldsSchema.parse(JSON.parse(text)));
  return Object.fromEntries(fields.map(([name, value]) => [name, JSON.parse(value)]));
}
