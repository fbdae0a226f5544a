import type { Locale } from '@parciometro/domain';
import { noop } from 'es-toolkit';
import type { Page, Request } from 'playwright-core';
import type { Stack } from './startStack';
import { createSteps } from './steps';
import { loadTranslator } from './translate';
import { buildStorageEntries, type UserDataOptions } from './userData';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 20_000;
/** Metro builds its first bundle during the navigation. */
const NAVIGATION_TIMEOUT_MS = 180_000;

interface PreviewOptions extends UserDataOptions {
  colorScheme?: 'light' | 'dark';
  locale?: Locale;
  width?: number;
  fontScale?: number;
}

export type Preview = Awaited<ReturnType<typeof openPreview>>;

function observePage(page: Page) {
  const pageErrors: string[] = [];
  const pendingRequests = new Set<Request>();
  page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') pageErrors.push(message.text());
  });
  page.on('request', (request) => {
    if (request.headers().accept !== 'text/event-stream') pendingRequests.add(request);
  });
  page.on('response', (response) => pendingRequests.delete(response.request()));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  return { pageErrors, hasPendingRequests: () => pendingRequests.size > 0 };
}

async function loadApp(page: Page, url: string): Promise<void> {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse((response) => response.request().resourceType() === 'script', {
      timeout: NAVIGATION_TIMEOUT_MS,
    }),
    page.goto(url),
  ]);
  if (!bundleResponse.ok()) {
    // Chromium discards the body of a failed script, which holds Metro's error message.
    const { message } = await (await fetch(bundleResponse.url())).json();
    throw new Error(`The preview failed to bundle: ${message}`);
  }
}

/** Opens the app as a fresh install with the given user data. The page closes with the stack. */
export async function openPreview(stack: Stack, options: PreviewOptions = {}) {
  const { colorScheme = 'dark', locale = 'pt-BR', width = PHONE_VIEWPORT.width } = options;
  const url = new URL(stack.previewUrl);
  url.searchParams.set('api', stack.apiUrl);
  if (options.fontScale) url.searchParams.set('fontScale', String(options.fontScale));
  const page = await stack.browser.newPage({
    colorScheme,
    locale,
    viewport: { ...PHONE_VIEWPORT, width },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    timezoneId: 'America/Sao_Paulo',
    storageState: {
      cookies: [],
      origins: [{ origin: url.origin, localStorage: buildStorageEntries(stack, options) }],
    },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Only Metro uses WebSockets. Left unconnected, they cannot reload the page when a file changes.
  await page.routeWebSocket(() => true, noop);
  const observations = observePage(page);
  const t = await loadTranslator(locale);
  await loadApp(page, url.href);
  return { page, t, ...observations, ...createSteps(page, t) };
}
