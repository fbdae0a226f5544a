import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'without-relay',
    followedTeamIds: [1, 2, 3, 4, 5, 6],
    environment: { PUSH_RELAY_URL: '' },
    run: async ({ page, stack, t, capture, openTab, waitForText }) => {
      await openTab('settings');
      await page.getByRole('switch', { name: t('notifications.market.title') }).click();
      await page.getByRole('switch', { name: t('notifications.goals.title') }).click();
      await waitForText(t('notifications.goals.foregroundOnly'));
      await capture('settings');

      await openTab('partials');
      for (const { playerId } of stack.simulator.listPlayersInPlay(1))
        stack.simulator.scoreGoal(playerId);
      await page.locator('#alert-banner').waitFor();
      await capture('goal-alert');
    },
  },
];
