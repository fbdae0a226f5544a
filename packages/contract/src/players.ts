import { clubSchema, formationSchema, marketPlayerSchema } from '@parciometro/domain';
import * as z from 'zod';

/** GET /clubs */
export const clubsResponseSchema = z.array(clubSchema);

/** GET /players */
export const playersResponseSchema = z.object({
  players: z.array(marketPlayerSchema),
  clubs: z.array(clubSchema),
  formations: z.array(formationSchema),
});
export type PlayersResponse = z.infer<typeof playersResponseSchema>;
