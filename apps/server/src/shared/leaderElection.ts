import { createConnectionJob, type ConnectionOptions } from './connectionJob';
import type { Queryable } from './database';
import { sleep, startJobs, type Job } from './jobs';

const LEADER_LOCK_ID = 1;
const HEARTBEAT_INTERVAL_MS = 500;
/** PostgreSQL ends the session of a leader that is silent this long, which releases its lock. */
const IDLE_SESSION_TIMEOUT_MS = 4_000;

/** Throws if the lock has been lost, which a suspended leader learns only after it resumes. */
type AssertLeadership = (client: Queryable) => Promise<void>;

/** `signal` aborts when leadership is lost. */
export type LeaderJob = (signal: AbortSignal, assertLeadership: AssertLeadership) => Promise<void>;

/** Returns the process id of the session that holds the lock, or null if `signal` aborts first. */
async function acquireLock(client: Queryable, signal: AbortSignal): Promise<number | null> {
  while (!signal.aborted) {
    const { rows } = await client.query<{ processId: number }>(
      'SELECT pg_backend_pid() AS "processId" WHERE pg_try_advisory_lock($1)',
      [LEADER_LOCK_ID],
    );
    if (rows[0]) return rows[0].processId;
    await sleep(HEARTBEAT_INTERVAL_MS, signal);
  }
  return null;
}

function createLeadershipAssertion(processId: number): AssertLeadership {
  return async (client) => {
    const { rowCount } = await client.query(
      `SELECT 1 FROM pg_locks WHERE locktype = 'advisory' AND granted AND pid = $1`,
      [processId],
    );
    if (rowCount === 0) throw new Error(`session ${processId} no longer holds the leader lock`);
  };
}

/** Runs `leaderJobs` on one replica at a time: the one that holds an advisory lock. */
export function createLeaderElection(options: ConnectionOptions, leaderJobs: LeaderJob[]): Job {
  return createConnectionJob({ ...options, name: 'leader election' }, async (client, signal) => {
    await client.query(`SET idle_session_timeout = ${IDLE_SESSION_TIMEOUT_MS}`);
    const processId = await acquireLock(client, signal);
    if (processId === null) return;

    options.logger.info('leadership acquired');
    const assertLeadership = createLeadershipAssertion(processId);
    const stopJobs = startJobs(
      leaderJobs.map((job) => (jobSignal) => job(jobSignal, assertLeadership)),
    );
    try {
      while (!signal.aborted) {
        await client.query('SELECT 1');
        await sleep(HEARTBEAT_INTERVAL_MS, signal);
      }
    } finally {
      await stopJobs();
      options.logger.info('leadership released');
    }
  });
}
