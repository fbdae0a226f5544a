import { hasErrorCode } from '../../../shared/apiError';
import type { Logger } from '../../../shared/logger';

/** One polled route of the game, with at most one request in flight. */
interface PollSource<Value> {
  /** Starts a request, or joins the one in flight. It never rejects. */
  refresh: () => Promise<void>;
  /** Removes and returns the latest result; undefined if none has arrived since the last call. */
  takeResult: () => Value | undefined;
}

export function createPollSource<Value>(
  fetchValue: () => Promise<Value>,
  logger: Logger,
): PollSource<Value> {
  let pendingRequest: Promise<void> | undefined;
  let result: Value | undefined;

  async function fetchResult(): Promise<void> {
    try {
      result = await fetchValue();
    } catch (err) {
      logger[hasErrorCode(err, 'maintenance') ? 'debug' : 'warn']({ err }, 'poll request failed');
    }
  }

  function refresh(): Promise<void> {
    pendingRequest ??= fetchResult().finally(() => (pendingRequest = undefined));
    return pendingRequest;
  }

  function takeResult(): Value | undefined {
    const latestResult = result;
    result = undefined;
    return latestResult;
  }

  return { refresh, takeResult };
}
