import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'list',
    run: async ({ page, t, capture, openTab, pressButton, waitForText }) => {
      await page.route('**/news', (route) => route.abort(), { times: 1 });
      await openTab('news');
      await waitForText(t('common.loadFailed'));
      await capture('error');
      await pressButton(t('common.actions.retry'));
      await waitForText('Boletim da Bola');
      await capture('list');
      await page.context().setOffline(true);
      await page.mouse.wheel(0, 500);
      await capture('offline');
    },
  },
  {
    name: 'empty',
    run: async ({ page, t, capture, openTab, waitForText }) => {
      await page.route('**/news', (route) => route.fulfill({ json: [] }));
      await openTab('news');
      await waitForText(t('news.emptyTitle'));
      await capture('empty');
    },
  },
];
