import * as z from 'zod';
import { decimalSchema, idSchema, timestampSchema } from './primitives';
import { teamSchema } from './team';

export const STANDING_FILTERS = ['championship', 'half', 'month', 'round', 'patrimony'] as const;
export const standingFilterSchema = z.enum(STANDING_FILTERS);
export type StandingFilter = z.infer<typeof standingFilterSchema>;

/** A points-accumulation league of the game. Positions and points are of its championship table. */
export const leagueSchema = z
  .object({
    leagueId: z.string(),
    name: z.string(),
    kind: z.enum(['pointsGame', 'knockoutLocal']),
    /** Every member of a league of up to 200 teams; the first page of a larger one. */
    teamIds: z.array(idSchema),
    importedAt: timestampSchema,
    imageUrl: z.string().nullable(),
    teamCount: z.int(),
    hasCaptainBonus: z.boolean(),
    userPosition: z.int().nullable(),
    userPreviousPosition: z.int().nullable(),
    userPoints: decimalSchema.nullable(),
    /** The best-placed team other than the user's. */
    topRival: z.object({ team: teamSchema, points: decimalSchema }).nullable(),
  })
  .meta({ id: 'League' });
export type League = z.infer<typeof leagueSchema>;

export const standingRowSchema = z
  .object({
    leagueId: z.string(),
    teamId: idSchema,
    team: teamSchema,
    filter: standingFilterSchema,
    /** Number of the final round that the row describes; "0" before the end of round 1. */
    period: z.string(),
    /** The filter's total (team value for `patrimony`); null for a team without a result. */
    points: decimalSchema.nullable(),
    position: z.int().nullable(),
    previousPosition: z.int().nullable(),
    /** Points and value change in the round that `period` names. */
    roundPoints: decimalSchema.nullable(),
    valueChange: decimalSchema.nullable(),
  })
  .meta({ id: 'StandingRow' });
export type StandingRow = z.infer<typeof standingRowSchema>;
