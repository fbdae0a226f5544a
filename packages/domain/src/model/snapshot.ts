import * as z from 'zod';
import { marketStateSchema } from './market';
import { matchSchema } from './match';
import { livePlayerScoreSchema } from './player';
import { roundSchema, seasonSchema, timestampSchema } from './primitives';

export const liveSnapshotSchema = z
  .object({
    season: seasonSchema,
    round: roundSchema,
    marketStatus: marketStateSchema,
    /**
     * Increases with each change of content, and is never below the time of that change in epoch
     * milliseconds. So it also increases across a reset of the database. Not consecutive.
     */
    snapshotVersion: z.int(),
    updatedAt: timestampSchema,
    /** Time of the last successful poll of the game, once that is over 2 minutes old. */
    staleSince: timestampSchema.nullable(),
    scores: z.array(livePlayerScoreSchema),
    matches: z.array(matchSchema),
  })
  .meta({ id: 'LiveSnapshot' });
export type LiveSnapshot = z.infer<typeof liveSnapshotSchema>;
