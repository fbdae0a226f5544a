import { isGoalEvent } from '@parciometro/domain';
import { asyncNoop } from 'es-toolkit';
import { Gauge } from 'prom-client';
import type { Services } from '../../createServices';
import type { Router } from '../../shared/http/router';
import type { Job } from '../../shared/jobs';
import type { EventHandler } from '../scores/poller/storePoll';
import { createDevicePruningJob } from './devices/pruneDevices';
import { createDevicesRouter } from './devices/routes';
import { createLineupPrefetchJob } from './lineups/prefetchLineups';
import { createJobHandler } from './outbox/jobHandler';
import { countJobs, insertGoalJob } from './outbox/repository';
import { createPushWorker } from './outbox/worker';
import { createRelayClient } from './relay/client';

interface Notifications {
  router: Router;
  onEvents: EventHandler;
  /** For every replica. */
  jobs: Job[];
  leaderJobs: Job[];
}

const enqueueGoalAlerts: EventHandler = async (client, events) => {
  for (const event of events.filter(isGoalEvent)) await insertGoalJob(client, event);
};

function registerBacklogMetric({ database, metrics }: Services): void {
  new Gauge({
    name: 'parciometro_push_backlog_jobs',
    help: 'Push jobs that are waiting or in progress; NaN while the database is unreachable',
    registers: [metrics],
    async collect(): Promise<void> {
      this.set(await countJobs(database).catch(() => NaN));
    },
  });
}

/** Without a relay, devices are still registered, so that they get alerts once there is one. */
export function createNotifications(services: Services): Notifications {
  const { pushRelayUrl } = services.config;
  const router = createDevicesRouter(services.database, pushRelayUrl !== undefined);
  const pruningJob = createDevicePruningJob(services);
  registerBacklogMetric(services);
  if (pushRelayUrl === undefined) {
    return { router, onEvents: asyncNoop, jobs: [], leaderJobs: [pruningJob] };
  }

  const relay = createRelayClient(pushRelayUrl, services);
  return {
    router,
    onEvents: enqueueGoalAlerts,
    jobs: [createPushWorker(services, createJobHandler(services, relay))],
    leaderJobs: [pruningJob, createLineupPrefetchJob(services)],
  };
}
