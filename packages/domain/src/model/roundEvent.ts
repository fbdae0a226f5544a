import * as z from 'zod';
import { decimalSchema, idSchema, roundSchema, seasonSchema, timestampSchema } from './primitives';

const roundEventTypeSchema = z.enum([
  'goal',
  'annulledGoal',
  'assist',
  'yellowCard',
  'redCard',
  'penaltyWon',
  'penaltyCommitted',
  'penaltySaved',
  'penaltyMissed',
  'ownGoal',
  'cleanSheetLost',
]);
export type RoundEventType = z.infer<typeof roundEventTypeSchema>;

export const roundEventSchema = z
  .object({
    /** Increases with time, also across a reset of the database. */
    eventId: z.int(),
    type: roundEventTypeSchema,
    season: seasonSchema,
    round: roundSchema,
    matchId: idSchema,
    clubId: idSchema,
    playerId: idSchema,
    playerName: z.string(),
    /** 2 for the player's second goal of the round, and for the annulment of that goal. */
    ordinal: z.int().positive(),
    /** What the event adds to the player's points, without the captain factor. */
    points: decimalSchema,
    minute: z.int().nullable(),
    /** Such as "PAL 2 × 1 GRE"; null while the match score lags behind the players' scouts. */
    scoreline: z.string().nullable(),
    at: timestampSchema,
  })
  .meta({ id: 'RoundEvent' });
export type RoundEvent = z.infer<typeof roundEventSchema>;

export type GoalEvent = RoundEvent & { type: 'goal' | 'annulledGoal' };

export function isGoalEvent(event: RoundEvent): event is GoalEvent {
  return event.type === 'goal' || event.type === 'annulledGoal';
}
