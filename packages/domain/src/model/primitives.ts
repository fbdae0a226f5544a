import * as z from 'zod';

/** An id assigned by the game. It fits PostgreSQL's `integer`. */
export const idSchema = z.int32().positive();

export const roundSchema = z.int().min(1).max(99);

export const seasonSchema = z.int().min(2000).max(9999);

/** Points or cartoletas, rounded to hundredths. */
export const decimalSchema = z.number();

/** ISO 8601 in UTC. */
export const timestampSchema = z.iso.datetime();

export const localeSchema = z.enum(['pt-BR', 'en']);
export type Locale = z.infer<typeof localeSchema>;
