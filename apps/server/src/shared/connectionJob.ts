import { Client } from 'pg';
import { DATABASE_CONNECTION_TIMEOUT_MS } from './database';
import { createPeriodicJob, type Job } from './jobs';
import type { Logger } from './logger';

const RECONNECT_DELAY_MS = 500;

export interface ConnectionOptions {
  databaseUrl: string;
  logger: Logger;
}

/**
 * Runs `session` on a connection outside the pool, and again after each loss of it. The session's
 * signal aborts when the connection is lost or the job is stopped.
 */
export function createConnectionJob(
  { databaseUrl, logger, name }: ConnectionOptions & { name: string },
  session: (client: Client, signal: AbortSignal) => Promise<void>,
): Job {
  return createPeriodicJob({ name, intervalMs: RECONNECT_DELAY_MS, logger }, async (jobSignal) => {
    const client = new Client({
      connectionString: databaseUrl,
      application_name: name,
      connectionTimeoutMillis: DATABASE_CONNECTION_TIMEOUT_MS,
      query_timeout: DATABASE_CONNECTION_TIMEOUT_MS,
    });
    const controller = new AbortController();
    const endSession = (): void => controller.abort();
    jobSignal.addEventListener('abort', endSession);
    client.on('error', (err) => {
      logger.warn({ err, job: name }, 'database connection lost');
      endSession();
    });
    try {
      await client.connect();
      await session(client, controller.signal);
    } finally {
      jobSignal.removeEventListener('abort', endSession);
      await client.end();
    }
  });
}
