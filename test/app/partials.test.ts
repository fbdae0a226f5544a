import {
  buildMarketStatus,
  buildMatch,
  buildScore,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import * as rowLabelModule from '@/features/partials/hooks/usePartialsRowLabel';
import { groupSaved, guestTeamMarked } from '@/state';

import { createFakeServer } from '../fake-server/createFakeServer';
import { advanceTime, renderApp, restartApp } from '../support/phone';
import { listRowLabels } from '../support/phone/listRowLabels';

const TEAM_ROW = /^Team \d/;
const followedTeams = [buildTeam({ teamId: 1 }), buildTeam({ teamId: 2 })];
const openMarket = buildMarketStatus({
  status: 'open',
  round: 25,
  lastFinalRound: 24,
  closesAt: '2026-08-26T00:40:00.000Z',
});

/** Team 1 has 10 points from player 1, and team 2 has 4 points from player 2. */
function createServer(overrides = {}) {
  return createFakeServer({
    teamRounds: [
      buildTeamRound({ teamId: 1, lineup: [1] }),
      buildTeamRound({ teamId: 2, lineup: [2] }),
    ],
    scores: [buildScore({ playerId: 1, points: 10 }), buildScore({ playerId: 2, points: 4 })],
    ...overrides,
  });
}

describe('rows', () => {
  const benchRound = {
    teamRounds: [
      buildTeamRound({ teamId: 1, lineup: [1] }),
      buildTeamRound({ teamId: 2, lineup: [2, 6], reserves: [16] }),
    ],
    scores: [
      buildScore({ playerId: 1, points: 60 }),
      buildScore({ playerId: 2, points: 50 }),
      buildScore({ playerId: 16, points: 14.1 }),
    ],
    matches: [buildMatch({ status: 'finished' })],
  };

  test('ranks by live points, and adds the total with bench where it differs', async () => {
    await renderApp({ server: createServer(benchRound), followedTeams });

    expect(listRowLabels(TEAM_ROW)).toEqual([
      'Team 1, 60.0 points, 1 of 12 played',
      'Team 2, 50.0 points, 1 of 12 played, With bench 64.1',
    ]);
    expect(screen.getByText('64.1')).toBeOnTheScreen();
  });

  test('ranks by the total with bench, and says so, when that setting is on', async () => {
    await renderApp({
      server: createServer(benchRound),
      followedTeams,
      settings: { ranksWithBench: true },
    });

    expect(listRowLabels(TEAM_ROW)).toEqual([
      'Team 2, 64.1 points with bench, 1 of 12 played',
      'Team 1, 60.0 points with bench, 1 of 12 played',
    ]);
    expect(screen.getByText('Ranked with bench')).toBeOnTheScreen();
  });

  test('shows neither a team without a lineup nor a failed team as zero', async () => {
    await renderApp({
      server: createServer({ teamRounds: [buildTeamRound({ teamId: 1, lineup: [] })] }),
      followedTeams,
    });

    expect(listRowLabels(TEAM_ROW)).toEqual([
      'Team 1, No lineup',
      'Team 2, could not load, try again',
    ]);
    expect(screen.queryByText('0.0')).not.toBeOnTheScreen();
  });

  test('loads a failed team again when its row is pressed', async () => {
    const server = createServer({ teamRounds: [] });
    const { user } = await renderApp({ server, followedTeams });
    server.data.teamRounds = [buildTeamRound({ teamId: 2, lineup: [2] })];

    await user.press(screen.getByLabelText('Team 2, could not load, try again'));

    expect(await screen.findByLabelText('Team 2, 4.0 points, 1 of 12 played')).toBeOnTheScreen();
  });

  test("marks the user's own team", async () => {
    await renderApp({ server: createServer(), followedTeams, actions: [guestTeamMarked(2)] });

    expect(
      screen.getByLabelText('Team 2, 4.0 points, 1 of 12 played, your team'),
    ).toHaveTextContent(/You/);
  });

  test('ranks only the teams of the selected group', async () => {
    const group = {
      id: '00000000-0000-4000-8000-000000000001',
      name: 'Office',
      teamIds: [2],
      leagueId: null,
    };
    const { user } = await renderApp({
      server: createServer(),
      followedTeams,
      actions: [groupSaved(group)],
    });

    await user.press(screen.getByText('Office · 1'));

    expect(listRowLabels(TEAM_ROW)).toEqual(['Team 2, 4.0 points, 1 of 12 played']);
  });

  test('removes a team once its row is swiped open', async () => {
    await renderApp({ server: createServer(), followedTeams: [buildTeam({ teamId: 1 })] });

    fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpenStartDrag');
    fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpen');

    expect(listRowLabels(TEAM_ROW)).toEqual([]);
    expect(screen.getByText('Team 1 removed from Partials')).toBeOnTheScreen();
  });

  test('removes a team through the screen-reader action, and restores it on undo', async () => {
    const { user } = await renderApp({ server: createServer(), followedTeams });

    fireEvent(screen.getByLabelText(/^Team 1/), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
    expect(listRowLabels(TEAM_ROW)).toEqual(['Team 2, 4.0 points, 1 of 12 played']);

    await user.press(screen.getByRole('button', { name: 'Undo' }));
    expect(listRowLabels(TEAM_ROW)).toHaveLength(2);
  });
});

describe('updates', () => {
  test('shows a change of points for 4 seconds', async () => {
    const { server } = await renderApp({
      server: createServer({ isStreamEnabled: true }),
      followedTeams,
    });

    server.update({
      scores: [buildScore({ playerId: 1, points: 9 }), buildScore({ playerId: 2, points: 12 })],
    });
    await advanceTime(0);
    await advanceTime(3_000);
    expect(screen.getByText('−1.0')).toBeOnTheScreen();
    expect(screen.getByText('+8.0')).toBeOnTheScreen();

    await advanceTime(1_000);
    expect(screen.queryByText('+8.0')).not.toBeOnTheScreen();
  });

  test('pull to refresh fetches the scores at once', async () => {
    const { server } = await renderApp({ server: createServer(), followedTeams });
    server.update({ scores: [buildScore({ playerId: 1, points: 18 })] });

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTime(0);

    expect(screen.getByText('18.0')).toBeOnTheScreen();
  });

  test('shows final points and value change once the market reopens', async () => {
    const { server } = await renderApp({
      server: createServer(),
      followedTeams: [buildTeam({ teamId: 1 })],
    });

    server.update({
      market: openMarket,
      scores: [],
      teamRounds: [
        buildTeamRound({
          teamId: 1,
          isFinal: true,
          finalPoints: 96.86,
          valueChange: 5.38,
          scores: [],
        }),
      ],
    });
    await advanceTime(60_000);

    expect(listRowLabels(TEAM_ROW)).toEqual(['Team 1, 96.86 points, value change +C$ 5.38']);
    expect(screen.getByRole('header', { name: 'Final points' })).toBeOnTheScreen();
  });
});

describe('rendering 200 teams', () => {
  /** Only team 3 fields player 2. Each render of a row builds its label once. */
  async function renderManyTeams() {
    const teamRounds = Array.from({ length: 200 }, (_, index) =>
      buildTeamRound({ teamId: index + 1, lineup: index === 2 ? [1, 2] : [1] }),
    );
    const labelSpy = jest.spyOn(rowLabelModule, 'usePartialsRowLabel');
    const { server } = await renderApp({
      server: createServer({ teamRounds }),
      followedTeams: teamRounds.map(({ team }) => team),
    });
    await advanceTime(1_000);
    labelSpy.mockClear();
    return { server, listRenderedTeamIds: () => labelSpy.mock.calls.map(([row]) => row.teamId) };
  }

  test('mounts only the rows near the viewport', async () => {
    await renderManyTeams();

    expect(screen.getByLabelText(/^Team 10,/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Team 50,/)).not.toBeOnTheScreen();
  });

  test('renders no row on countdown ticks or a 304', async () => {
    const { server, listRenderedTeamIds } = await renderManyTeams();

    await advanceTime(60_000);

    expect(server.getRequests('/scores/live').map(({ status }) => status)).toEqual([200, 304]);
    expect(listRenderedTeamIds()).toEqual([]);
  });

  test('renders only the row whose points changed', async () => {
    const { server, listRenderedTeamIds } = await renderManyTeams();

    server.update({
      scores: [buildScore({ playerId: 1, points: 10 }), buildScore({ playerId: 2, points: 12 })],
    });
    await advanceTime(60_000);

    expect(listRenderedTeamIds()).toEqual([3]);
  });
});

describe('round header', () => {
  const matches = [
    buildMatch({ matchId: 1, status: 'finished' }),
    buildMatch({ matchId: 2, status: 'inPlay' }),
    buildMatch({ matchId: 3, status: 'scheduled', kickoffAt: '2026-08-23T21:30:00.000Z' }),
    buildMatch({ matchId: 4, status: 'inPlay', isValid: false }),
  ];

  test('counts only the matches that are valid for the round', async () => {
    await renderApp({ server: createServer({ matches }) });

    expect(
      screen.getByLabelText('Round 24, Market closed, 1 match now, 1 of 3 finished'),
    ).toBeOnTheScreen();
  });

  test('counts down to the next kick-off while the stream is connected', async () => {
    await renderApp({ server: createServer({ matches, isStreamEnabled: true }) });

    expect(screen.getByText('Next in 1h08')).toBeOnTheScreen();
  });

  test('counts down to the next poll while the stream is down', async () => {
    await renderApp({ server: createServer({ matches }) });

    await advanceTime(18_000);

    expect(screen.getByText('Updates in 42 s')).toBeOnTheScreen();
  });

  test("counts down to the deadline, shown in the phone's time zone, while the market is open", async () => {
    await renderApp({ server: createServer({ market: openMarket }) });

    expect(screen.getByText('Closes Tue, 21:40')).toBeOnTheScreen();
    expect(screen.getByText('2 d 4 h 18 min')).toBeOnTheScreen();
  });
});

describe('market and connection states', () => {
  test('explains that there are no points before the deadline of round 1', async () => {
    await renderApp({
      server: createServer({ market: { ...openMarket, round: 1, lastFinalRound: null } }),
      followedTeams,
    });

    expect(screen.getByText(/^The season has not started/)).toBeOnTheScreen();
    expect(listRowLabels(TEAM_ROW)).toEqual(['Team 1, no points yet', 'Team 2, no points yet']);
  });

  test('shows round 38 when the season is over', async () => {
    const server = createServer({
      market: buildMarketStatus({ status: 'seasonOver', round: 38, lastFinalRound: 38 }),
      teamRounds: [
        buildTeamRound({ teamId: 1, round: 38, isFinal: true, finalPoints: 70, valueChange: -1 }),
      ],
    });

    await renderApp({ server, followedTeams: [buildTeam({ teamId: 1 })] });

    expect(screen.getByLabelText('Round 38, Season over')).toBeOnTheScreen();
    expect(listRowLabels(TEAM_ROW)).toEqual(['Team 1, 70.0 points, value change −C$ 1.00']);
  });

  test.each([
    ['maintenance', { code: 'maintenance' as const }, 'Under maintenance'],
    ['a request that times out', { delayMs: 30_000 }, 'No response'],
  ])('keeps the scores under the banner after %s', async (_, fault, expectedCause) => {
    const { server } = await renderApp({ server: createServer(), followedTeams });

    server.setFault('*', fault);
    await advanceTime(70_000);

    expect(screen.getByText('Last updated 17:22')).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(screen.getByText('10.0')).toBeOnTheScreen();
    expect(screen.queryByText(/^Live/)).not.toBeOnTheScreen();
  });

  test('gives the day in the banner when the cache is from an earlier day', async () => {
    const app = await renderApp({ server: createServer(), followedTeams });

    jest.setSystemTime(new Date('2026-08-24T12:00:00.000Z'));
    await restartApp(app, { isOnline: false });

    expect(screen.getByText('Last updated yesterday, 17:22')).toBeOnTheScreen();
  });

  test('offers a retry when the first load fails', async () => {
    const server = createServer();
    server.setFault('*', { isUnreachable: true });
    const { user } = await renderApp({ server, followedTeams });
    expect(screen.getByText('Could not load')).toBeOnTheScreen();

    server.setFault('*', null);
    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('10.0')).toBeOnTheScreen();
  });
});
