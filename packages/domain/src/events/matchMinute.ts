import type { Match } from '../model';

const HALF_DURATION_MIN = 45;
// A clock that has run for longer was not stopped by the game.
const MAX_HALF_DURATION_MIN = 65;

/** The minute being played, from 1; null when the match clock is stopped or unknown. */
export function estimateMatchMinute(match: Match, nowMs: number): number | null {
  const { status, period, periodStartedAt } = match;
  const isHalfInPlay = status === 'inPlay' && (period === 'firstHalf' || period === 'secondHalf');
  if (!isHalfInPlay || periodStartedAt === null) return null;

  const minuteOfHalf = Math.floor((nowMs - Date.parse(periodStartedAt)) / 60_000) + 1;
  if (minuteOfHalf < 1 || minuteOfHalf > MAX_HALF_DURATION_MIN) return null;
  return period === 'firstHalf' ? minuteOfHalf : HALF_DURATION_MIN + minuteOfHalf;
}
