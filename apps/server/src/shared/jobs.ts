import { delay, noop } from 'es-toolkit';
import type { Logger } from './logger';

/** Background work that runs until `signal` aborts. */
export type Job = (signal: AbortSignal) => Promise<void>;

interface PeriodicJobOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function sleep(durationMs: number, signal: AbortSignal): Promise<void> {
  return delay(Math.max(durationMs, 0), { signal }).catch(noop);
}

/** Resolves to undefined after `timeoutMs`, without cancelling the work behind `promise`. */
export async function waitAtMost<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | undefined> {
  const timer = new AbortController();
  try {
    return await Promise.race([promise, sleep(timeoutMs, timer.signal).then(() => undefined)]);
  } finally {
    timer.abort();
  }
}

/** Runs `task` at once, and again `intervalMs` after each run ends or fails. */
export function createPeriodicJob(
  { name, intervalMs, logger }: PeriodicJobOptions,
  task: (signal: AbortSignal) => Promise<unknown>,
): Job {
  return async (signal) => {
    while (!signal.aborted) {
      try {
        await task(signal);
      } catch (err) {
        logger.error({ err, job: name }, 'job failed');
      }
      await sleep(intervalMs, signal);
    }
  };
}

/** Returns a function that aborts `jobs` and waits for them to end. */
export function startJobs(jobs: readonly Job[]): () => Promise<void> {
  const runs = jobs.map((job) => {
    const controller = new AbortController();
    return { controller, completion: job(controller.signal) };
  });
  return async () => {
    for (const { controller } of runs) controller.abort();
    await Promise.all(runs.map(({ completion }) => completion));
  };
}
