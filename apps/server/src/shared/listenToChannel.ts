import { escapeIdentifier } from 'pg';
import { createConnectionJob, type ConnectionOptions } from './connectionJob';
import { sleep, type Job } from './jobs';

const HEARTBEAT_INTERVAL_MS = 5_000;

/**
 * Calls `listener` on each NOTIFY of `channel`. PostgreSQL does not replay a missed notification,
 * so `listener` is also called after each connection and on each heartbeat.
 */
export function listenToChannel(
  { channel, ...options }: ConnectionOptions & { channel: string },
  listener: () => void,
): Job {
  return createConnectionJob({ ...options, name: `listen ${channel}` }, async (client, signal) => {
    client.on('notification', listener);
    while (!signal.aborted) {
      // Repeating LISTEN changes nothing, and times out on a half-open connection.
      await client.query(`LISTEN ${escapeIdentifier(channel)}`);
      listener();
      await sleep(HEARTBEAT_INTERVAL_MS, signal);
    }
  });
}
