import * as z from 'zod';
import { decimalSchema, idSchema } from '../model';

/** One reason why an official total differs from the last partial. */
export const scoreCorrectionSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('scoutRevised'),
      playerId: idSchema,
      scout: z.string(),
      countChange: z.int(),
      pointsChange: decimalSchema,
    }),
    /** A change that no scout explains, such as a coach's. */
    z.object({ type: z.literal('pointsRevised'), playerId: idSchema, pointsChange: decimalSchema }),
    z.object({
      type: z.literal('substitution'),
      starterId: idSchema,
      reserveId: idSchema,
      isLuxuryReserve: z.boolean(),
      pointsChange: decimalSchema,
    }),
    /** The part of the official total that its players' scores do not explain. */
    z.object({ type: z.literal('totalAdjusted'), pointsChange: decimalSchema }),
  ])
  .meta({ id: 'ScoreCorrection' });
export type ScoreCorrection = z.infer<typeof scoreCorrectionSchema>;
