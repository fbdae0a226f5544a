import * as z from 'zod';

/** A path or query parameter of decimal digits, validated by `schema` as a number. */
export function createIntegerParameter(
  schema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, 'expected a non-negative integer')
    .transform(Number)
    .pipe(schema);
}

/** A value that is safe in an HTTP header and in a PostgreSQL `text` column. */
export const tokenSchema = z
  .string()
  .regex(/^[\x21-\x7e]+$/, 'expected printable ASCII without spaces');

/** A query parameter that may be omitted or blank, as in `?round=`. */
export function allowBlank<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema);
}
