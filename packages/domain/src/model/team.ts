import * as z from 'zod';
import { nameSchema } from './limits';
import { livePlayerScoreSchema } from './player';
import { decimalSchema, idSchema, roundSchema, seasonSchema, timestampSchema } from './primitives';

/** Eleven players and the coach. */
export const STARTER_COUNT = 12;

export const FORMATIONS = ['3-4-3', '3-5-2', '4-3-3', '4-4-2', '4-5-1', '5-3-2', '5-4-1'] as const;
export const formationSchema = z.enum(FORMATIONS);
export type Formation = z.infer<typeof formationSchema>;

export const teamSchema = z
  .object({
    teamId: idSchema,
    name: z.string(),
    ownerNickname: z.string(),
    shieldUrl: z.string().nullable(),
  })
  .meta({ id: 'Team' });
export type Team = z.infer<typeof teamSchema>;

export const followedTeamSchema = teamSchema.extend({
  addedAt: timestampSchema,
  source: z.enum(['search', 'league', 'login']),
});
export type FollowedTeam = z.infer<typeof followedTeamSchema>;

/** A named subset of the followed teams. */
export const groupSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  teamIds: z.array(idSchema),
  /** The league whose "Add all" created the group. */
  leagueId: z.string().nullable(),
});
export type Group = z.infer<typeof groupSchema>;

export const lineupSelectionSchema = z.object({
  /** Ids of the starters, coach included. Empty for a team without a lineup. */
  lineup: z.array(idSchema),
  captainId: idSchema.nullable(),
  reserves: z.array(idSchema),
  luxuryReserveId: idSchema.nullable(),
});
export type LineupSelection = z.infer<typeof lineupSelectionSchema>;

/** A lineup for the coming round, complete or not. */
export const lineupDraftSchema = lineupSelectionSchema.extend({ formation: formationSchema });
export type LineupDraft = z.infer<typeof lineupDraftSchema>;

export const teamRoundSchema = lineupSelectionSchema
  .extend({
    teamId: idSchema,
    season: seasonSchema,
    round: roundSchema,
    team: teamSchema,
    formation: formationSchema.nullable(),
    /** True for the official result, whose lineup already includes the substitutions. */
    isFinal: z.boolean(),
    /** When the record must be read again; null if it cannot change before `isFinal` does. */
    expiresAt: timestampSchema.nullable(),
    /** Null without a lineup. Equal to `finalPoints` in a final round, like `projectedPoints`. */
    livePoints: decimalSchema.nullable(),
    projectedPoints: decimalSchema.nullable(),
    playedCount: z.int(),
    /** Null until the round is final, and without a lineup. */
    finalPoints: decimalSchema.nullable(),
    /** Season total: up to this round if it is final, else up to the previous one. */
    championshipPoints: decimalSchema.nullable(),
    /** Patrimony, which includes the balance: after this round if it is final, else before it. */
    value: decimalSchema,
    valueChange: decimalSchema.nullable(),
    /** Official scores of the starters and reserves; null until the round is final. */
    scores: z.array(livePlayerScoreSchema).nullable(),
  })
  .meta({ id: 'TeamRound' });
export type TeamRound = z.infer<typeof teamRoundSchema>;
