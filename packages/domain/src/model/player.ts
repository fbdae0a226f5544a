import * as z from 'zod';
import { decimalSchema, idSchema, roundSchema } from './primitives';

/** In lineup display order. */
export const POSITIONS = ['GK', 'FB', 'DEF', 'MID', 'FWD', 'COACH'] as const;
export const positionSchema = z.enum(POSITIONS);
export type Position = z.infer<typeof positionSchema>;

export const AVAILABILITIES = ['probable', 'doubtful', 'suspended', 'injured', 'unlikely'] as const;
export type Availability = (typeof AVAILABILITIES)[number];

export const clubSchema = z
  .object({
    clubId: idSchema,
    name: z.string(),
    abbreviation: z.string(),
    shieldUrl: z.string().nullable(),
  })
  .meta({ id: 'Club' });
export type Club = z.infer<typeof clubSchema>;

export const playerSchema = z
  .object({
    playerId: idSchema,
    nickname: z.string(),
    clubId: idSchema,
    position: positionSchema,
    price: decimalSchema,
    photoUrl: z.string().nullable(),
    /** Season average. */
    averagePoints: decimalSchema,
  })
  .meta({ id: 'Player' });
export type Player = z.infer<typeof playerSchema>;

export const marketPlayerSchema = playerSchema
  .extend({
    availability: z.enum(AVAILABILITIES),
    /** Change of `price` in the last final round. */
    priceChange: decimalSchema,
  })
  .meta({ id: 'MarketPlayer' });
export type MarketPlayer = z.infer<typeof marketPlayerSchema>;

export const livePlayerScoreSchema = z
  .object({
    playerId: idSchema,
    round: roundSchema,
    hasPlayed: z.boolean(),
    /** Without the captain factor. */
    points: decimalSchema,
    /** Count by scout code, such as `{ G: 1, DS: 2 }`. */
    scouts: z.record(z.string(), z.int()),
  })
  .meta({ id: 'LivePlayerScore' });
export type LivePlayerScore = z.infer<typeof livePlayerScoreSchema>;
