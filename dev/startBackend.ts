import { randomBytes } from 'node:crypto';
import { pickBy } from 'es-toolkit';
import { parseConfig } from '../apps/server/src/shared/config';
import { startServer } from '../apps/server/src/startServer';
import { startCorsProxy } from './corsProxy';
import { recreateDevDatabase } from './database';
import { ALL_INTERFACES } from './listen';
import { DEV_PORTS } from './ports';
import { startPushRelay, type RelayNotification } from './pushRelay';
import type { ServiceGroup } from './serviceGroup';
import { startSimulator } from './simulator';

const TICK_INTERVAL_MS = 3_000;

/** Any other game address is polled at the server's default intervals. */
const SIMULATOR_POLL_INTERVALS = {
  GAME_POLL_INTERVAL_MS: '3000',
  GAME_IDLE_POLL_INTERVAL_MS: '3000',
};

function printNotification({ title, message, tokens }: RelayNotification): void {
  console.log(`[relay] ${title}: ${message} (devices: ${tokens.length})`);
}

/** Adds the simulator, the relay stand-in, the server and its proxy to `services`. */
export async function startBackend(services: ServiceGroup, host: string): Promise<void> {
  const databaseUrl = await recreateDevDatabase();
  const simulator = await services.add(
    startSimulator({
      port: DEV_PORTS.simulator,
      hostname: ALL_INTERFACES,
      publicUrl: `http://${host}:${DEV_PORTS.simulator}`,
      tickIntervalMs: TICK_INTERVAL_MS,
    }),
  );
  const relay = await services.add(startPushRelay({ onNotification: printNotification }));
  const config = parseConfig({
    ...simulator.environment,
    ...(process.env.GAME_API_URL ? {} : SIMULATOR_POLL_INTERVALS),
    LOG_LEVEL: 'warn',
    PUSH_RELAY_URL: relay.url,
    TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    // A variable that is set, such as GAME_API_URL or NEWS_FEED_URLS, replaces the value above.
    ...pickBy(process.env, Boolean),
    DATABASE_URL: databaseUrl,
    PORT: String(DEV_PORTS.server),
  });
  const server = await services.add(startServer(config));
  await services.add(
    startCorsProxy(server.url, { port: DEV_PORTS.previewProxy, hostname: ALL_INTERFACES }),
  );
}
