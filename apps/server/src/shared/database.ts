import { runner } from 'node-pg-migrate';
import { Pool, type ClientBase, type PoolClient } from 'pg';
import type { Logger } from './logger';

export const DATABASE_CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 30_000;
/** Releases the row locks of a replica that is suspended or unreachable in mid-transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = Pool;
export type Queryable = Pick<ClientBase, 'query'>;

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: DATABASE_CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool listens to idle clients only.
  pool.on('connect', (client) => {
    client.on('error', (err) => logger.warn({ err }, 'database connection lost'));
  });
  pool.on('error', (err) => logger.debug({ err }, 'idle database client removed'));
  return pool;
}

export async function runTransaction<Result>(
  database: Database,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and also works when the connection is what failed.
    client.release(true);
    throw error;
  }
}

export async function runMigrations(
  databaseUrl: string,
  directory: string,
  logger: Logger,
): Promise<void> {
  await runner({
    databaseUrl,
    dir: directory,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger,
  });
}
