import type { NewsItem } from '@parciometro/domain';
import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server/createFakeServer';
import { serveNews } from '../fake-server/routes/news';
import { advanceTime, openTab, renderApp, restartApp } from '../support/phone';

function buildNewsItem(title: string, overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id: title,
    title,
    source: 'Diário',
    publishedAt: '2026-08-23T20:10:00.000Z',
    imageUrl: null,
    url: 'https://news.test/article',
    ...overrides,
  };
}

async function renderNews(items: NewsItem[], server = createFakeServer()) {
  serveNews(server, items);
  const app = await renderApp({ server });
  await openTab('News');
  return app;
}

test('reads each item as its headline, source and time', async () => {
  await renderNews([
    buildNewsItem('A', { publishedAt: '2026-08-23T20:25:00.000Z' }),
    buildNewsItem('B', { publishedAt: '2026-08-23T20:10:00.000Z' }),
    buildNewsItem('C', { publishedAt: '2026-08-23T17:00:00.000Z' }),
    buildNewsItem('D', { publishedAt: '2026-08-22T12:30:00.000Z' }),
  ]);

  const rows = await screen.findAllByLabelText(/Diário/);

  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'A, Diário, just now',
    'B, Diário, 12 min ago',
    'C, Diário, 3 h ago',
    'D, Diário, yesterday, 09:30',
  ]);
});

test('opens an item in the in-app browser', async () => {
  const { user, services } = await renderNews([
    buildNewsItem('Lead'),
    buildNewsItem('Second', { url: 'https://news.test/second' }),
  ]);

  await user.press(await screen.findByText('Second'));

  expect(services.inAppBrowser.openPage).toHaveBeenCalledWith(
    'https://news.test/second',
    expect.anything(),
  );
});

test('reports a browser that fails to open', async () => {
  const { user, services } = await renderNews([buildNewsItem('Lead')]);
  jest.mocked(services.inAppBrowser.openPage).mockRejectedValue(new Error('no browser'));

  await user.press(await screen.findByText('Lead'));

  expect(await screen.findByText(/^Could not open the article/)).toBeOnTheScreen();
});

test('shows cached items offline, under the banner', async () => {
  const app = await renderNews([buildNewsItem('Lead')]);

  await restartApp(app, { isOnline: false });
  await openTab('News');

  expect(await screen.findByText('Lead')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated 17:22/)).toBeOnTheScreen();
});

test('shows no banner while only the game is unreachable', async () => {
  await renderNews(
    [buildNewsItem('Lead')],
    createFakeServer({ staleSince: '2026-08-23T20:00:00.000Z' }),
  );

  expect(await screen.findByText('Lead')).toBeOnTheScreen();
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('refetches on return to the tab after a minute', async () => {
  const { server } = await renderNews([buildNewsItem('Old')]);
  await openTab('Partials');
  serveNews(server, [buildNewsItem('New')]);
  await advanceTime(61_000);

  await openTab('News');

  expect(await screen.findByText('New')).toBeOnTheScreen();
  expect(server.getRequests('/news')).toHaveLength(2);
});

test('shows the empty state', async () => {
  await renderNews([]);

  expect(await screen.findByText('No news for now')).toBeOnTheScreen();
});

test('recovers from an error with "Try again"', async () => {
  const server = createFakeServer();
  server.setFault('/news', { code: 'internal_error' });
  const { user } = await renderNews([buildNewsItem('Lead')], server);
  server.setFault('/news', null);

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Lead')).toBeOnTheScreen();
});
