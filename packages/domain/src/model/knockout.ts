import * as z from 'zod';
import { nameSchema } from './limits';
import { decimalSchema, idSchema, roundSchema, seasonSchema, timestampSchema } from './primitives';
import { teamSchema } from './team';

export const KNOCKOUT_SIZES = [4, 8, 16, 32, 64] as const;
export type KnockoutSize = (typeof KNOCKOUT_SIZES)[number];

/** A finished knockout of 64 teams takes about 40 kB, and all share a storage key of up to 1 MB. */
export const MAX_KNOCKOUT_COUNT = 20;

/** One side's official points, and its value after the match's round. */
export const knockoutResultSchema = z.object({ finalPoints: decimalSchema, value: decimalSchema });
export type KnockoutResult = z.infer<typeof knockoutResultSchema>;

export const knockoutMatchSchema = z.object({
  leagueId: z.uuid(),
  /** Zero-based, like `slot`. */
  stage: z.int().nonnegative(),
  slot: z.int().nonnegative(),
  round: roundSchema,
  homeTeamId: idSchema.nullable(),
  awayTeamId: idSchema.nullable(),
  homeResult: knockoutResultSchema.nullable(),
  awayResult: knockoutResultSchema.nullable(),
  winnerId: idSchema.nullable(),
  /** True once the results were read at a time when the game could no longer correct them. */
  isConfirmed: z.boolean(),
});
export type KnockoutMatch = z.infer<typeof knockoutMatchSchema>;

export const knockoutLeagueSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  size: z.literal(KNOCKOUT_SIZES),
  season: seasonSchema,
  startRound: roundSchema,
  teamIds: z.array(idSchema),
  /** Team ids from seed 1 down. */
  seeding: z.array(idSchema),
  createdAt: timestampSchema,
  status: z.enum(['pending', 'running', 'finished']),
  /** In seed order. Stored, like `matches`, so that the bracket outlasts the game's data. */
  teams: z.array(teamSchema),
  matches: z.array(knockoutMatchSchema),
});
export type KnockoutLeague = z.infer<typeof knockoutLeagueSchema>;
