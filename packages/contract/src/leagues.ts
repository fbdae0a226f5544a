import {
  idSchema,
  leagueSchema,
  roundSchema,
  standingFilterSchema,
  standingRowSchema,
} from '@parciometro/domain';
import * as z from 'zod';
import { allowBlank, createIntegerParameter } from './parameters';

/** GET /leagues */
export const leaguesResponseSchema = z.array(leagueSchema);

/** GET /leagues/{id}/standings */
export const leagueParamsSchema = z.object({
  id: z.string().regex(/^[\w-]{1,200}$/, 'expected 1 to 200 letters, digits, "_" or "-"'),
});

export const standingsQuerySchema = z.object({
  filter: allowBlank(standingFilterSchema.default('championship')),
  /** A final round, for the `round` filter. Default: the last final round. */
  period: allowBlank(createIntegerParameter(roundSchema).optional()),
  page: allowBlank(createIntegerParameter(z.int32().min(1)).default(1)),
});
export type StandingsQuery = z.infer<typeof standingsQuerySchema>;

/** Rows describe final rounds only. The phone adds the live points of a round in progress. */
export const standingsResponseSchema = z.object({
  rows: z.array(standingRowSchema),
  /** The user's row, on whichever page it lies. */
  userRow: standingRowSchema.nullable(),
  /** Teams whose round was still loading, so their rows lack values: request the page again. */
  pendingTeamIds: z.array(idSchema),
  teamCount: z.int(),
  nextPage: z.int().nullable(),
});
export type StandingsResponse = z.infer<typeof standingsResponseSchema>;
