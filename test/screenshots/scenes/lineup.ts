import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'editing',
    simulator: { startState: 'open', startRound: 25 },
    run: async ({ page, stack, t, capture, signIn, openTab, pressButton, waitForText }) => {
      const forwardName = t('common.positions.FWD');
      await signIn();
      await openTab('myTeam');
      await pressButton(t('myTeam.editor.edit'));
      await waitForText(t('lineup.save.action'));
      await capture('editor');

      await pressButton(t('lineup.draft.clear'));
      await pressButton(/\d-\d-\d/);
      await page.getByLabel('5-4-1', { exact: true }).click();
      await capture('empty');
      await pressButton(t('lineup.fill.action'));
      await waitForText(t('lineup.fill.done'));
      await capture('completed');

      await pressButton(`, ${forwardName}, C$`);
      await capture('player-actions');
      await pressButton(t('lineup.slot.makeCaptain'));
      const body = JSON.stringify({ mensagem: 'Seu time não foi escalado. Tente novamente!' });
      stack.simulator.injectFault('/auth/time/salvar', { status: 409, body });
      await pressButton(t('lineup.save.action'));
      await capture('refused');

      await pressButton(`, ${forwardName}, C$`);
      await pressButton(t('lineup.slot.replace'));
      await capture('picker');
      await page.getByLabel(t('lineup.picker.search')).fill('Pelé');
      await capture('picker-empty');
      await pressButton(t('common.actions.close'));
      await page.context().setOffline(true);
      await capture('offline');
    },
  },
  {
    name: 'over-budget',
    simulator: { startState: 'open', startRound: 3 },
    run: async ({ page, stack, t, capture, signIn, openTab, pressButton }) => {
      await signIn();
      await openTab('myTeam');
      await pressButton(t('myTeam.editor.edit'));
      await pressButton(t('lineup.draft.clear'));
      await pressButton(t('lineup.fill.action'));
      await pressButton(`, ${t('common.positions.FWD')}, C$`);
      await pressButton(t('lineup.slot.replace'));
      await pressButton(t('lineup.picker.priceFilter.starter'));
      await capture('picker-shortfall');
      await pressButton(t('lineup.picker.shortfall.starter', { amount: '' }));
      await capture('over-budget');

      await stack.advanceMarket();
      await page.reload();
      await openTab('myTeam');
      await pressButton(t('myTeam.editor.view'));
      await capture('closed');
    },
  },
];
