import { randomBytes } from 'node:crypto';
import { retry } from 'es-toolkit';
import { parseConfig, type Environment } from '../../../apps/server/src/shared/config';
import { startServer } from '../../../apps/server/src/startServer';
import { startCorsProxy } from '../../../dev/corsProxy';
import { createTestDatabase } from '../../../dev/database';
import { startPushRelay } from '../../../dev/pushRelay';
import { createServiceGroup } from '../../../dev/serviceGroup';
import { startSimulator, type SimulatorOptions } from '../../../dev/simulator';
import { launchBrowser } from './launchBrowser';
import { servePreview } from './servePreview';

const SERVER_ENVIRONMENT = {
  PORT: '0',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  DATABASE_POOL_SIZE: '3',
  GAME_POLL_INTERVAL_MS: '400',
  GAME_IDLE_POLL_INTERVAL_MS: '400',
};

const MARKET_WAIT_OPTIONS = { retries: 300, delay: 100 };

export interface StackOptions {
  simulator?: SimulatorOptions;
  /** Overrides variables of the server. */
  environment?: Environment;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts Chromium, the preview, a database, the simulator, the relay stand-in and the server. */
export async function startStack(options: StackOptions = {}) {
  const services = createServiceGroup();
  const { browser } = await services.add(
    launchBrowser().then((instance) => ({ browser: instance, stop: () => instance.close() })),
  );
  const preview = await services.add(servePreview());
  const database = await services.add(
    createTestDatabase().then(({ url, drop }) => ({ url, stop: drop })),
  );
  const simulator = await services.add(startSimulator(options.simulator));
  const relay = await services.add(startPushRelay());
  const config = parseConfig({
    ...SERVER_ENVIRONMENT,
    ...simulator.environment,
    DATABASE_URL: database.url,
    PUSH_RELAY_URL: relay.url,
    TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    ...options.environment,
  });
  const server = await services.add(startServer(config));
  const proxy = await services.add(startCorsProxy(server.url));

  async function fetchJson(path: string) {
    const response = await fetch(server.url + path);
    if (!response.ok) {
      throw new Error(`GET ${path} responded ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }

  /** Moves the simulator to its next market state, and waits until the server reports it. */
  async function advanceMarket(): Promise<void> {
    const { state } = simulator.advanceMarket();
    await retry(async () => {
      const { status } = await fetchJson('/market');
      if (status !== state) {
        throw new Error(`Expected market status ${state}, received ${status}`);
      }
    }, MARKET_WAIT_OPTIONS);
  }

  return {
    browser,
    simulator,
    relay,
    previewUrl: preview.url,
    apiUrl: proxy.url,
    fetchJson,
    advanceMarket,
    stop: services.stop,
  };
}
