import { join } from 'node:path';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { DEV_PORTS } from './ports';

const PROJECTS = [
  {
    name: 'phone',
    directory: '../apps/mobile',
    port: DEV_PORTS.phoneMetro,
    apiPort: DEV_PORTS.server,
  },
  {
    name: 'preview',
    directory: 'preview',
    port: DEV_PORTS.previewMetro,
    apiPort: DEV_PORTS.previewProxy,
  },
];

/** Runs Metro for the phone and for the preview, until a signal arrives or one of them exits. */
export async function runMetro(host: string): Promise<void> {
  const commands = PROJECTS.map(({ name, directory, port, apiPort }): ConcurrentlyCommandInput => ({
    name,
    command: `expo start --dev-client --port ${port}`,
    cwd: join(import.meta.dirname, directory),
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  }));
  try {
    await concurrently(commands, { killOthersOn: ['failure', 'success'] }).result;
  } catch (closeEvents) {
    throw new Error('Metro stopped. See its output above.', { cause: closeEvents });
  }
}
