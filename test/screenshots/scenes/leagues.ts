import { LEAGUES } from '../../../dev/simulator';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'live',
    run: async ({ page, t, capture, signIn, openTab, pressButton }) => {
      await openTab('leagues');
      await capture('guest');
      await signIn();
      await openTab('leagues');
      await capture('list');
      await pressButton(LEAGUES.office.name);
      await capture('championship-live');
      await page.getByRole('tab', { name: t('leagues.tabs.rivals') }).click();
      await capture('cheer-or-jinx');
      await pressButton(t('common.actions.back'));

      await pressButton(LEAGUES.national.name);
      await capture('large-league');
      await pressButton(t('common.actions.back'));

      await pressButton(LEAGUES.friends.name);
      await pressButton(t('leagues.addAll.label'));
      await capture('add-all');
      await pressButton(t('common.actions.share'));
      await capture('share');
    },
  },
  {
    name: 'final',
    simulator: { startState: 'open', startRound: 25 },
    run: async ({ page, t, capture, signIn, openTab, pressButton }) => {
      await signIn();
      await openTab('leagues');
      await pressButton(LEAGUES.office.name);
      await capture('championship-final');
      await page.getByRole('button', { name: t('leagues.filters.round'), exact: true }).click();
      await pressButton(t('leagues.pickRound', { round: 24 }));
      await capture('round-picker');
      await page.getByLabel(t('common.round', { round: 22 }), { exact: true }).click();
      await capture('past-round');
      await pressButton(t('leagues.filters.patrimony'));
      await capture('patrimony');
      await page.getByRole('tab', { name: t('leagues.tabs.rivals') }).click();
      await capture('market-open');
    },
  },
];
