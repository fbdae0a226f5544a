import { buildGoalNotification, type AlertTeam, type GoalEvent } from '@parciometro/domain';
import { LRUCache } from 'lru-cache';
import type { Services } from '../../../createServices';
import type { Queryable } from '../../../shared/database';
import { deleteDevicesByToken, readDevices } from '../devices/repository';
import { listUnloadedTeamIds, readScorerTeams } from '../lineups/repository';
import type { RelayClient } from '../relay/client';
import { MAX_TOKEN_COUNT_PER_ENTRY, type DeviceAlert } from '../relay/entries';
import { deleteJob, insertBatchJobs, rescheduleJob, type PushJob } from './repository';
import { computeRetryDelayMs } from './retryDelay';

const MAX_LATE_LINEUP_COUNT = 200;
const LATE_LINEUP_TIMEOUT_MS = 2_000;
const MAX_CACHED_EVENT_COUNT = 8;
const SCORER_TEAMS_TTL_MS = 30_000;

/** Runs in the transaction that claimed `job`, and deletes or reschedules it. */
export type JobHandler = (client: Queryable, job: PushJob) => Promise<void>;

type HandlerDependencies = Pick<Services, 'config' | 'logger' | 'teamRounds'>;

export function createJobHandler(
  { config, logger, teamRounds }: HandlerDependencies,
  relay: RelayClient,
): JobHandler {
  const scorerTeamsByEventId = new LRUCache<number, Map<number, AlertTeam>>({
    max: MAX_CACHED_EVENT_COUNT,
    ttl: SCORER_TEAMS_TTL_MS,
    ttlAutopurge: true,
  });

  async function loadScorerTeams(
    client: Queryable,
    event: GoalEvent,
  ): Promise<Map<number, AlertTeam>> {
    const cachedTeams = scorerTeamsByEventId.get(event.eventId);
    if (cachedTeams) return cachedTeams;
    const teams = await readScorerTeams(client, event);
    scorerTeamsByEventId.set(event.eventId, teams);
    return teams;
  }

  /** Covers a device that registered, or a lineup that expired, since the last prefetch. */
  async function loadLateLineups(client: Queryable, { season, round }: GoalEvent): Promise<void> {
    const teamIds = await listUnloadedTeamIds(client, {
      season,
      round,
      limit: MAX_LATE_LINEUP_COUNT,
    });
    await teamRounds
      .load({ teamIds, round, priority: 'prefetch', timeoutMs: LATE_LINEUP_TIMEOUT_MS })
      .catch((err: unknown) => logger.warn({ err, round }, 'lineups not loaded before an alert'));
  }

  async function fanOutJob(client: Queryable, { jobId, event }: PushJob): Promise<void> {
    await loadLateLineups(client, event);
    const teamsById = await loadScorerTeams(client, event);
    await insertBatchJobs(client, jobId, [...teamsById.keys()], MAX_TOKEN_COUNT_PER_ENTRY);
    await deleteJob(client, jobId);
  }

  /** Devices are read on each attempt, so a retry omits one that has unregistered meanwhile. */
  async function buildAlerts(
    client: Queryable,
    event: GoalEvent,
    pushTokens: string[],
  ): Promise<DeviceAlert[]> {
    const { captainFactor } = config;
    const teamsById = await loadScorerTeams(client, event);
    const devices = await readDevices(client, pushTokens);
    return devices.flatMap(({ pushToken, platform, locale, teamIds }) => {
      const teams = teamIds.map((id) => teamsById.get(id)).filter((team) => team !== undefined);
      const notification = buildGoalNotification({ event, teams, locale, captainFactor });
      return notification ? { pushToken, platform, notification } : [];
    });
  }

  async function sendBatch(client: Queryable, job: PushJob, pushTokens: string[]): Promise<void> {
    const alerts = await buildAlerts(client, job.event, pushTokens);
    const { unregisteredTokens, retryTokens, isThrottled } = await relay.sendAlerts(alerts, job);
    if (unregisteredTokens.length > 0) await deleteDevicesByToken(client, unregisteredTokens);
    if (retryTokens.length === 0) return deleteJob(client, job.jobId);
    const delayMs = computeRetryDelayMs(job.attemptCount, isThrottled);
    await rescheduleJob(client, job.jobId, retryTokens, delayMs);
  }

  return (client, job) =>
    job.pushTokens ? sendBatch(client, job, job.pushTokens) : fanOutJob(client, job);
}
