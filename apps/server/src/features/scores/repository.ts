import type { DetectedEvent, LiveSnapshot, MarketStatus, RoundEvent } from '@parciometro/domain';
import type { Queryable } from '../../shared/database';

export const POLL_CHANNEL = 'poll_stored';

/** How long a leader that is suspended in mid-transaction can block its successor. */
const LOCK_IDLE_TIMEOUT_MS = 4_000;

type RoundKey = Pick<LiveSnapshot, 'season' | 'round'>;

export interface StoredSnapshot {
  snapshot: LiveSnapshot;
  hasScoreBaseline: boolean;
}

interface LockedPollState {
  market: MarketStatus | null;
  snapshotVersion: number;
}

export interface PollState {
  market: MarketStatus;
  snapshot: LiveSnapshot;
  polledAt: Date;
}

const EVENT_COLUMN = `event || jsonb_build_object('eventId', event_id) AS event`;

export async function lockPollState(client: Queryable): Promise<LockedPollState> {
  await client.query(`SET LOCAL idle_in_transaction_session_timeout = ${LOCK_IDLE_TIMEOUT_MS}`);
  // pg returns a bigint as a string; a version fits a double exactly.
  const { rows } = await client.query<LockedPollState>(
    `SELECT market, coalesce(snapshot_version, 0)::float8 AS "snapshotVersion"
     FROM poll_state FOR UPDATE`,
  );
  if (!rows[0]) throw new Error('table poll_state must have one row, found none');
  return rows[0];
}

/** Also notifies every replica, when the transaction commits. */
export async function savePollState(
  client: Queryable,
  { market, snapshot, polledAt }: PollState,
  isSuccessful: boolean,
): Promise<void> {
  await client.query(
    `UPDATE poll_state
     SET market = $1, snapshot_version = $2,
       polled_at = CASE WHEN $4 OR polled_at IS NULL THEN $3 ELSE polled_at END
     RETURNING pg_notify($5, '')`,
    [market, snapshot.snapshotVersion, polledAt, isSuccessful, POLL_CHANNEL],
  );
}

/** Does not transfer the snapshot again while it is still `knownSnapshot`. */
export async function readPollState(
  client: Queryable,
  knownSnapshot?: LiveSnapshot,
): Promise<PollState | null> {
  const { rows } = await client.query<
    Omit<PollState, 'snapshot'> & { snapshot: LiveSnapshot | null }
  >(
    `SELECT market, polled_at AS "polledAt",
       CASE WHEN snapshot_version IS DISTINCT FROM $1 THEN snapshot END AS snapshot
     FROM poll_state JOIN snapshots USING (snapshot_version)`,
    [knownSnapshot?.snapshotVersion],
  );
  const snapshot = rows[0]?.snapshot ?? knownSnapshot;
  return rows[0] && snapshot ? { ...rows[0], snapshot } : null;
}

export async function readSnapshot(
  client: Queryable,
  { season, round }: RoundKey,
): Promise<StoredSnapshot | undefined> {
  const { rows } = await client.query<StoredSnapshot>(
    `SELECT snapshot, has_score_baseline AS "hasScoreBaseline"
     FROM snapshots WHERE season = $1 AND round = $2`,
    [season, round],
  );
  return rows[0];
}

export async function saveSnapshot(
  client: Queryable,
  { snapshot, hasScoreBaseline }: StoredSnapshot,
): Promise<void> {
  await client.query(
    `INSERT INTO snapshots (season, round, snapshot_version, snapshot, has_score_baseline)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (season, round) DO UPDATE
     SET snapshot_version = $3, snapshot = $4, has_score_baseline = $5`,
    [snapshot.season, snapshot.round, snapshot.snapshotVersion, snapshot, hasScoreBaseline],
  );
}

/** Assigns ids in the order of `events`. */
export async function insertEvents(
  client: Queryable,
  { season, round }: RoundKey,
  events: readonly DetectedEvent[],
): Promise<RoundEvent[]> {
  const { rows } = await client.query<{ event: RoundEvent }>(
    `INSERT INTO round_events (season, round, event)
     SELECT $1, $2, value FROM jsonb_array_elements($3) WITH ORDINALITY ORDER BY ordinality
     RETURNING ${EVENT_COLUMN}`,
    [season, round, JSON.stringify(events)],
  );
  return rows.map(({ event }) => event);
}

export async function readEvents(
  client: Queryable,
  { season, round }: RoundKey,
): Promise<RoundEvent[]> {
  const { rows } = await client.query<{ event: RoundEvent }>(
    `SELECT ${EVENT_COLUMN} FROM round_events WHERE season = $1 AND round = $2 ORDER BY event_id`,
    [season, round],
  );
  return rows.map(({ event }) => event);
}
