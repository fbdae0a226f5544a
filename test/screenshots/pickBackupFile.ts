import { createBackup, type BackupContent, type Team } from '@parciometro/domain';
import { gameTeamSchema } from '../../apps/server/src/game/mappers/teams';
import type { SceneContext } from './scene';

export function listSimulatedTeams({ stack }: SceneContext, teamIds: number[]): Team[] {
  return teamIds.map((teamId) => gameTeamSchema.parse(stack.simulator.getTeamSummary(teamId)));
}

/** Picks a backup of `content` in Settings, which opens its preview or its error. */
export async function pickBackupFile(
  { page, t, openTab, pressButton }: SceneContext,
  content: Partial<BackupContent>,
): Promise<void> {
  const backup = createBackup(
    { followedTeams: [], groups: [], knockouts: [], ...content },
    new Date().toISOString(),
  );
  await openTab('settings');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(t('backup.import.title')),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(backup)),
  });
}
