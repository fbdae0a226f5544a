import PQueue from 'p-queue';
import type { Services } from '../../../createServices';
import { createDatabase, runTransaction } from '../../../shared/database';
import { sleep, type Job } from '../../../shared/jobs';
import type { JobHandler } from './jobHandler';
import { claimJob, deleteObsoleteJobs } from './repository';

const CONCURRENT_JOB_COUNT = 4;
/** Bounds the wait of a due retry, and of a job that another replica added or abandoned. */
const OUTBOX_POLL_INTERVAL_MS = 1_000;

type WorkerDependencies = Pick<Services, 'config' | 'liveRound' | 'logger'>;

/** Runs on every replica. */
export function createPushWorker(
  { config, liveRound, logger }: WorkerDependencies,
  handleJob: JobHandler,
): Job {
  return async (signal) => {
    // A job holds its connection until the relay responds, so it must not use the shared pool.
    const database = createDatabase(config.databaseUrl, CONCURRENT_JOB_COUNT, logger);
    const tasks = new PQueue({ concurrency: CONCURRENT_JOB_COUNT });

    function addTask(task: () => Promise<void>): void {
      // Every task ends by looking for a job, so more waiting tasks than slots add nothing.
      if (signal.aborted || tasks.size >= CONCURRENT_JOB_COUNT) return;
      tasks.add(task).catch((err: unknown) => logger.error({ err }, 'push job failed'));
    }

    function requestNextJob(): void {
      if (tasks.size === 0) addTask(runNextJob);
    }

    async function runNextJob(): Promise<void> {
      if (signal.aborted) return;
      const hasRunJob = await runTransaction(database, async (client) => {
        const job = await claimJob(client);
        if (!job) return false;
        requestNextJob();
        await handleJob(client, job);
        return true;
      });
      if (hasRunJob) requestNextJob();
    }

    function pollOutbox(): void {
      addTask(() => deleteObsoleteJobs(database).then(runNextJob));
    }

    const unsubscribe = liveRound.subscribe(({ events }, previous) => {
      if (events.length !== previous?.events.length) pollOutbox();
    });
    while (!signal.aborted) {
      pollOutbox();
      await sleep(OUTBOX_POLL_INTERVAL_MS, signal);
    }
    unsubscribe();
    await tasks.onIdle();
    await database.end();
  };
}
