import * as z from 'zod';
import { roundSchema, seasonSchema, timestampSchema } from './primitives';

export const marketStateSchema = z.enum(['open', 'closed', 'maintenance', 'seasonOver']);
export type MarketState = z.infer<typeof marketStateSchema>;

export const marketStatusSchema = z
  .object({
    season: seasonSchema,
    /** The round being picked (open) or played (closed, maintenance). */
    round: roundSchema,
    status: marketStateSchema,
    closesAt: timestampSchema,
    fetchedAt: timestampSchema,
    /** The last round with official results; null before the end of round 1. */
    lastFinalRound: roundSchema.nullable(),
    roundCount: roundSchema,
    captainFactor: z.number().positive(),
    isFirstRoundOfMonth: z.boolean(),
  })
  .meta({ id: 'MarketStatus' });
export type MarketStatus = z.infer<typeof marketStatusSchema>;

type MarketPhase = Pick<
  MarketStatus,
  'round' | 'status' | 'lastFinalRound' | 'closesAt' | 'fetchedAt'
>;

/**
 * Whether the deadline of `market.round` has passed and its official results are still to come.
 * Maintenance normally follows the last match, but can also interrupt an open market.
 */
export function isRoundInProgress(market: MarketPhase): boolean {
  if (market.status === 'maintenance') {
    return Date.parse(market.closesAt) <= Date.parse(market.fetchedAt);
  }
  return market.status === 'closed';
}

/** The round in progress, else the last final round; null before the deadline of round 1. */
export function getScoredRound(market: MarketPhase): number | null {
  return isRoundInProgress(market) ? market.round : market.lastFinalRound;
}

export function isFinalRound(market: Pick<MarketStatus, 'lastFinalRound'>, round: number): boolean {
  return market.lastFinalRound !== null && round <= market.lastFinalRound;
}
