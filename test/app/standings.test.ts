import {
  buildMarketAfterRound,
  buildMarketStatus,
  buildMatch,
  buildScore,
  buildStandingRow,
  buildTeamRound,
} from '@parciometro/builders';
import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import * as labelModule from '@/features/leagues/hooks/useStandingLabels';
import { advanceTime, restartApp } from '../support/phone';
import { pressButtons } from '../support/phone/buttons';
import { listRowLabels } from '../support/phone/listRowLabels';
import { buildLeagueRows, buildScores, renderLeagueDetail } from '../support/phone/renderLeague';

const TEAM_ROW = /^Team \d/;
const STANDINGS_PATH = '/leagues/league-1/standings';
const OPEN_MARKET = buildMarketAfterRound(24);

async function pickRound(app, label) {
  await pressButtons(app, 'Round', /choose another/);
  await app.user.press(await screen.findByLabelText(label));
  await advanceTime(0);
}

function getTableList() {
  return screen.UNSAFE_getAllByType(FlashList.type).at(-1);
}

async function scrollToEnd() {
  act(() => getTableList().props.onEndReached());
  await advanceTime(0);
}

describe('during a round', () => {
  const serverData = { scores: buildScores(4, 10) };

  test.each(['Championship', 'Half-season', 'Month'])(
    '%s adds the live points and sorts again',
    async (filter) => {
      const app = await renderLeagueDetail({ serverData });

      await pressButtons(app, filter);

      expect(listRowLabels(TEAM_ROW)).toEqual([
        'Team 2, position 1, up 1, 1,009.0 points, 10.0 in the round, 1 of 12 played',
        'Team 1, position 2, down 1, 1,004.0 points, 4.0 in the round, 1 of 12 played, your team',
      ]);
    },
  );

  test('Round ranks the round in progress', async () => {
    const app = await renderLeagueDetail({ serverData });

    await pressButtons(app, 'Round');

    expect(listRowLabels(TEAM_ROW)).toEqual([
      'Team 2, position 1, 10.0 points, 1 of 12 played',
      'Team 1, position 2, 4.0 points, 1 of 12 played, your team',
    ]);
  });

  test('Month starts from zero in the first round of a month', async () => {
    const app = await renderLeagueDetail({
      serverData: { ...serverData, market: buildMarketStatus({ isFirstRoundOfMonth: true }) },
    });

    await pressButtons(app, 'Month');

    expect(screen.getByLabelText(/^Team 2, position 1, 10.0 points/)).toBeOnTheScreen();
  });

  test('Patrimony takes no live points', async () => {
    const app = await renderLeagueDetail({ serverData });

    await pressButtons(app, 'Patrimony');

    expect(listRowLabels(TEAM_ROW)).toEqual([
      'Team 1, position 1, C$ 1,000.00, your team',
      'Team 2, position 2, C$ 999.00',
    ]);
  });

  test('a league without the captain bonus shows 50 where Team detail shows 55', async () => {
    const teamRounds = [buildTeamRound({ teamId: 1, captainId: 1 })];
    const app = await renderLeagueDetail({
      teamCount: 1,
      league: { hasCaptainBonus: false },
      serverData: { teamRounds, scores: buildScores(10, 40) },
    });
    expect(screen.getByText('No captain bonus')).toBeOnTheScreen();

    await pressButtons(app, /^Team 1, .* 50.0 in the round/);

    expect(screen.getByText('55.0')).toBeOnTheScreen();
  });

  const benchData = {
    teamRounds: [
      buildTeamRound({ teamId: 1, lineup: [1] }),
      buildTeamRound({ teamId: 2, lineup: [6], reserves: [16] }),
    ],
    scores: [buildScore({ playerId: 1, points: 4 }), buildScore({ playerId: 16, points: 14.1 })],
    matches: [buildMatch({ status: 'finished' })],
  };

  test('shows the points with the bench where they differ', async () => {
    await renderLeagueDetail({ serverData: benchData });

    expect(listRowLabels(/With bench/)).toEqual([
      'Team 2, position 2, 999.0 points, 0.0 in the round, 0 of 12 played, With bench 14.1',
    ]);
    expect(screen.getByText('+14.1')).toBeOnTheScreen();
  });

  test('ranks with the bench, and says so, when that setting is on', async () => {
    await renderLeagueDetail({ settings: { ranksWithBench: true }, serverData: benchData });

    expect(
      screen.getByLabelText(/^Team 2, position 1, up 1, 1,013.1 points with bench/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Ranked with bench')).toBeOnTheScreen();
  });

  test('shows neither an empty lineup nor a failed one as zero', async () => {
    const app = await renderLeagueDetail({
      serverData: { teamRounds: [buildTeamRound({ teamId: 1, lineup: [] })] },
    });

    await pressButtons(app, 'Round');

    expect(listRowLabels(TEAM_ROW)).toEqual([
      'Team 1, No lineup, your team',
      'Team 2, Could not load',
    ]);
  });

  test('loads a failed lineup on retry', async () => {
    const app = await renderLeagueDetail({ serverData: { ...serverData, teamRounds: [] } });
    app.server.update({ teamRounds: [buildTeamRound({ teamId: 2, lineup: [2] })] });

    await pressButtons(app, 'Try again');

    expect(screen.getByLabelText(/^Team 2, .* 10.0 in the round/)).toBeOnTheScreen();
    expect(screen.getByText('The points of 1 team for this round did not load.')).toBeOnTheScreen();
  });

  test('a score change renders only the row that it affects', async () => {
    const app = await renderLeagueDetail({ teamCount: 10, serverData: { scores: buildScores(4) } });
    const renderSpy = jest.spyOn(labelModule, 'useTableRowLabel');

    app.server.update({ scores: buildScores(12) });
    await advanceTime(60_000);

    expect(renderSpy.mock.calls.map(([row]) => row.teamId)).toEqual([1]);
    renderSpy.mockRestore();
  });

  test('does not say "live" between matches', async () => {
    await renderLeagueDetail({ serverData: { matches: [buildMatch({ status: 'finished' })] } });

    expect(screen.getByText('2 teams · Round 24 in progress')).toBeOnTheScreen();
  });

  test("opens the cached live table during the game's maintenance", async () => {
    const app = await renderLeagueDetail({ serverData });
    await pressButtons(app, 'Back');
    app.server.setFault(STANDINGS_PATH, { code: 'maintenance' });
    app.server.update({ market: buildMarketStatus({ status: 'maintenance' }) });
    await advanceTime(60_000);

    await app.navigate('LeagueDetail', { leagueId: 'league-1' });

    expect(screen.getByLabelText(/^Team 2, position 1, up 1, 1,009.0 points/)).toBeOnTheScreen();
  });

  test('adds no live points to a cached table of an earlier round', async () => {
    const app = await renderLeagueDetail({ serverData });
    app.server.setFault(STANDINGS_PATH, { isUnreachable: true });

    app.server.update({ market: buildMarketStatus({ round: 25, lastFinalRound: 24 }) });
    await advanceTime(60_000);

    expect(screen.getByText('2 teams · Round 23 ended')).toBeOnTheScreen();
    expect(screen.getByLabelText('Team 2, position 2, 999.0 points')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 17:22')).toBeOnTheScreen();
  });
});

describe('final rounds', () => {
  test('shows position and value changes once the market reopens', async () => {
    let rows = buildLeagueRows(2);
    const app = await renderLeagueDetail({ listRows: () => rows });

    rows = [
      buildStandingRow({
        points: 1093.7,
        position: 2,
        previousPosition: 5,
        roundPoints: 93.7,
        valueChange: 5.38,
      }),
    ];
    app.server.update({ market: OPEN_MARKET });
    await advanceTime(60_000);

    expect(listRowLabels(TEAM_ROW)).toEqual([
      'Team 1, position 2, up 3, 1,093.7 points, 93.7 in the round, value change +C$ 5.38, your team',
    ]);
  });

  test('keeps the picked round and its list when a refresh arrives', async () => {
    const app = await renderLeagueDetail({
      listRows: ({ period }) => [buildStandingRow({ points: period === 22 ? 61.5 : 1000 })],
    });
    await pickRound(app, 'Round 22');
    const listBeforeRefresh = getTableList();

    app.server.update({ market: OPEN_MARKET });
    await advanceTime(60_000);

    expect(screen.getByText('1 team · Round 22 ended')).toBeOnTheScreen();
    expect(listRowLabels(TEAM_ROW)).toEqual(['Team 1, position 1, 61.5 points, your team']);
    expect(getTableList() === listBeforeRefresh).toBe(true);
  });

  test('requests a table again until the server has loaded every team', async () => {
    let rows = [buildStandingRow({ points: null, position: null })];
    await renderLeagueDetail({ serverData: { market: OPEN_MARKET }, listRows: () => rows });
    await advanceTime(3_000);
    expect(screen.getByText('Still loading the round of 1 team…')).toBeOnTheScreen();

    rows = [buildStandingRow({ points: 61.5 })];

    expect(await screen.findByLabelText(/^Team 1, position 1, 61.5 points/)).toBeOnTheScreen();
  });

  test('shows a sentence, not zeros, before the first round', async () => {
    await renderLeagueDetail({
      serverData: { market: { ...OPEN_MARKET, round: 1, lastFinalRound: null } },
    });

    expect(screen.getByText('No standings yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});

describe('pages', () => {
  test('ranks a league of 24 teams as a whole', async () => {
    await renderLeagueDetail({
      teamCount: 24,
      serverData: { scores: [buildScore({ playerId: 24, points: 30 })] },
    });

    expect(await screen.findByLabelText(/^Team 24, position 1, up 23/)).toBeOnTheScreen();
    expect(screen.queryByText(/teams loaded/)).not.toBeOnTheScreen();
  });

  test('loads a large league as the list is scrolled, and says what the ranking covers', async () => {
    await renderLeagueDetail({ teamCount: 2000 });
    expect(
      await screen.findByText('Ranking of the 40 teams loaded, out of 2,000.'),
    ).toBeOnTheScreen();

    await scrollToEnd();

    expect(
      await screen.findByText('Ranking of the 60 teams loaded, out of 2,000.'),
    ).toBeOnTheScreen();
  });

  test('pins a user beyond the loaded pages, with live points and the official position', async () => {
    await renderLeagueDetail({
      teamCount: 300,
      userTeamId: 250,
      serverData: { scores: [buildScore({ playerId: 250, points: 9 })] },
    });

    expect(
      screen.getByLabelText(
        'Team 250, position 250, 760.0 points, 9.0 in the round, 1 of 12 played, your team',
      ),
    ).toBeOnTheScreen();
  });

  test('keeps the loaded rows when a page fails, and loads that page on retry', async () => {
    const app = await renderLeagueDetail({ teamCount: 300 });
    await screen.findByText(/the 40 teams loaded/);
    app.server.setFault(STANDINGS_PATH, { code: 'game_unavailable' });
    await scrollToEnd();
    await screen.findByText('Could not load the other teams');
    expect(screen.getByText(/the 40 teams loaded/)).toBeOnTheScreen();

    app.server.setFault(STANDINGS_PATH, null);
    await pressButtons(app, 'Try again');

    expect(await screen.findByText(/the 60 teams loaded/)).toBeOnTheScreen();
  });

  test('ranks a past round of a large league across its loaded pages', async () => {
    const rows = buildLeagueRows(300).with(
      20,
      buildStandingRow({ teamId: 21, position: 1, previousPosition: 7, points: 999.5 }),
    );
    const app = await renderLeagueDetail({ teamCount: 300, listRows: () => rows });
    await pickRound(app, 'Round 22');

    await scrollToEnd();

    expect(await screen.findByLabelText('Team 21, position 2, 999.5 points')).toBeOnTheScreen();
  });

  test("keeps the game's positions for the last final round of a large league", async () => {
    const app = await renderLeagueDetail({ teamCount: 300, userTeamId: 250 });

    await pickRound(app, 'Round 23');

    expect(
      await screen.findByLabelText('Team 250, position 250, 751.0 points, your team'),
    ).toBeOnTheScreen();
  });
});

test('opens the sign-in on a retry with an expired session', async () => {
  const app = await renderLeagueDetail();
  app.server.setFault(STANDINGS_PATH, { code: 'unauthorized' });
  await pressButtons(app, 'Month', 'Close');

  await pressButtons(app, 'Try again');

  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});

describe('offline', () => {
  async function restartOffline() {
    const app = await restartApp(
      await renderLeagueDetail({ serverData: { scores: buildScores(4, 10) } }),
      { isOnline: false },
    );
    await app.navigate('LeagueDetail', { leagueId: 'league-1' });
    return app;
  }

  test('shows the cached live table under the banner', async () => {
    await restartOffline();

    expect(screen.getByLabelText(/^Team 2, position 1, up 1, 1,009.0 points/)).toBeOnTheScreen();
    expect(screen.getByText('Last updated 17:22')).toBeOnTheScreen();
  });

  test('shows the error layout for a filter that is not cached', async () => {
    await pressButtons(await restartOffline(), 'Month');

    expect(screen.getByText('Could not load')).toBeOnTheScreen();
    expect(screen.queryByLabelText(TEAM_ROW)).not.toBeOnTheScreen();
  });
});
