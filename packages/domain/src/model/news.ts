import * as z from 'zod';
import { timestampSchema } from './primitives';

export const newsItemSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    source: z.string(),
    publishedAt: timestampSchema,
    imageUrl: z.string().nullable(),
    url: z.string(),
  })
  .meta({ id: 'NewsItem' });
export type NewsItem = z.infer<typeof newsItemSchema>;
