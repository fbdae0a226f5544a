import { randomUUID } from 'node:crypto';
import {
  buildKnockout,
  buildMarketAfterRound,
  buildRoundResults,
  buildTeam,
} from '@parciometro/builders';
import { createBackup, resolveBracket } from '@parciometro/domain';
import { screen, waitFor } from '@testing-library/react-native';
import {
  groupSaved,
  knockoutSaved,
  selectFollowedTeamIds,
  selectGroups,
  selectKnockouts,
} from '@/state';
import { createFakeServer } from '../fake-server/createFakeServer';
import { openTab, renderApp } from '../support/phone';
import { renderBracket } from '../support/phone/renderBracket';

const GROUP = {
  id: '00000000-0000-4000-8000-00000000000a',
  name: 'Family',
  teamIds: [1],
  leagueId: null,
};
const KNOCKOUT = buildKnockout({ name: 'Taça do Zé', startRound: 30 });

function buildFile(text) {
  const bytes = new TextEncoder().encode(text);
  return { size: bytes.length, arrayBuffer: async () => bytes.buffer };
}

function buildBackupFile(content, fields = {}) {
  const backup = createBackup(
    { followedTeams: [], groups: [], knockouts: [], ...content },
    '2026-08-20T12:00:00.000Z',
  );
  return buildFile(JSON.stringify({ ...backup, ...fields }));
}

async function pickFile(file, options = {}) {
  const app = await renderApp(options);
  app.services.fileTransfer.pickJsonFile.mockResolvedValue(file);
  await openTab('Settings');
  await app.user.press(screen.getByLabelText(/^Import file/));
  return app;
}

function getSharedFile({ fileTransfer }) {
  const [{ fileName, text }] = fileTransfer.shareJsonFile.mock.lastCall;
  return { fileName, ...JSON.parse(text) };
}

describe('export', () => {
  test('shares the followed teams, groups and knockouts as one file', async () => {
    const { user, services } = await renderApp({
      followedTeams: [buildTeam()],
      actions: [groupSaved(GROUP), knockoutSaved(KNOCKOUT)],
    });
    await openTab('Settings');

    await user.press(screen.getByLabelText(/^Export backup/));

    expect(getSharedFile(services)).toMatchObject({
      fileName: 'parciometro-backup-2026-08-23.json',
      version: 1,
      followedTeams: [{ teamId: 1 }],
      groups: [{ name: 'Family' }],
      knockouts: [{ name: 'Taça do Zé' }],
    });
  });

  test("shares one knockout without the user's other data", async () => {
    const { user, services } = await renderBracket({
      knockout: KNOCKOUT,
      followedTeams: [buildTeam()],
    });

    await user.press(screen.getByLabelText('More options'));
    await user.press(screen.getByLabelText('Send file to friends'));

    expect(getSharedFile(services)).toMatchObject({
      fileName: 'parciometro-taca-do-ze-2026-08-23.json',
      followedTeams: [],
      knockouts: [{ name: 'Taça do Zé' }],
    });
  });

  test('refuses to export a file that would be too large to import', async () => {
    const longFields = {
      name: 'é'.repeat(120),
      shieldUrl: `https://example.com/${'s'.repeat(380)}`,
    };
    const teams = Array.from({ length: 64 }, (_, index) =>
      buildTeam({ teamId: index + 1, ...longFields }),
    );
    const actions = Array.from({ length: 20 }, () =>
      knockoutSaved(buildKnockout({ id: randomUUID(), size: 64, startRound: 30, teams })),
    );
    const { user, services } = await renderApp({ actions });
    await openTab('Settings');

    await user.press(screen.getByLabelText(/^Export backup/));

    expect(await screen.findByText(/^The backup would exceed 1 MB/)).toBeOnTheScreen();
    expect(services.fileTransfer.shareJsonFile).not.toHaveBeenCalled();
  });

  test('reports a failure of the share sheet', async () => {
    const { user, services } = await renderApp({ followedTeams: [buildTeam()] });
    services.fileTransfer.shareJsonFile.mockRejectedValue(new Error('no space left on device'));
    await openTab('Settings');

    await user.press(screen.getByLabelText(/^Export backup/));

    expect(await screen.findByText('Could not export the file. Try again.')).toBeOnTheScreen();
  });
});

describe('import', () => {
  const content = { followedTeams: [buildTeam()], groups: [GROUP], knockouts: [KNOCKOUT] };

  test('previews the additions before it stores them', async () => {
    const { store } = await pickFile(buildBackupFile(content));

    expect(screen.getAllByLabelText(/^1 new/).map(({ props }) => props.accessibilityLabel)).toEqual(
      ['1 new team, Team 1', '1 new or extended group, Family', '1 new knockout, Taça do Zé'],
    );
    expect(selectFollowedTeamIds(store.getState())).toEqual([]);
  });

  test('merges the file with the existing data', async () => {
    const { store, user } = await pickFile(buildBackupFile(content), {
      followedTeams: [buildTeam({ teamId: 9 })],
    });

    await user.press(screen.getByLabelText('Import'));

    expect(selectFollowedTeamIds(store.getState())).toEqual([9, 1]);
    expect(selectGroups(store.getState())).toEqual([GROUP]);
    expect(selectKnockouts(store.getState())).toEqual([KNOCKOUT]);
  });

  test.each([
    ['keeps a knockout with the same id by default', [], 'Local'],
    [
      'replaces a knockout with the same id when the user agrees',
      ['Replace “Local”?'],
      'Taça do Zé',
    ],
  ])('%s', async (_, switchLabels, expectedName) => {
    const { store, user } = await pickFile(buildBackupFile(content), {
      actions: [knockoutSaved({ ...KNOCKOUT, name: 'Local' })],
    });

    for (const label of [...switchLabels, 'Import']) await user.press(screen.getByLabelText(label));

    expect(selectKnockouts(store.getState())).toMatchObject([{ name: expectedName }]);
  });

  test("replaces an imported result that differs from the game's", async () => {
    const market = buildMarketAfterRound(24);
    const knockout = resolveBracket(
      buildKnockout(),
      market,
      buildRoundResults(24, { 1: 99, 4: 50 }),
    );
    const server = createFakeServer({
      market,
      teamRounds: buildRoundResults(24, { 1: 40, 4: 50 }),
    });
    const { store, user } = await pickFile(buildBackupFile({ knockouts: [knockout] }), { server });

    await user.press(screen.getByLabelText('Import'));

    await waitFor(() => expect(selectKnockouts(store.getState())[0].matches[0].winnerId).toBe(4));
  });

  test('says when the file adds nothing', async () => {
    await pickFile(buildBackupFile({ followedTeams: [buildTeam()] }), {
      followedTeams: [buildTeam()],
    });

    expect(screen.getByText('You already have everything in this file.')).toBeOnTheScreen();
  });

  test('closes the error sheet before the picker opens again', async () => {
    const { user, services } = await pickFile(buildFile('{'));
    services.fileTransfer.pickJsonFile.mockReturnValue(new Promise(() => {}));

    await user.press(screen.getByLabelText('Choose another file'));

    expect(screen.queryByText('Could not import')).not.toBeOnTheScreen();
  });

  const manyTeams = Array.from({ length: 201 }, (_, index) => buildTeam({ teamId: index + 1 }));
  const rejectRead = () => Promise.reject(new Error('read failed'));

  test.each([
    [
      'a file over 1 MB, without reading it',
      { size: 1_000_001, arrayBuffer: rejectRead },
      /limit of 1 MB/,
    ],
    ['an unreadable file', { size: 10, arrayBuffer: rejectRead }, /could not be opened/],
    ['a truncated file', buildFile('{"format":'), /is not valid JSON/],
    [
      'a newer version',
      buildBackupFile(content, { version: 2 }),
      /newer version of the app \(format 2\)/,
    ],
    [
      'an invalid field',
      buildBackupFile(content, { groups: [{}] }),
      /“groups.0.id” is missing or invalid/,
    ],
    [
      'an inconsistent bracket',
      buildBackupFile({ knockouts: [{ ...KNOCKOUT, matches: [] }] }),
      /bracket of “Taça do Zé”/,
    ],
    [
      'more than 200 teams',
      buildBackupFile({ followedTeams: manyTeams }),
      /New in the file: 201. Room left: 200/,
    ],
  ])('refuses %s and says why', async (_, file, message) => {
    await pickFile(file);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Import')).not.toBeOnTheScreen();
  });
});
