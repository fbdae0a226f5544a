import * as z from 'zod';
import { idSchema, timestampSchema } from './primitives';

export const matchSchema = z
  .object({
    matchId: idSchema,
    homeClubId: idSchema,
    awayClubId: idSchema,
    kickoffAt: timestampSchema,
    /** Null until the game publishes a score, which can be after `kickoffAt`. */
    homeScore: z.int().nullable(),
    awayScore: z.int().nullable(),
    /** False for a match that does not count for the round. */
    isValid: z.boolean(),
    /** `inPlay` from `kickoffAt` until the match has finished. */
    status: z.enum(['scheduled', 'inPlay', 'finished']),
    period: z.enum(['firstHalf', 'halfTime', 'secondHalf']).nullable(),
    /** Start of the current half while its clock runs. */
    periodStartedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Match' });
export type Match = z.infer<typeof matchSchema>;
