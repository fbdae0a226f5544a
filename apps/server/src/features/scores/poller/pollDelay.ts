import type { Config } from '../../../shared/config';
import type { PollState } from '../repository';

/** How long after the deadline an open market is expected to close at any moment. */
const CLOSING_WINDOW_MS = 30 * 60_000;

export type PollIntervals = Pick<Config, 'pollIntervalMs' | 'idlePollIntervalMs'>;
type RoundState = Pick<PollState, 'market' | 'snapshot'>;

function isChangeExpected({ market, snapshot }: RoundState, nowMs: number): boolean {
  if (market.status === 'open') {
    const overdueMs = nowMs - Date.parse(market.closesAt);
    return overdueMs >= 0 && overdueMs < CLOSING_WINDOW_MS;
  }
  const mayHaveMatchInPlay =
    snapshot.matches.length === 0 ||
    snapshot.matches.some(({ isValid, status }) => isValid && status === 'inPlay');
  return market.status === 'closed' && mayHaveMatchInPlay;
}

/** The time from the poll that started at `nowMs` to the next one. */
export function computePollDelayMs(
  state: RoundState | null,
  { pollIntervalMs, idlePollIntervalMs }: PollIntervals,
  nowMs: number,
): number {
  if (!state || isChangeExpected(state, nowMs)) return pollIntervalMs;
  const kickoffTimes = state.snapshot.matches.map(({ kickoffAt }) => kickoffAt);
  const wakeDelaysMs = [state.market.closesAt, ...kickoffTimes]
    .map((time) => Date.parse(time) - nowMs)
    .filter((delayMs) => delayMs > 0);
  return Math.min(idlePollIntervalMs, ...wakeDelaysMs);
}
