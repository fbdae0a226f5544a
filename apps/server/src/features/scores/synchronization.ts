import type { ConnectionOptions } from '../../shared/connectionJob';
import { createPeriodicJob, waitAtMost, type Job } from '../../shared/jobs';
import { listenToChannel } from '../../shared/listenToChannel';
import type { LiveRound } from './liveRound';
import { POLL_CHANNEL } from './repository';

/** No notification announces that the snapshot has become stale. */
const STALENESS_CHECK_INTERVAL_MS = 1_000;

/** Jobs for every replica, which keep `liveRound` equal to the database. */
export function createSynchronizationJobs(liveRound: LiveRound, options: ConnectionOptions): Job[] {
  return [
    listenToChannel({ ...options, channel: POLL_CHANNEL }, () => void liveRound.refresh()),
    createPeriodicJob(
      { name: 'check staleness', intervalMs: STALENESS_CHECK_INTERVAL_MS, logger: options.logger },
      liveRound.refresh,
    ),
  ];
}

/** Resolves on the next state that is not stale, or after `timeoutMs`. */
export async function waitForFreshState(liveRound: LiveRound, timeoutMs: number): Promise<void> {
  const freshState = new Promise<void>((resolve) => {
    const unsubscribe = liveRound.subscribe(({ snapshot }) => {
      if (snapshot.staleSince !== null) return;
      unsubscribe();
      resolve();
    });
  });
  await waitAtMost(freshState, timeoutMs);
}
