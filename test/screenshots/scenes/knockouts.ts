import { randomUUID } from 'node:crypto';
import { buildKnockout } from '@parciometro/builders';
import type { KnockoutSize } from '@parciometro/domain';
import { range } from 'es-toolkit';
import { listSimulatedTeams, pickBackupFile } from '../pickBackupFile';
import type { Scene, SceneContext } from '../scene';

const KNOCKOUTS: { name: string; size: KnockoutSize; startRound: number; captureName: string }[] = [
  { name: 'Copa da Resenha', size: 8, startRound: 23, captureName: 'live-8' },
  { name: 'Copão dos 64', size: 64, startRound: 24, captureName: 'live-64' },
  { name: 'Taça do Churrasco', size: 16, startRound: 26, captureName: 'pending-16' },
  { name: 'Supercopa', size: 4, startRound: 20, captureName: 'finished-4' },
];

async function importKnockouts(context: SceneContext): Promise<void> {
  const { season } = context.stack.simulator.getMarket();
  const knockouts = KNOCKOUTS.map(({ name, size, startRound }) => {
    const teams = listSimulatedTeams(context, range(1, size + 1));
    return buildKnockout({ id: randomUUID(), name, size, season, startRound, teams });
  });
  await pickBackupFile(context, { knockouts });
  await context.pressButton(new RegExp(`^${context.t('backup.preview.confirm')}$`));
  await context.page
    .getByText(context.t('backup.import.done'))
    .first()
    .waitFor({ state: 'detached' });
}

export const scenes: Scene[] = [
  {
    name: 'brackets',
    followedTeamIds: [1],
    guestTeamId: 1,
    async run(context) {
      const { t, capture, openTab, pressButton } = context;
      await importKnockouts(context);
      await openTab('leagues');
      await capture('list');
      for (const { name, captureName } of KNOCKOUTS) {
        await pressButton(name);
        await capture(captureName);
        await pressButton(t('common.actions.share'));
        await capture(`${captureName}-share`);
        await pressButton(t('common.actions.close'));
        await pressButton(t('common.actions.back'));
      }
    },
  },
  {
    name: 'creator',
    followedTeamIds: range(1, 13),
    userData: {
      groups: {
        groups: [{ id: randomUUID(), name: 'Firma', teamIds: range(5, 13), leagueId: null }],
      },
    },
    async run({ page, t, capture, openTab, pressButton }) {
      await openTab('leagues');
      await capture('no-knockouts');
      await pressButton(t('knockouts.create'));
      await pressButton(t('knockouts.creator.generate'));
      await capture('creator-errors');
      await page.getByRole('textbox').fill('Copa da Firma');
      await pressButton(t('knockouts.creator.pickTeams'));
      await pressButton('Firma · 8');
      await capture('team-picker');
      await pressButton(t('knockouts.picker.done'));
      await pressButton(t('knockouts.seeding.byPoints'));
      await capture('creator');
      await pressButton(t('knockouts.seeding.rowLabel', { seed: 2, name: '' }));
      await pressButton(t('knockouts.creator.startRound'));
      await capture('start-round');
    },
  },
];
