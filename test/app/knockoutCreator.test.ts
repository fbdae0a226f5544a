import {
  buildKnockout,
  buildMarketAfterRound,
  buildMarketStatus,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import { screen } from '@testing-library/react-native';
import { groupSaved, knockoutSaved, selectFollowedTeamIds, selectKnockouts } from '@/state';
import { createFakeServer } from '../fake-server/createFakeServer';
import { advanceTime, openTab, renderApp, setOnline } from '../support/phone';
import { pressButtons } from '../support/phone/buttons';
import { renderBracket } from '../support/phone/renderBracket';

const buildUuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const getKnockouts = ({ store }) => selectKnockouts(store.getState());

async function openCreator({ teamCount = 4, ...options } = {}) {
  const followedTeams = Array.from({ length: teamCount }, (_, index) =>
    buildTeam({ teamId: index + 1 }),
  );
  const app = await renderApp({ followedTeams, ...options });
  await app.navigate('KnockoutCreator', {});
  await app.user.paste(screen.getByLabelText('Name'), '  Office Cup ');
  return app;
}

async function openFilledCreator(options = {}) {
  const app = await openCreator(options);
  await pressButtons(app, 'Choose teams', /^Select all/, 'Done');
  return app;
}

describe('teams', () => {
  test('"Select all" fills a bracket of 64 that starts in the next round', async () => {
    const app = await openFilledCreator({ teamCount: 64 });

    await pressButtons(app, 'Generate bracket');

    expect(await screen.findByText('64 teams · Rounds 25 to 30')).toBeOnTheScreen();
    expect(getKnockouts(app)).toMatchObject([{ name: 'Office Cup', status: 'pending' }]);
  });

  test('selects the members of a group', async () => {
    const group = { id: buildUuid(1), name: 'Family', teamIds: [2, 3, 5, 6], leagueId: null };
    const app = await openCreator({ teamCount: 6, actions: [groupSaved(group)] });

    await pressButtons(app, 'Choose teams', 'Family · 4', 'Done', 'Generate bracket');

    expect(getKnockouts(app)[0].seeding).toEqual([2, 3, 5, 6]);
  });

  test('adds a search result without following it', async () => {
    const server = createFakeServer({
      teamRounds: [buildTeamRound({ teamId: 9, team: buildTeam({ teamId: 9, name: 'Tigres' }) })],
    });
    const app = await openFilledCreator({ server, teamCount: 3 });

    await pressButtons(app, 'Choose teams');
    await app.user.paste(screen.getByLabelText('Search any team'), 'tigre');
    await app.user.press(await screen.findByLabelText('Tigres, Owner 9'));
    await pressButtons(app, 'Done', 'Generate bracket');

    expect(getKnockouts(app)[0].seeding).toEqual([1, 2, 3, 9]);
    expect(selectFollowedTeamIds(app.store.getState())).toEqual([1, 2, 3]);
  });

  test('searches the followed teams while offline', async () => {
    const app = await openCreator();
    await setOnline(false);

    await pressButtons(app, 'Choose teams');
    await app.user.paste(screen.getByLabelText('Search any team'), ' TEAM  2');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Team 2, Owner 2');
  });
});

describe('seeding', () => {
  test('swaps the seeds of two pressed teams', async () => {
    const app = await openFilledCreator();

    await pressButtons(app, /^Seed 1,/, /^Seed 3,/, 'Generate bracket');

    expect(getKnockouts(app)[0].seeding).toEqual([3, 2, 1, 4]);
  });

  test('orders the seeds by championship points', async () => {
    const teamRounds = [900, 1100, 800, 1000].map((championshipPoints, index) =>
      buildTeamRound({ teamId: index + 1, championshipPoints }),
    );
    const app = await openFilledCreator({ server: createFakeServer({ teamRounds }) });

    await pressButtons(app, 'By championship points', 'Generate bracket');

    expect(getKnockouts(app)[0].seeding).toEqual([2, 4, 1, 3]);
  });

  test('keeps the order when the points of a team fail to load', async () => {
    const app = await openFilledCreator({
      server: createFakeServer({ teamRounds: [buildTeamRound({ teamId: 4 })] }),
    });

    await pressButtons(app, 'By championship points');

    expect(await screen.findByText(/The order is unchanged/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Seed 1, Team 1, Plays Team 4')).toBeOnTheScreen();
  });

  test('orders the seeds by a draw', async () => {
    const app = await openFilledCreator();
    let randomNumber = 1;
    const randomSpy = jest.spyOn(Math, 'random').mockImplementation(() => (randomNumber *= 0.99));

    await pressButtons(app, 'Draw');
    randomSpy.mockRestore();
    await pressButtons(app, 'Generate bracket');

    expect(getKnockouts(app)[0].seeding).toEqual([4, 3, 2, 1]);
  });
});

describe('validation', () => {
  test.each([
    ['only spaces', '   '],
    ['41 characters', 'x'.repeat(41)],
  ])('rejects a name of %s', async (_, name) => {
    const app = await openFilledCreator();
    await app.user.paste(screen.getByLabelText('Name'), name);

    await pressButtons(app, 'Generate bracket');

    expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
    expect(getKnockouts(app)).toEqual([]);
  });

  test.each([
    ['8 teams', 'The bracket needs 8 teams: choose 3 more.'],
    ['4 teams', 'The bracket takes 4 teams: remove 1.'],
  ])('rejects 5 teams in a bracket of %s', async (sizeLabel, message) => {
    const app = await openFilledCreator({ teamCount: 5 });

    await pressButtons(app, sizeLabel, 'Generate bracket');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getKnockouts(app)).toEqual([]);
  });

  test('rejects a start round whose market closes while the form is open', async () => {
    const app = await openFilledCreator();
    app.server.update({ market: buildMarketStatus({ round: 25, lastFinalRound: 24 }) });
    await advanceTime(60_000);

    await pressButtons(app, 'Generate bracket');

    expect(screen.getByText(/^The market of round 25 has closed/)).toBeOnTheScreen();
    expect(getKnockouts(app)).toEqual([]);
  });

  test('rejects a final after the last round of the season', async () => {
    const app = await openFilledCreator({
      teamCount: 8,
      server: createFakeServer({ market: buildMarketAfterRound(36) }),
    });

    await pressButtons(app, 'Generate bracket');

    expect(screen.getByText(/^The season ends in round 38/)).toBeOnTheScreen();
    expect(getKnockouts(app)).toEqual([]);
  });

  test('shows no form when one round is left', async () => {
    const app = await renderApp({
      server: createFakeServer({ market: buildMarketAfterRound(37) }),
    });

    await app.navigate('KnockoutCreator', {});

    expect(screen.getByText('Not enough rounds left')).toBeOnTheScreen();
  });

  test('disables "Create knockout" at 20 knockouts', async () => {
    const knockouts = Array.from({ length: 20 }, (_, index) =>
      buildKnockout({ id: buildUuid(index), startRound: 30 }),
    );
    await renderApp({ actions: knockouts.map((knockout) => knockoutSaved(knockout)) });

    await openTab('Leagues');

    expect(screen.getByLabelText('Create knockout')).toBeDisabled();
    expect(screen.getByText(/limit of 20 knockouts/)).toBeOnTheScreen();
  });
});

describe('leaving and editing', () => {
  test('keeps the input when the user declines to discard it', async () => {
    const app = await openCreator();

    await pressButtons(app, 'Back', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office Cup');
  });

  test('leaves once the user agrees to discard the input', async () => {
    const app = await openCreator();

    await pressButtons(app, 'Back', 'Discard');

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  test('edits a pending knockout in place', async () => {
    const knockout = buildKnockout({ startRound: 25 });
    const app = await renderBracket({ knockout });

    await pressButtons(app, 'More options', 'Edit', 'Start round: 25');
    await app.user.press(await screen.findByLabelText('Round 27'));
    await pressButtons(app, 'Save');

    expect(await screen.findByText('4 teams · Rounds 27 to 28')).toBeOnTheScreen();
    expect(getKnockouts(app)).toMatchObject([{ id: knockout.id }]);
  });

  test('locks the editor when the knockout starts', async () => {
    const app = await renderBracket({ knockout: buildKnockout({ startRound: 25 }) });
    await pressButtons(app, 'More options', 'Edit');

    app.server.update({ market: buildMarketStatus({ round: 25, lastFinalRound: 24 }) });
    await advanceTime(60_000);

    expect(screen.getByText('This knockout has started')).toBeOnTheScreen();
  });
});
