import { parseConfig } from './shared/config';
import { createLogger } from './shared/logger';
import { startServer } from './startServer';

try {
  const server = await startServer(parseConfig(process.env));
  // `npm start` forwards a signal that the process group has also received, so it can arrive twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.stop());
} catch (err) {
  createLogger('fatal').fatal({ err }, 'server not started');
  process.exitCode = 1;
}
