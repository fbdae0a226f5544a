import { buildMatch, buildScore, buildTeam, buildTeamRound } from '@parciometro/builders';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { RefreshControl } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { App } from '@/app/App';
import * as effectsModule from '@/app/AppEffects';
import * as rowLabelModule from '@/features/partials/hooks/usePartialsRowLabel';
import { groupSaved, guestTeamMarked } from '@/state';

import { createFakeServer } from '../fake-server/createFakeServer';
import { advanceTime, renderApp } from '../support/phone';
import { createFakeServices } from '../support/phone/createFakeServices';
import { listRowLabels } from '../support/phone/listRowLabels';

const TEAM_ROW = /^Team \d/;
const followedTeams = [buildTeam({ teamId: 1 }), buildTeam({ teamId: 2 })];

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

test('an error in the first render hides the splash screen and offers recovery', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(effectsModule, 'AppEffects').mockImplementation(() => {
      throw new Error('render failed');
    }),
  ];
  const onReady = jest.fn();

  render(createElement(App, { services: createFakeServices(createServer()), onReady }));
  await advanceTime(0);
  spies.forEach((spy) => spy.mockRestore());

  expect(onReady).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
