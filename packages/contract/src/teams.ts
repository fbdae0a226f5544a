import {
  decimalSchema,
  idSchema,
  MAX_FOLLOWED_TEAM_COUNT,
  playerSchema,
  roundSchema,
  scoreCorrectionSchema,
  searchTextSchema,
  teamRoundSchema,
  teamSchema,
} from '@parciometro/domain';
import * as z from 'zod';
import { allowBlank, createIntegerParameter } from './parameters';

/** GET /teams/search */
export const teamSearchQuerySchema = z.object({ q: searchTextSchema });
export const teamSearchResponseSchema = z.array(teamSchema);

export const teamParamsSchema = z.object({ id: createIntegerParameter(idSchema) });

/** Default `round`: the round in progress, else the last final round. */
export const roundQuerySchema = z.object({
  round: allowBlank(createIntegerParameter(roundSchema).optional()),
});

/** GET /teams/{id}/round */
export const teamRoundResponseSchema = teamRoundSchema.extend({ players: z.array(playerSchema) });
export type TeamRoundResponse = z.infer<typeof teamRoundResponseSchema>;

/** GET /team-rounds */
export const teamRoundsQuerySchema = roundQuerySchema.extend({
  teamIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(createIntegerParameter(idSchema)).max(MAX_FOLLOWED_TEAM_COUNT)),
});

export const teamRoundsResponseSchema = z.object({
  teamRounds: z.array(teamRoundSchema),
  /** The starters and reserves of `teamRounds`, each once. */
  players: z.array(playerSchema),
  /** Still loading after 5 seconds: request them again. */
  pendingTeamIds: z.array(idSchema),
  failedTeamIds: z.array(idSchema),
});
export type TeamRoundsResponse = z.infer<typeof teamRoundsResponseSchema>;

/** GET /teams/{id}/history: the final rounds that the game has for the team, oldest first. */
export const teamHistoryResponseSchema = z.array(
  teamRoundSchema.pick({ round: true, finalPoints: true, value: true, valueChange: true }),
);
export type TeamHistoryResponse = z.infer<typeof teamHistoryResponseSchema>;

/** GET /teams/{id}/corrections */
export const correctionsResponseSchema = z.object({
  /** The last live total. Null if the round is not final, or the server did not store it live. */
  partialPoints: decimalSchema.nullable(),
  finalPoints: decimalSchema.nullable(),
  corrections: z.array(scoreCorrectionSchema),
  /** The players that `corrections` name. */
  players: z.array(playerSchema),
});
export type CorrectionsResponse = z.infer<typeof correctionsResponseSchema>;
