import { onTestFinished, vi } from 'vitest';
import { FAST_POLLING, startTestServer } from './startTestServer';

/** Starts a server with `FAST_POLLING` that stops when the current test ends. */
export async function startServerForTest(options?: Parameters<typeof startTestServer>[0]) {
  const environment = { ...FAST_POLLING, ...options?.environment };
  const server = await startTestServer({ ...options, environment });
  onTestFinished(async () => {
    await server.stop();
    vi.useRealTimers();
  });
  return server;
}

/** Moves `Date` forward for the server and the simulator of `startServerForTest`. Timers stay real. */
export function advanceClock(minuteCount: number) {
  const now = Date.now() + minuteCount * 60_000;
  vi.useRealTimers();
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, now });
}
