import type { Scene } from '../scene';

const FOLLOWED_TEAM_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export const scenes: Scene[] = [
  {
    name: 'round',
    followedTeamIds: FOLLOWED_TEAM_IDS,
    guestTeamId: 1,
    run: async ({ page, stack, t, capture, waitForText }) => {
      await waitForText('/12');
      await capture('live');

      await stack.advanceMarket();
      await waitForText(t('common.marketStatuses.maintenance'));
      await capture('maintenance');

      await stack.advanceMarket();
      await page.reload();
      await waitForText(t('common.finalPoints'));
      await capture('final');
    },
  },
  {
    name: 'offline',
    // Team 11 has a long name, and team 12 has no lineup.
    followedTeamIds: [1, 2, 11, 12],
    run: async ({ page, t, capture, waitForText }) => {
      await waitForText(t('common.noLineup'));
      await page.context().setOffline(true);
      await waitForText(t('common.stalenessCauses.offline'));
      await capture('offline');
    },
  },
  {
    name: 'empty',
    simulator: { startState: 'open', startRound: 25 },
    run: async ({ t, capture, waitForText }) => {
      await waitForText(t('common.marketStatuses.open'));
      await capture('empty');
    },
  },
  {
    name: 'first-round',
    followedTeamIds: [1, 2, 3],
    simulator: { startState: 'open', startRound: 1 },
    run: async ({ t, capture, waitForText }) => {
      await waitForText(t('partials.beforeFirstRound'));
      await capture('first-round');
    },
  },
];
