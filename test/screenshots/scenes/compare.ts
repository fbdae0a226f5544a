import { TEAM_IDS } from '../../../dev/simulator';
import type { Scene } from '../scene';

const followedTeamIds = [1, 2, 3, TEAM_IDS.longName, TEAM_IDS.noLineup];

export const scenes: Scene[] = [
  {
    name: 'live',
    followedTeamIds,
    run: async ({ t, capture, pressButton }) => {
      await pressButton('Tigres da Vila');
      await pressButton(t('teams.detail.compare'));
      await capture('opponent-picker');
      await pressButton('Resenha United');
      await capture('compare');
      await pressButton(t('compare.changeOpponent'));
      await pressButton('Esqueci de Escalar');
      await capture('no-lineup');
    },
  },
  {
    name: 'share',
    followedTeamIds,
    run: async ({ t, capture, pressButton }) => {
      await pressButton('Tigres da Vila');
      await pressButton(t('common.actions.share'));
      await capture('team-share');
    },
  },
  {
    name: 'corrections',
    followedTeamIds,
    run: async ({ page, stack, t, capture, pressButton, waitForText }) => {
      await stack.fetchJson('/teams/1/round');
      await stack.advanceMarket();
      await stack.advanceMarket();
      await page.reload();
      await pressButton('Tigres da Vila');
      await waitForText(t('corrections.title'));
      await capture('corrections');
    },
  },
];
