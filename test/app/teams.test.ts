import {
  buildMarketStatus,
  buildMatch,
  buildScore,
  buildSession,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { selectFollowedTeamIds, selectOwnTeamId } from '@/state';

import { createFakeServer } from '../fake-server/createFakeServer';
import { advanceTime, renderApp, setOnline } from '../support/phone';

describe('team search', () => {
  const tigre = buildTeam({ teamId: 900, name: 'Tigre & Leão FC', ownerNickname: 'Rafa' });

  async function openSearch(options = {}) {
    const server = createFakeServer({ teamRounds: [buildTeamRound({ teamId: 900, team: tigre })] });
    const app = await renderApp({ server, ...options });
    await app.navigate('TeamSearch');
    const listSearchTexts = () =>
      server.getRequests('/teams/search').map(({ url }) => url.searchParams.get('q'));
    return { ...app, listSearchTexts };
  }

  async function enterQuery(query: string) {
    fireEvent.changeText(screen.getByLabelText('Team name'), query);
    await advanceTime(1_000);
  }

  test.each([
    ['under 3 characters after trimming', ' Ti  ', /at least 3 characters/],
    ['over 60 characters', 'a'.repeat(61), /at most 60 characters/],
  ])('names the limit and sends no request for a query %s', async (_, query, expectedMessage) => {
    const { listSearchTexts } = await openSearch();

    await enterQuery(query);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listSearchTexts()).toEqual([]);
  });

  test('sends one request for a typed query, without its extra spaces', async () => {
    const { user, listSearchTexts } = await openSearch();

    await user.type(screen.getByLabelText('Team name'), ' tigre  & leão ');

    expect(await screen.findByLabelText('Tigre & Leão FC, Rafa')).toBeOnTheScreen();
    expect(listSearchTexts()).toEqual(['tigre & leão']);
  });

  test('repeats a query that has no results', async () => {
    await openSearch();

    await enterQuery('Zebra');

    expect(await screen.findByText('No teams found for “Zebra”')).toBeOnTheScreen();
  });

  test('marks a result that is already followed', async () => {
    await openSearch({ followedTeams: [tigre] });

    await enterQuery('Tigre');

    expect(
      await screen.findByLabelText('Tigre & Leão FC, Rafa, already followed'),
    ).toBeOnTheScreen();
  });

  test('shows the cause of a failed search, and retries it', async () => {
    const { server, user } = await openSearch();
    server.setFault('/teams/search', { code: 'game_unavailable' });
    await enterQuery('Tigre');
    expect(await screen.findByText(/^Cartola is not responding/)).toBeOnTheScreen();

    server.setFault('/teams/search', null);
    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByLabelText('Tigre & Leão FC, Rafa')).toBeOnTheScreen();
  });

  test('refuses a 201st team and stays on the results', async () => {
    const followedTeams = Array.from({ length: 200 }, (_, index) =>
      buildTeam({ teamId: index + 1 }),
    );
    const { store, user } = await openSearch({ followedTeams });
    await enterQuery('Tigre');

    await user.press(await screen.findByLabelText('Tigre & Leão FC, Rafa'));

    expect(screen.getByText(/^You already follow 200 teams/)).toBeOnTheScreen();
    expect(selectFollowedTeamIds(store.getState())).not.toContain(900);
  });

  test('disables the input while offline', async () => {
    await openSearch();

    await setOnline(false);

    expect(screen.getByLabelText('Team name')).toBeDisabled();
    expect(screen.getByText('Searching needs a connection.')).toBeOnTheScreen();
  });
});

describe('team detail', () => {
  async function openTeam(data = {}, options = {}) {
    const server = createFakeServer({ teamRounds: [buildTeamRound()], ...data });
    const app = await renderApp({ server, ...options });
    await app.navigate('TeamDetail', { teamId: 1 });
    return app;
  }

  test("shows the captain's multiplied points, their calculation and his scouts", async () => {
    await openTeam({
      teamRounds: [buildTeamRound({ captainId: 6 })],
      scores: [buildScore({ playerId: 6, points: 14.2, scouts: { FC: 2, G: 1 } })],
    });

    expect(
      screen.getByLabelText(
        'Player 6, Midfielder, Aurora, Captain, 21.3 points, Goal: 1, Foul committed: 2',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('14.2 × 1.5')).toBeOnTheScreen();
    expect(screen.getByText('2 FC')).toBeOnTheScreen();
  });

  test.each(
    [
      [buildMatch({ status: 'scheduled', kickoffAt: '2026-08-23T21:30:00.000Z' }), 'Today, 18:30'],
      [buildMatch({ status: 'finished' }), 'Match ended'],
      [buildMatch({ homeClubId: 3 }), 'No match that counts'],
    ].map(([match, caption]) => ({ match, caption })),
  )('keeps the not-played badge beside "$caption"', async ({ match, caption }) => {
    await openTeam({ matches: [match] });

    expect(
      screen.getByLabelText(`Player 1, Goalkeeper, Aurora, not played yet, ${caption}`),
    ).toHaveTextContent(/Not played yet/);
  });

  test('reads "Did not play" in a final round', async () => {
    await openTeam({
      market: buildMarketStatus({ status: 'open', round: 25, lastFinalRound: 24 }),
      teamRounds: [
        buildTeamRound({
          lineup: [1, 2],
          isFinal: true,
          finalPoints: 3,
          scores: [buildScore({ playerId: 2, points: 3 })],
        }),
      ],
    });

    expect(screen.getByLabelText('Player 1, Goalkeeper, Aurora, did not play')).toHaveTextContent(
      /Did not play/,
    );
  });

  test('explains a reserve who replaces an absent captain', async () => {
    await openTeam({
      teamRounds: [buildTeamRound({ lineup: [1, 6], captainId: 6, reserves: [16] })],
      scores: [buildScore({ playerId: 1, points: 40 }), buildScore({ playerId: 16, points: 6 })],
      matches: [buildMatch({ status: 'finished' })],
    });

    expect(
      screen.getByLabelText('Round 24, 40.0 points, 1 of 12 played, With bench 49.0'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        "Player 16 comes in, +9.0 points with bench. Player 6's match ended without him, and the reserve scored. He becomes the captain.",
      ),
    ).toBeOnTheScreen();
  });

  test('explains a luxury reserve who outscored a starter', async () => {
    await openTeam({
      teamRounds: [buildTeamRound({ lineup: [9], reserves: [17], luxuryReserveId: 17 })],
      scores: [buildScore({ playerId: 9, points: 2 }), buildScore({ playerId: 17, points: 7 })],
      matches: [buildMatch({ status: 'finished' })],
    });

    expect(
      screen.getByText('The luxury reserve outscored Player 9, the lowest in the position.'),
    ).toBeOnTheScreen();
  });

  test('lays the pitch out from the attack to the goal, with the full-backs at the sides', async () => {
    const { user } = await openTeam();

    await user.press(screen.getByRole('tab', { name: 'Pitch' }));

    const playerIds = screen
      .getAllByText(/^Player \d+$/)
      .map(({ props }) => Number(props.children.slice('Player '.length)));
    expect(playerIds).toEqual([9, 10, 11, 6, 7, 8, 2, 4, 5, 3, 12, 1]);
  });

  test('shows "No lineup" for a team without one', async () => {
    await openTeam({ teamRounds: [buildTeamRound({ lineup: [] })] });

    expect(screen.getByText('This team has no lineup for round 24.')).toBeOnTheScreen();
  });

  test('shows a retry, not "No lineup", when the request fails', async () => {
    const { server, user } = await openTeam({ teamRounds: [] });
    expect(screen.queryByText('No lineup')).not.toBeOnTheScreen();

    server.data.teamRounds = [buildTeamRound()];
    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Player 1')).toBeOnTheScreen();
  });

  test('follows a team that is not followed', async () => {
    const { store, user } = await openTeam();

    await user.press(screen.getByRole('button', { name: 'Add to Partials' }));

    expect(selectFollowedTeamIds(store.getState())).toEqual([1]);
  });

  test('unfollows a followed team', async () => {
    const { store, user } = await openTeam({}, { followedTeams: [buildTeam()] });

    await user.press(screen.getByRole('button', { name: 'Remove from Partials' }));

    expect(selectFollowedTeamIds(store.getState())).toEqual([]);
  });

  test('lets a guest mark a followed team as their own', async () => {
    const { store, user } = await openTeam({}, { followedTeams: [buildTeam()] });

    await user.press(screen.getByRole('switch', { name: 'This is my team' }));

    expect(selectOwnTeamId(store.getState())).toBe(1);
  });

  test('does not offer that mark to a signed-in user', async () => {
    await openTeam({}, { session: buildSession() });

    expect(screen.getByRole('button', { name: 'Remove from Partials' })).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});
