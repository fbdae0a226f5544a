import { randomUUID } from 'node:crypto';
import { buildKnockout } from '@parciometro/builders';
import { range } from 'es-toolkit';
import { listSimulatedTeams, pickBackupFile } from '../pickBackupFile';
import type { Scene } from '../scene';

const KNOCKOUT = buildKnockout({ name: 'Copa da Resenha', startRound: 30 });

export const scenes: Scene[] = [
  {
    name: 'import',
    followedTeamIds: [1, 2],
    userData: { knockouts: { knockouts: [KNOCKOUT] } },
    async run(context) {
      const { t, capture, pressButton, waitForText } = context;
      await pickBackupFile(context, {
        followedTeams: listSimulatedTeams(context, range(1, 11)),
        groups: [{ id: randomUUID(), name: 'Firma', teamIds: [1, 2, 3], leagueId: null }],
        knockouts: [
          buildKnockout({ startRound: 31 }),
          buildKnockout({ id: randomUUID(), name: 'Taça do Churrasco', startRound: 30 }),
        ],
      });
      await waitForText(t('backup.preview.title'));
      await capture('preview');
      await pressButton(new RegExp(`^${t('backup.preview.confirm')}$`));
      await capture('imported');
      await pickBackupFile(context, { knockouts: [{ ...KNOCKOUT, matches: [] }] });
      await waitForText(t('backup.import.failed'));
      await capture('error');
    },
  },
];
