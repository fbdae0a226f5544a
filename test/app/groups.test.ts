import {
  buildMarketStatus,
  buildRoundResults,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import { screen } from '@testing-library/react-native';
import { groupSaved, guestTeamMarked, selectFollowedTeamIds, selectGroups } from '@/state';
import { createFakeServer } from '../fake-server/createFakeServer';
import { openTab, renderApp } from '../support/phone';
import { pressButtons } from '../support/phone/buttons';
import { listRowLabels } from '../support/phone/listRowLabels';
import { buildScores } from '../support/phone/renderLeague';

const TEAM_ROW = /^Team \d/;
const TEAM_IDS = [1, 2, 3, 4];
const FAMILY = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Family',
  teamIds: [1, 2],
  leagueId: null,
};

/** Follows four teams, in which the only starter of team N is player N. */
async function renderGroups({ actions = [groupSaved(FAMILY)], serverData = {} } = {}) {
  const server = createFakeServer({
    teamRounds: TEAM_IDS.map((teamId) =>
      buildTeamRound({ teamId, lineup: [teamId], championshipPoints: 1000 - teamId }),
    ),
    scores: buildScores(4, 10),
    ...serverData,
  });
  return renderApp({
    server,
    actions,
    followedTeams: TEAM_IDS.map((teamId) => buildTeam({ teamId })),
  });
}

const getGroups = ({ store }) => selectGroups(store.getState());

describe('editor', () => {
  test('creates a group with a trimmed name, and filters Partials by it', async () => {
    const app = await renderGroups({ actions: [] });

    await pressButtons(app, 'New group');
    await app.user.type(screen.getByLabelText('Group name'), ' Office ');
    await app.user.press(screen.getByRole('checkbox', { name: 'Team 3, Owner 3' }));
    await pressButtons(app, 'Save');

    expect(screen.getByRole('button', { name: 'Office, 1 team' })).toBeSelected();
    expect(listRowLabels(TEAM_ROW)).toEqual(['Team 3, 0.0 points, 0 of 12 played']);
  });

  test.each(['   ', 'a'.repeat(41)])('rejects the name "%s"', async (name) => {
    const app = await renderGroups({ actions: [] });

    await pressButtons(app, 'New group', 'Select all');
    await app.user.paste(screen.getByLabelText('Group name'), name);
    await pressButtons(app, 'Save');

    expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
    expect(getGroups(app)).toEqual([]);
  });

  test('rejects a group without teams', async () => {
    const app = await renderGroups();

    await pressButtons(app, 'Family, 2 teams', 'Edit group', 'Select all', 'Clear', 'Save');

    expect(screen.getByText('Pick at least one team.')).toBeOnTheScreen();
    expect(getGroups(app)).toEqual([FAMILY]);
  });

  test('asks before it discards changes, and keeps them on "Keep editing"', async () => {
    const app = await renderGroups();

    await pressButtons(
      app,
      'Family, 2 teams',
      'Edit group',
      'Select all',
      'Close',
      'Keep editing',
      'Save',
    );

    expect(getGroups(app)).toEqual([{ ...FAMILY, teamIds: [1, 2, 3, 4] }]);
  });

  test('deletes a group and keeps its teams followed', async () => {
    const app = await renderGroups();

    await pressButtons(app, 'Family, 2 teams', 'Edit group', 'Delete', 'Delete only the group');

    expect(getGroups(app)).toEqual([]);
    expect(selectFollowedTeamIds(app.store.getState())).toEqual([1, 2, 3, 4]);
  });

  test("unfollows a deleted group's teams, except the user's and those of other groups", async () => {
    const office = {
      ...FAMILY,
      id: '00000000-0000-4000-8000-000000000002',
      name: 'Office',
      teamIds: [2, 3, 4],
    };
    const app = await renderGroups({
      actions: [groupSaved(FAMILY), groupSaved(office), guestTeamMarked(3)],
    });

    await pressButtons(
      app,
      'Office, 3 teams',
      'Edit group',
      'Delete',
      'Delete and unfollow 1 team',
    );

    expect(selectFollowedTeamIds(app.store.getState())).toEqual([1, 2, 3]);
  });

  test('returns to Partials when a group is deleted from its table', async () => {
    const app = await renderGroups();

    await pressButtons(
      app,
      'Family, 2 teams',
      'Open table',
      'More options',
      'Edit group',
      'Delete',
      'Delete only the group',
    );

    expect(screen.getByRole('button', { name: 'All, 4 teams' })).toBeSelected();
  });
});

describe('table', () => {
  const finalRound = {
    market: buildMarketStatus({ status: 'seasonOver', round: 38, lastFinalRound: 38 }),
    teamRounds: [
      { teamId: 1, round: 37, finalPoints: 70 },
      { teamId: 2, round: 37, finalPoints: 60 },
      { teamId: 1, round: 38, finalPoints: 40, value: 112, valueChange: 5 },
      { teamId: 2, round: 38, finalPoints: 80, value: 110, valueChange: -1 },
    ].map((fields) => buildTeamRound({ ...fields, isFinal: true, scores: [] })),
  };

  test('opens on the round in progress, without a sign-in', async () => {
    const app = await renderGroups();

    await pressButtons(app, 'Family, 2 teams', 'Open table');

    expect(listRowLabels(TEAM_ROW)).toEqual([
      'Team 2, position 1, 10.0 points, 1 of 12 played',
      'Team 1, position 2, 4.0 points, 1 of 12 played',
    ]);
  });

  test('adds the live points to the championship totals', async () => {
    const app = await renderGroups();

    await pressButtons(app, 'Family, 2 teams', 'Open table', 'Championship');

    expect(screen.getByLabelText(/^Team 2, position 1, up 1, 1,008.0 points/)).toBeOnTheScreen();
  });

  test('compares a final round with the one before it', async () => {
    const app = await renderGroups({ serverData: finalRound });

    await pressButtons(app, 'Family, 2 teams', 'Open table');

    expect(
      await screen.findByLabelText('Team 2, position 1, up 1, 80.0 points, value change −C$ 1.00'),
    ).toBeOnTheScreen();
    expect(screen.getByText('2 teams · Round 38 ended')).toBeOnTheScreen();
  });

  test('ranks by patrimony', async () => {
    const app = await renderGroups({ serverData: finalRound });

    await pressButtons(app, 'Family, 2 teams', 'Open table', 'Patrimony');

    expect(
      screen.getByLabelText('Team 1, position 1, up 1, C$ 112.00, value change +C$ 5.00'),
    ).toBeOnTheScreen();
  });

  test('shows the patrimony of the last final round during a round', async () => {
    const teamRounds = [
      ...buildRoundResults(23, { 1: 40 }, { value: 112, valueChange: 5 }),
      buildTeamRound({ lineup: [], value: 112 }),
    ];
    const app = await renderGroups({ serverData: { teamRounds } });

    await pressButtons(app, 'Family, 2 teams', 'Open table', 'Patrimony');

    expect(
      screen.getByLabelText('Team 1, position 1, C$ 112.00, value change +C$ 5.00'),
    ).toBeOnTheScreen();
  });

  test('enables "Cheer or jinx" once a guest marks their team', async () => {
    const app = await renderGroups();
    await pressButtons(app, 'Family, 2 teams', 'Open table');
    await openTab('Cheer or jinx');

    await pressButtons(app, 'Mark my team');
    await app.user.press(screen.getByRole('checkbox', { name: 'Team 1, Owner 1' }));

    expect(screen.getByLabelText(/^6.0 points to catch #1, Team 2/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Difference, −6.0')).toBeOnTheScreen();
  });

  test('offers the editor for a group whose teams were all unfollowed', async () => {
    const app = await renderGroups({
      actions: [groupSaved({ ...FAMILY, teamIds: [99] })],
    });

    await pressButtons(app, 'Family, No teams', 'Open table');

    expect(screen.getByText('This group has no teams')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit group' })).toBeOnTheScreen();
  });
});
