import { ApiError } from '../shared/apiError';
import { waitAtMost } from '../shared/jobs';

/** For all the game requests behind one response, which the phone awaits for 10 seconds. */
export const RESPONSE_TIMEOUT_MS = 8_000;

export function createTimeoutError(): ApiError {
  return new ApiError('game_unavailable', `No response from the game in ${RESPONSE_TIMEOUT_MS} ms`);
}

/** Throws `game_unavailable` after RESPONSE_TIMEOUT_MS, without cancelling the requests. */
export async function waitForGame<Value extends object>(promise: Promise<Value>): Promise<Value> {
  const value = await waitAtMost(promise, RESPONSE_TIMEOUT_MS);
  if (value) return value;
  throw createTimeoutError();
}
