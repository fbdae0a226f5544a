import type { Services } from '../../../createServices';
import { runTransaction } from '../../../shared/database';
import { createPeriodicJob, type Job } from '../../../shared/jobs';
import { deleteDevicesRegisteredBefore, deleteUnfollowedTeams } from './repository';

const PRUNE_INTERVAL_MS = 60 * 60_000;
/** The app registers again on each start. This outlasts the break between two seasons. */
const DEVICE_RETENTION_MS = 180 * 24 * 60 * 60_000;
const DELETE_BATCH_ROW_COUNT = 1_000;

export function createDevicePruningJob({
  database,
  logger,
}: Pick<Services, 'database' | 'logger'>): Job {
  const options = { name: 'prune devices', intervalMs: PRUNE_INTERVAL_MS, logger };
  return createPeriodicJob(options, async (signal) => {
    const cutoff = new Date(Date.now() - DEVICE_RETENTION_MS);
    while (!signal.aborted) {
      const deletedCount = await runTransaction(database, (client) =>
        deleteDevicesRegisteredBefore(client, cutoff, DELETE_BATCH_ROW_COUNT),
      );
      if (deletedCount < DELETE_BATCH_ROW_COUNT) break;
    }
    await deleteUnfollowedTeams(database);
  });
}
