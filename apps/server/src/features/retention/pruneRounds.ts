import type { MarketStatus } from '@parciometro/domain';
import type { Database } from '../../shared/database';
import { createPeriodicJob, type Job } from '../../shared/jobs';
import type { Logger } from '../../shared/logger';
import { readPollState } from '../scores/repository';

const PRUNE_INTERVAL_MS = 60 * 60_000;
/** Keeps each statement far below the query timeout when a whole season is deleted. */
const DELETE_BATCH_ROW_COUNT = 10_000;

interface PruningDependencies {
  database: Database;
  logger: Logger;
}

/**
 * Deletes what no route can serve: earlier seasons, and events before the last final round. The
 * season's snapshots and lineups stay, since score corrections are computed from them.
 */
async function pruneRounds(
  database: Database,
  { season, lastFinalRound }: MarketStatus,
  signal: AbortSignal,
): Promise<void> {
  await database.query('DELETE FROM round_events WHERE (season, round) < ($1, $2)', [
    season,
    lastFinalRound ?? 1,
  ]);
  await database.query('DELETE FROM snapshots WHERE season < $1', [season]);
  await database.query('DELETE FROM player_markets WHERE season < $1', [season]);
  while (!signal.aborted) {
    const { rowCount } = await database.query(
      `DELETE FROM team_rounds
       WHERE ctid = ANY (ARRAY(SELECT ctid FROM team_rounds WHERE season < $1 LIMIT $2))`,
      [season, DELETE_BATCH_ROW_COUNT],
    );
    if (rowCount !== DELETE_BATCH_ROW_COUNT) return;
  }
}

export function createRoundPruningJob({ database, logger }: PruningDependencies): Job {
  const options = { name: 'prune rounds', intervalMs: PRUNE_INTERVAL_MS, logger };
  return createPeriodicJob(options, async (signal) => {
    const state = await readPollState(database);
    if (state) await pruneRounds(database, state.market, signal);
  });
}
