import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'open-market',
    simulator: { startState: 'open', startRound: 25 },
    run: async ({ page, t, capture, signIn, openTab }) => {
      await openTab('myTeam');
      await capture('guest');
      await signIn();
      await openTab('myTeam');
      const valueOption = page.getByRole('radio', { name: t('myTeam.history.metrics.value') });
      await valueOption.waitFor();
      await capture('open-market');
      await valueOption.click();
      await page.getByRole('img', { name: t('myTeam.history.titles.value') }).click();
      await page.context().setOffline(true);
      await capture('value-offline');
    },
  },
  {
    name: 'live',
    simulator: { startRound: 2 },
    run: async ({ capture, signIn, openTab }) => {
      await signIn();
      await openTab('myTeam');
      await capture('live');
    },
  },
  {
    name: 'season-end',
    simulator: { startState: 'seasonOver', startRound: 38 },
    run: async ({ page, stack, capture, signIn, openTab }) => {
      await signIn();
      await openTab('myTeam');
      await capture('season-over');
      await stack.advanceMarket();
      await page.reload();
      await openTab('myTeam');
      await capture('round-1');
    },
  },
];
