import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'live',
    followedTeamIds: [1, 12],
    run: async ({ page, t, capture, pressButton, waitForText }) => {
      await pressButton(t('partials.addTeam'));
      await page.getByLabel(t('teams.search.placeholder')).fill('Tigre');
      await waitForText('Tigre de Bengala EC');
      await capture('search');
      await pressButton(t('common.actions.back'));

      await pressButton('Tigres da Vila');
      await waitForText(t('teams.detail.season'));
      await capture('list');
      await page.getByRole('tab', { name: t('teams.detail.views.pitch') }).click();
      await capture('pitch');
      await pressButton(t('common.actions.back'));

      await pressButton('Esqueci de Escalar');
      await capture('no-lineup');
    },
  },
  {
    name: 'final',
    followedTeamIds: [11],
    simulator: { startState: 'open', startRound: 25 },
    run: async ({ t, capture, pressButton, waitForText }) => {
      await pressButton('Associação Atlética');
      await waitForText(t('teams.detail.season'));
      await capture('final');
    },
  },
];
