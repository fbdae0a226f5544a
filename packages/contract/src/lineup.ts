import {
  decimalSchema,
  idSchema,
  lineupDraftSchema,
  marketPlayerSchema,
  roundSchema,
  seasonSchema,
} from '@parciometro/domain';
import * as z from 'zod';

/** PUT /lineup. A lineup that breaks a rule of the game is a 422, not a 400. */
export const lineupRequestSchema = lineupDraftSchema
  .extend({
    captainId: idSchema.nullable().default(null),
    luxuryReserveId: idSchema.nullable().default(null),
  })
  .meta({ id: 'LineupRequest' });

/** GET and PUT /lineup: the lineup saved in the game for `round`. */
export const lineupResponseSchema = lineupDraftSchema.extend({
  season: seasonSchema,
  round: roundSchema,
  /** The team's patrimony: the most that the starters may cost together. */
  budget: decimalSchema,
  /** `budget` minus the price of the saved starters. */
  balance: decimalSchema,
  /** The starters and reserves. */
  players: z.array(marketPlayerSchema),
});
export type LineupResponse = z.infer<typeof lineupResponseSchema>;
