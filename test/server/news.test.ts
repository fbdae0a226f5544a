import { newsResponseSchema } from '@parciometro/contract';
import { countBy, range } from 'es-toolkit';
import { Hono } from 'hono';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { importNews } from '../../apps/server/src/features/news/importNews';
import { createLogger } from '../../apps/server/src/shared/logger';
import { serveApp } from '../../dev/listen';
import { FAST_POLLING, startTestServer, type TestServer } from '../support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ environment: FAST_POLLING });
});
afterAll(() => server.stop());

async function getNews() {
  return newsResponseSchema.parse((await server.request('/news')).body);
}

async function listTitles() {
  return (await getNews()).map(({ title }) => title);
}

/** A higher `index` is a later article, all of them in 2020. */
function buildItem(index: number, title = `Article ${index}`) {
  const pubDate = new Date(Date.UTC(2020, 0, 1, 0, index)).toUTCString();
  return `<item><title>${title}</title><link>https://news.test/${index}</link><pubDate>${pubDate}</pubDate></item>`;
}

function buildFeed(items: string[], title = 'Feed') {
  const channel = `<channel><title>${title}</title>${items.join('')}</channel>`;
  return new Response(`<rss version="2.0">${channel}</rss>`);
}

async function importFeeds(...responses: Response[]) {
  const publisher = await serveApp(
    new Hono().get('/:index', ({ req }) => responses[Number(req.param('index'))]),
  );
  onTestFinished(publisher.stop);
  const config = { newsFeedUrls: responses.map((_, index) => `${publisher.url}/${index}`) };
  const dependencies = { config, database: server.database, logger: createLogger('silent') };
  await importNews(dependencies, new AbortController().signal);
}

test('imports the configured RSS and Atom feeds at start-up', async () => {
  await expect
    .poll(async () => countBy(await getNews(), ({ source }) => source))
    .toEqual({ 'Boletim da Bola': 8, 'Diário da Rodada': 7 });
});

describe('importNews', () => {
  beforeEach(async () => {
    await server.database.query('DELETE FROM news_items');
  });

  test('serves the newest 50 items, however old', async () => {
    await importFeeds(buildFeed(range(60).map((index) => buildItem(index))));

    await expect.poll(listTitles).toEqual(range(59, 9, -1).map((index) => `Article ${index}`));
  });

  test('stores an article once across feeds and imports', async () => {
    await importFeeds(buildFeed([buildItem(1)]), buildFeed([buildItem(1), buildItem(2)], 'Other'));
    await importFeeds(buildFeed([buildItem(2), buildItem(3)]));

    await expect.poll(listTitles).toEqual(['Article 3', 'Article 2', 'Article 1']);
  });

  test('updates a headline that its publisher has edited', async () => {
    await importFeeds(buildFeed([buildItem(1)]));
    await importFeeds(buildFeed([buildItem(1, 'Corrected headline')]));

    await expect.poll(listTitles).toEqual(['Corrected headline']);
  });

  test.each([
    ['an HTTP error', () => new Response(null, { status: 500 })],
    ['an HTML page', () => new Response('<html><body>Offline</body></html>')],
    ['a body over 5 MB', () => buildFeed([buildItem(9, 'x'.repeat(5_000_000))])],
  ])('keeps stored items and the other feed after %s', async (description, buildResponse) => {
    await importFeeds(buildFeed([buildItem(1)]));

    await importFeeds(buildResponse(), buildFeed([buildItem(2, description)]));

    await expect.poll(listTitles).toEqual([description, 'Article 1']);
  });

  test('prunes all but the newest 1,000 items', async () => {
    await importFeeds(buildFeed(range(1_010).map((index) => buildItem(index))));

    const { rows } = await server.database.query(
      'SELECT title FROM news_items ORDER BY published_at',
    );

    expect(rows).toHaveLength(1_000);
    expect(rows[0].title).toBe('Article 10');
  });

  test.each([
    ['fails', 'ALTER TABLE news_items RENAME TO hidden', 'ALTER TABLE hidden RENAME TO news_items'],
    ['is blocked', 'BEGIN; LOCK TABLE news_items', 'ROLLBACK'],
  ])('serves the last items while their query %s', async (title, faultSql, recoverySql) => {
    await importFeeds(buildFeed([buildItem(1, title)]));
    await expect.poll(listTitles).toEqual([title]);
    const client = await server.database.connect();
    await client.query(faultSql);
    onTestFinished(() => client.query(recoverySql).then(() => client.release()));

    // These polls outlast the response cache.
    await server.waitForPoll();
    await server.waitForPoll();

    await expect.poll(listTitles).toEqual([title]);
  });
});
