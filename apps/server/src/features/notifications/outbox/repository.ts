import { buildGoalCollapseId, type GoalEvent } from '@parciometro/domain';
import type { Queryable } from '../../../shared/database';

const ALERT_TTL_MS = 10 * 60_000;

export interface PushJob {
  /** pg returns a bigint as a string. */
  jobId: string;
  event: GoalEvent;
  /** Null until the job is fanned out. */
  pushTokens: string[] | null;
  attemptCount: number;
  expiresAt: Date;
}

/**
 * Must run in the transaction that stores `event`, where `polled_at` is still the previous poll.
 * After an outage longer than the alert's lifetime the goal may be as old, and gets no job.
 */
export async function insertGoalJob(client: Queryable, event: GoalEvent): Promise<void> {
  await client.query(
    `INSERT INTO push_jobs (event_id, collapse_id, event, expires_at)
     SELECT $1, $2, $3, $4::timestamptz + $5::interval
     FROM poll_state WHERE polled_at > $4::timestamptz - $5::interval`,
    [event.eventId, buildGoalCollapseId(event), event, event.at, `${ALERT_TTL_MS} ms`],
  );
}

/**
 * Locks one due job until the transaction ends, so the job of a killed worker is free at once.
 * No job of a goal is claimed while jobs of two of its events exist: the earlier event's are about
 * to be deleted, and the later event must wait for those in progress so as to arrive after them.
 */
export async function claimJob(client: Queryable): Promise<PushJob | undefined> {
  const { rows } = await client.query<PushJob>(
    `SELECT job_id AS "jobId", event, to_json(push_tokens) AS "pushTokens",
       attempt_count AS "attemptCount", expires_at AS "expiresAt"
     FROM push_jobs
     WHERE job_id = (
       SELECT job_id FROM push_jobs AS job
       WHERE run_at <= now() AND expires_at > $1
         AND (SELECT min(event_id) = max(event_id) FROM push_jobs WHERE collapse_id = job.collapse_id)
       ORDER BY run_at, job_id LIMIT 1 FOR UPDATE SKIP LOCKED)`,
    [new Date()],
  );
  return rows[0];
}

/** Deletes expired jobs, and those of an event that a later event of the same goal supersedes. */
export async function deleteObsoleteJobs(database: Queryable): Promise<void> {
  await database.query(
    `DELETE FROM push_jobs
     WHERE job_id IN (
       SELECT job_id FROM push_jobs AS job
       WHERE expires_at <= $1
         OR event_id < (SELECT max(event_id) FROM push_jobs WHERE collapse_id = job.collapse_id)
       FOR UPDATE SKIP LOCKED)`,
    [new Date()],
  );
}

/** Adds a copy of the job for each `batchSize` devices that follow any of `teamIds`. */
export async function insertBatchJobs(
  client: Queryable,
  jobId: string,
  teamIds: readonly number[],
  batchSize: number,
): Promise<void> {
  // `= ANY` hashes a constant array, where `team_ids && $2` would compare every pair of ids.
  await client.query(
    `WITH recipients AS (
       SELECT push_token, (row_number() OVER () - 1) / $3 AS batch_index
       FROM devices
       WHERE EXISTS (SELECT FROM unnest(team_ids) AS team_id WHERE team_id = ANY ($2))
     ), batches AS (
       SELECT array_agg(push_token) AS push_tokens FROM recipients GROUP BY batch_index
     )
     INSERT INTO push_jobs (event_id, collapse_id, event, expires_at, push_tokens)
     SELECT event_id, collapse_id, event, expires_at, batches.push_tokens
     FROM push_jobs, batches WHERE job_id = $1`,
    [jobId, teamIds, batchSize],
  );
}

export async function rescheduleJob(
  client: Queryable,
  jobId: string,
  pushTokens: readonly string[],
  delayMs: number,
): Promise<void> {
  // now() is the start of the transaction, which is before the request to the relay.
  await client.query(
    `UPDATE push_jobs
     SET push_tokens = $2, attempt_count = attempt_count + 1, run_at = clock_timestamp() + $3::interval
     WHERE job_id = $1`,
    [jobId, pushTokens, `${delayMs} ms`],
  );
}

export async function deleteJob(client: Queryable, jobId: string): Promise<void> {
  await client.query('DELETE FROM push_jobs WHERE job_id = $1', [jobId]);
}

export async function countJobs(database: Queryable): Promise<number> {
  const { rows } = await database.query<{ jobCount: number }>(
    'SELECT count(*)::integer AS "jobCount" FROM push_jobs',
  );
  return rows[0]?.jobCount ?? 0;
}
