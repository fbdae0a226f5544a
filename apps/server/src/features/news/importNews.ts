import type { NewsItem } from '@parciometro/domain';
import type { Config } from '../../shared/config';
import type { Database } from '../../shared/database';
import { fetchBytes } from '../../shared/fetchBytes';
import { createPeriodicJob, type Job } from '../../shared/jobs';
import type { Logger } from '../../shared/logger';
import { parseNewsFeed } from './parseNewsFeed';
import { pruneNewsItems, saveNewsItems } from './repository';

const IMPORT_INTERVAL_MS = 5 * 60_000;
const FEED_TIMEOUT_MS = 20_000;
/** More than are served, so that an undated item that is still in its feed does not return as new. */
const RETAINED_ITEM_COUNT = 1_000;

interface NewsDependencies {
  config: Pick<Config, 'newsFeedUrls'>;
  database: Database;
  logger: Logger;
}

async function fetchFeedItems(feedUrl: string, jobSignal: AbortSignal): Promise<NewsItem[]> {
  // Not AbortSignal.timeout: Node 20 can garbage-collect it while only AbortSignal.any refers to it.
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(new Error(`timeout after ${FEED_TIMEOUT_MS} ms`)),
    FEED_TIMEOUT_MS,
  );
  const signal = AbortSignal.any([jobSignal, timeout.signal]);
  const { status, bytes } = await fetchBytes(feedUrl, { signal }).finally(() =>
    clearTimeout(timer),
  );
  if (status !== 200) throw new Error(`HTTP status ${status}`);
  return parseNewsFeed({ feedUrl, bytes, fetchedAt: new Date() });
}

/** Each feed is stored as it arrives, so a slow or failing one does not affect the others. */
export async function importNews(
  { config, database, logger }: NewsDependencies,
  signal: AbortSignal,
): Promise<void> {
  async function importFeed(feedUrl: string): Promise<void> {
    try {
      await saveNewsItems(database, await fetchFeedItems(feedUrl, signal));
    } catch (err) {
      if (!signal.aborted) logger.warn({ err, feedUrl }, 'news feed not imported');
    }
  }

  await Promise.all(config.newsFeedUrls.map(importFeed));
  await pruneNewsItems(database, RETAINED_ITEM_COUNT);
}

export function createNewsImportJob(dependencies: NewsDependencies): Job {
  return createPeriodicJob(
    { name: 'import news', intervalMs: IMPORT_INTERVAL_MS, logger: dependencies.logger },
    (signal) => importNews(dependencies, signal),
  );
}
