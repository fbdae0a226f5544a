import {
  buildLeague,
  buildMarketPlayer,
  buildMarketAfterRound,
  buildMatch,
  buildScore,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { selectFollowedTeams, selectGroups } from '@/state';
import { advanceTime, openTab, renderApp } from '../support/phone';
import { listRowLabels } from '../support/phone/listRowLabels';
import {
  buildScores,
  renderAppWithLeague,
  renderLeagueDetail,
} from '../support/phone/renderLeague';

const OPEN_MARKET = buildMarketAfterRound(24);

describe('Leagues tab', () => {
  const league = {
    userPosition: 2,
    userPreviousPosition: 5,
    userPoints: 958.7,
    topRival: { team: buildTeam({ teamId: 2 }), points: 1000 },
  };

  async function pullToRefresh() {
    await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
    await advanceTime(0);
  }

  test('offers a guest the sign-in, and requests no leagues', async () => {
    const { server } = await renderApp();

    await openTab('Leagues');

    expect(screen.getByText('Your leagues, live')).toBeOnTheScreen();
    expect(server.getRequests('/leagues')).toEqual([]);
  });

  test("shows the user's position, its change and the gap to the leader", async () => {
    await renderAppWithLeague({ league, serverData: { market: OPEN_MARKET } });

    await openTab('Leagues');

    expect(
      screen.getByLabelText('League 1, 2 teams, position 2, up 3, Leader: Team 2, behind by 41.3'),
    ).toBeOnTheScreen();
  });

  test('includes the live points during a round', async () => {
    await renderAppWithLeague({ userTeamId: 2, serverData: { scores: buildScores(4, 10) } });

    await openTab('Leagues');

    expect(
      await screen.findByLabelText('League 1, 2 teams, position 1, up 1, You lead, ahead by 5.0'),
    ).toBeOnTheScreen();
  });

  test('labels the figures of a large league as not live, and loads none of its pages', async () => {
    const { server } = await renderAppWithLeague({ league, teamCount: 300 });

    await openTab('Leagues');

    expect(
      screen.getByLabelText(/^League 1, 300 teams, before this round, position 2/),
    ).toBeOnTheScreen();
    expect(server.getRequests('/leagues/league-1/standings')).toEqual([]);
  });

  test('imports again on pull to refresh', async () => {
    const { server } = await renderAppWithLeague();
    await openTab('Leagues');
    server.update({ leagues: [buildLeague({ leagueId: 'league-2', name: 'League 2' })] });

    await pullToRefresh();

    expect(screen.getByText('League 2')).toBeOnTheScreen();
    expect(screen.queryByText('League 1')).not.toBeOnTheScreen();
  });

  test('keeps the leagues when an import fails', async () => {
    const { server } = await renderAppWithLeague();
    await openTab('Leagues');
    server.setFault('/leagues', { code: 'game_unavailable' });

    await pullToRefresh();

    expect(screen.getByText('Could not update your leagues')).toBeOnTheScreen();
    expect(screen.getByText('League 1')).toBeOnTheScreen();
  });
});

describe('Add all', () => {
  async function pressAddAll({ user }) {
    await user.press(
      await screen.findByRole('button', { name: 'Add all to Partials', disabled: false }),
    );
  }

  test("creates the league's group once, with all its teams", async () => {
    const app = await renderLeagueDetail({ teamCount: 24 });

    await pressAddAll(app);
    await pressAddAll(app);

    const groups = selectGroups(app.store.getState());
    expect(groups).toMatchObject([{ name: 'League 1', leagueId: 'league-1' }]);
    expect(groups[0].teamIds).toHaveLength(24);
  });

  test('cuts a long league name to a group name without splitting an emoji', async () => {
    const app = await renderLeagueDetail({ league: { name: `${'a'.repeat(39)}🏆🏆` } });

    await pressAddAll(app);

    expect(selectGroups(app.store.getState())[0].name).toBe(`${'a'.repeat(39)}🏆`);
  });

  test('adds no team and no group past the limit, and says how many fit', async () => {
    const followedTeams = Array.from({ length: 194 }, (_, index) =>
      buildTeam({ teamId: 1000 + index }),
    );
    const app = await renderLeagueDetail({ teamCount: 10, followedTeams });

    await pressAddAll(app);

    expect(
      screen.getByText('No team was added: Partials holds 200 teams, and only 5 more fit.'),
    ).toBeOnTheScreen();
    expect(selectFollowedTeams(app.store.getState())).toHaveLength(195);
    expect(selectGroups(app.store.getState())).toEqual([]);
  });

  test('does not add the loaded page of a large league', async () => {
    const app = await renderLeagueDetail({ teamCount: 300 });

    await pressAddAll(app);

    expect(screen.getByText(/only 199 more fit/)).toBeOnTheScreen();
    expect(selectFollowedTeams(app.store.getState())).toHaveLength(1);
  });
});

describe('Cheer or jinx', () => {
  async function openRivalsTab(options) {
    const app = await renderLeagueDetail(options);
    await openTab('Cheer or jinx');
    return app;
  }

  test("lists each player's net points against the rivals' average", async () => {
    await openRivalsTab({ teamCount: 3, serverData: { scores: buildScores(10, 5) } });

    expect(
      screen.getByLabelText(
        'Player 1, Only you have him, +10.0 points on the rivals’ average, in play',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Player 2, 1 of 2 rivals, −2.5 points on the rivals’ average, in play'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Player 3, 1 of 2 rivals, not played yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Difference, +7.5')).toBeOnTheScreen();
  });

  test('lists the players who can still score before the others', async () => {
    await openRivalsTab({
      serverData: {
        teamRounds: [
          buildTeamRound({ teamId: 1, lineup: [1, 2, 3] }),
          buildTeamRound({ teamId: 2, lineup: [4] }),
        ],
        players: [1, 2, 3, 4].map((playerId) => buildMarketPlayer({ playerId, clubId: playerId })),
        matches: [
          buildMatch({ status: 'finished' }),
          buildMatch({ matchId: 2, homeClubId: 3, awayClubId: 4, status: 'scheduled' }),
        ],
        scores: buildScores(2, 9),
      },
    });

    expect(listRowLabels(/Only you/).map((label) => label.split(',')[0])).toEqual([
      'Player 3',
      'Player 2',
      'Player 1',
    ]);
  });

  test('shows the distance to both neighbours and who is still to play', async () => {
    await openRivalsTab({
      teamCount: 3,
      userTeamId: 2,
      serverData: { scores: buildScores(10, 4) },
    });

    expect(
      screen.getByLabelText(
        '7.0 points to catch #1, Team 1, You still have Player 2, The rival still has Player 1',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^5.0 points ahead of #3, Team 3/)).toBeOnTheScreen();
  });

  test('counts a reserve in place of his starter when ranking with the bench', async () => {
    await openRivalsTab({
      settings: { ranksWithBench: true },
      serverData: {
        teamRounds: [
          buildTeamRound({ teamId: 1, lineup: [6], reserves: [16] }),
          buildTeamRound({ teamId: 2, lineup: [2] }),
        ],
        scores: [buildScore({ playerId: 16, points: 14.1 })],
        matches: [buildMatch({ status: 'finished' })],
      },
    });

    expect(screen.getByLabelText(/^Player 16, Only you have him, \+14.1/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Player 6/)).not.toBeOnTheScreen();
  });

  test('says how many rivals were counted when a lineup failed', async () => {
    await openRivalsTab({
      teamCount: 3,
      serverData: { teamRounds: [buildTeamRound({ teamId: 1 }), buildTeamRound({ teamId: 2 })] },
    });

    expect(screen.getByText(/^Counting 1 of 2 rivals/)).toBeOnTheScreen();
  });

  test.each([
    ['No round in progress', { market: OPEN_MARKET }],
    ['You have no lineup this round', { teamRounds: [buildTeamRound({ teamId: 1, lineup: [] })] }],
    [
      'No rivals this round',
      { teamRounds: [buildTeamRound({ teamId: 1 }), buildTeamRound({ teamId: 2, lineup: [] })] },
    ],
    ['Could not load', { teamRounds: [] }],
  ])('says "%s" in place of the lists', async (title, serverData) => {
    await openRivalsTab({ serverData });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});

test("shares an image of the table's top rows and the user's row", async () => {
  const { user, services } = await renderLeagueDetail({ teamCount: 40, userTeamId: 33 });
  await user.press(await screen.findByRole('button', { name: 'Share', disabled: false }));
  expect(screen.getByText('Championship · 26 of 40 teams')).toBeOnTheScreen();
  expect(screen.getByText('Team 33')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Share image' }));

  expect(services.imageSharing.shareImage).toHaveBeenCalledTimes(1);
});
