import { fileURLToPath } from 'node:url';
import { once } from 'es-toolkit';
import { createApp } from './createApp';
import { createFeatures } from './createFeatures';
import { createServices } from './createServices';
import { waitForFreshState } from './features/scores/synchronization';
import type { Config } from './shared/config';
import { runMigrations } from './shared/database';
import { listenOnPort, type HttpListener } from './shared/http/listen';
import { serveMetrics } from './shared/http/serveMetrics';
import { startJobs } from './shared/jobs';
import { createLogger } from './shared/logger';

// The same relative path holds for the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** The port opens once there is a snapshot to serve, or after this long without one. */
const FIRST_POLL_TIMEOUT_MS = 3_000;

export interface RunningServer {
  url: string;
  metricsUrl: string | undefined;
  /** Hands over leadership, ends the streams, and lets requests in progress finish. */
  stop: () => Promise<void>;
}

/** Migrates the database, then starts the background jobs and the HTTP listeners. */
export async function startServer(config: Config): Promise<RunningServer> {
  const logger = createLogger(config.logLevel);
  await runMigrations(config.databaseUrl, MIGRATIONS_DIRECTORY, logger);
  const services = createServices(config, logger);
  const { jobs, ...routers } = createFeatures(services);
  const app = createApp({ config, logger, ...routers });
  const listeners: HttpListener[] = [];
  const stopJobs = startJobs(jobs);

  function addListener(listener: HttpListener): string {
    listeners.push(listener);
    return listener.url;
  }

  async function drainRequests(): Promise<void> {
    services.scoreStream.close();
    await Promise.all(listeners.map((listener) => listener.close()));
    // Also releases the jobs that are waiting for the game.
    services.transport.close();
  }

  const stop = once(async () => {
    await Promise.all([stopJobs(), drainRequests()]);
    await Promise.all([services.database.end(), services.scoresDatabase.end()]);
    logger.info('server stopped');
  });

  try {
    await waitForFreshState(services.liveRound, FIRST_POLL_TIMEOUT_MS);
    const { port, metricsPort } = config;
    const metricsUrl =
      metricsPort === undefined
        ? undefined
        : addListener(await serveMetrics(services.metrics, metricsPort));
    const url = addListener(await listenOnPort(app.fetch, port));
    logger.info({ url, metricsUrl }, 'server listening');
    return { url, metricsUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
