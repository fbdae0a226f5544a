import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'guest',
    followedTeamIds: [1, 2, 3, 4, 5, 11, 12],
    run: async ({ page, t, capture, pressButton }) => {
      await pressButton(t('groups.create'));
      await page.getByLabel(t('groups.form.name')).fill('Família');
      await pressButton(t('groups.form.selectAll'));
      await page.getByRole('checkbox', { name: 'Chama o VAR' }).click();
      await capture('editor');
      await pressButton(t('common.actions.save'));
      await capture('chips');

      await pressButton(t('groups.openTable'));
      await capture('table');
      await page.getByRole('tab', { name: t('leagues.tabs.rivals') }).click();
      await capture('no-own-team');
      await pressButton(t('groups.ownTeam.action'));
      await capture('own-team');
      await page.getByRole('checkbox', { name: 'Tigres da Vila' }).click();
      await capture('cheer-or-jinx');

      await pressButton(t('common.actions.more'));
      await pressButton(t('groups.edit'));
      await pressButton(t('common.actions.delete'));
      await capture('delete');
    },
  },
];
