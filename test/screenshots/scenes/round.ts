import { range } from 'es-toolkit';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'live',
    followedTeamIds: range(1, 31),
    guestTeamId: 1,
    run: async ({ page, stack, t, capture, pressButton, waitForText }) => {
      const openView = (name: string) => page.getByRole('tab', { name }).click();
      await pressButton(t('common.round', { round: 24 }));
      stack.simulator.playMinutes(12);
      const [scorer] = stack.simulator.listPlayersInPlay(1);
      if (!scorer) throw new Error('team 1 must have a starter in play');
      stack.simulator.scoreGoal(scorer.playerId);
      const goalTitle = t('round.events.types.goal', { name: scorer.nickname });
      await waitForText(goalTitle);
      await capture('matches');

      await openView(t('round.tabs.scorers'));
      await capture('scorers');

      await openView(t('round.tabs.events'));
      await capture('timeline');

      await pressButton(goalTitle);
      await capture('player');

      await pressButton(t('common.actions.close'));
      await openView(t('round.tabs.matches'));
      await page.context().setOffline(true);
      await waitForText(t('round.matches.inPlay'));
      await capture('offline');
    },
  },
  {
    name: 'first-round',
    simulator: { startState: 'open', startRound: 1 },
    run: async ({ page, t, capture, pressButton }) => {
      await pressButton(t('common.round', { round: 1 }));
      await capture('fixtures');

      await page.getByRole('tab', { name: t('round.tabs.events') }).click();
      await capture('empty-timeline');
    },
  },
];
