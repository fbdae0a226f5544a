import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings',
    run: async ({ page, t, capture, signIn, openTab, pressButton }) => {
      await signIn();
      await openTab('settings');
      await capture('settings');

      await pressButton(t('settings.language'));
      await capture('language');
      await pressButton(t('common.actions.close'));

      await page.getByText(t('common.nonAffiliation')).scrollIntoViewIfNeeded();
      await capture('about');

      await pressButton(t('settings.privacy.title'));
      await capture('privacy');
    },
  },
];
