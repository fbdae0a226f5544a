import { exec } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { serveStatic } from '@hono/node-server/serve-static';
import { once } from 'es-toolkit';
import { Hono } from 'hono';
import { EXPO_ENVIRONMENT } from '../../../dev/expoEnvironment';
import { serveApp, type HttpService } from '../../../dev/listen';

const PREVIEW_DIRECTORY = join(import.meta.dirname, '../../../dev/preview');

const buildPreview = once(() =>
  promisify(exec)('npx expo export --platform web', {
    cwd: PREVIEW_DIRECTORY,
    // Vitest sets NODE_ENV to "test", which changes what Babel emits.
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  }),
);

/** Serves a production build of the preview, unless `PREVIEW_URL` names a running Metro. */
export async function servePreview(): Promise<HttpService> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: () => Promise.resolve() };
  }
  await buildPreview();
  return serveApp(new Hono().use(serveStatic({ root: join(PREVIEW_DIRECTORY, 'dist') })));
}
