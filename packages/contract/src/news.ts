import { newsItemSchema } from '@parciometro/domain';
import * as z from 'zod';

/** GET /news: newest first. */
export const newsResponseSchema = z.array(newsItemSchema);
