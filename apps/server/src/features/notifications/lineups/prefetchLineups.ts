import { chunk } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Services } from '../../../createServices';
import { createPeriodicJob, type Job } from '../../../shared/jobs';
import { listUnloadedTeamIds } from './repository';

const MAX_TEAM_COUNT_PER_RUN = 2_000;
const BATCH_TEAM_COUNT = 100;
// A leader that is stopping waits for the batch in progress.
const BATCH_TIMEOUT_MS = 5_000;

const FAILURE_RETRY_DELAY_MS = 30_000;
const NOT_FOUND_RETRY_DELAY_MS = 30 * 60_000;
const MAX_FAILED_TEAM_COUNT = 50_000;

type PrefetchDependencies = Pick<
  Services,
  'config' | 'database' | 'liveRound' | 'logger' | 'teamRounds'
>;

/** While the market is closed, keeps the lineups of the devices' teams stored and unexpired. */
export function createLineupPrefetchJob(dependencies: PrefetchDependencies): Job {
  const { config, database, liveRound, logger, teamRounds } = dependencies;
  const failedTeamIds = new LRUCache<number, true>({ max: MAX_FAILED_TEAM_COUNT });

  async function prefetchLineups(signal: AbortSignal): Promise<void> {
    const market = liveRound.getState()?.market;
    if (market?.status !== 'closed') return;
    const unloadedTeamIds = await listUnloadedTeamIds(database, {
      season: market.season,
      round: market.round,
      limit: MAX_TEAM_COUNT_PER_RUN,
      excludedTeamIds: [...failedTeamIds.keys()],
    });

    for (const teamIds of chunk(unloadedTeamIds, BATCH_TEAM_COUNT)) {
      if (signal.aborted) return;
      const { failures, pendingTeamIds } = await teamRounds.load({
        teamIds,
        round: market.round,
        priority: 'prefetch',
        timeoutMs: BATCH_TIMEOUT_MS,
      });
      for (const { teamId, error } of failures) {
        const isNotFound = error.code === 'team_not_found';
        const ttl = isNotFound ? NOT_FOUND_RETRY_DELAY_MS : FAILURE_RETRY_DELAY_MS;
        failedTeamIds.set(teamId, true, { ttl });
      }
      // The request queue is busy. The next run joins these requests instead of adding more.
      if (pendingTeamIds.length === teamIds.length) return;
    }
  }

  const options = { name: 'prefetch lineups', intervalMs: config.pollIntervalMs, logger };
  return createPeriodicJob(options, prefetchLineups);
}
