import {
  buildLineupPlayers,
  buildScore,
  buildSession,
  buildTeamRound,
} from '@parciometro/builders';
import type { TeamHistoryResponse } from '@parciometro/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server/createFakeServer';
import type { FakeData } from '../fake-server/fakeData';
import { serveLineup, serveTeamHistory } from '../fake-server/routes/lineup';
import { advanceTime, openTab, renderApp, restartApp } from '../support/phone';
import { getButton, pressButtons } from '../support/phone/buttons';
import { OPEN_MARKET, renderLineupEditor } from '../support/phone/renderLineupEditor';

const HISTORY: TeamHistoryResponse = [
  { round: 22, finalPoints: 50, value: 107.07, valueChange: 1 },
  { round: 23, finalPoints: 93.7, value: 112.45, valueChange: 5.38 },
];

function createMyTeamServer(data: Partial<FakeData> = {}, history = HISTORY) {
  const server = createFakeServer({ teamRounds: [buildTeamRound({ captainId: 9 })], ...data });
  serveLineup(server, { budget: 112.45 });
  serveTeamHistory(server, history);
  return server;
}

async function renderMyTeam(server = createMyTeamServer()) {
  const app = await renderApp({ server, session: buildSession() });
  await openTab('My team');
  return app;
}

test('asks a guest to sign in, without requesting a lineup', async () => {
  const { server } = await renderApp();

  await openTab('My team');

  expect(screen.getByText('Your team, up close')).toBeOnTheScreen();
  expect(server.getRequests('/lineup')).toEqual([]);
});

test('shows live points and no value change during a round', async () => {
  await renderMyTeam(createMyTeamServer({ scores: [buildScore({ playerId: 9, points: 10 })] }));

  expect(getButton(/^Team 1, Round 24, 15.0 points, 1 of 12 played/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Value change, –')).toBeOnTheScreen();
});

test('lists the starters with the most points first', async () => {
  const scores = [buildScore({ playerId: 7, points: 3 }), buildScore({ playerId: 11, points: 8 })];

  await renderMyTeam(createMyTeamServer({ scores }));

  const nicknames = screen.getAllByText(/^Player \d+$/).map(({ props }) => props.children);
  expect(nicknames.slice(0, 2)).toEqual(['Player 11', 'Player 7']);
});

test('shows final points, team value, value change and balance after the round', async () => {
  const teamRound = buildTeamRound({ ...HISTORY[1], isFinal: true, scores: [] });

  await renderMyTeam(createMyTeamServer({ market: OPEN_MARKET, teamRounds: [teamRound] }));

  expect(getButton(/^Team 1, Round 23, 93.7 points/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Team value, C$ 112.45')).toBeOnTheScreen();
  expect(screen.getByLabelText('Value change, +C$ 5.38')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Balance, C$ 52.45')).toBeOnTheScreen();
});

test('shows the new balance after a lineup is saved', async () => {
  const app = await renderLineupEditor({
    players: buildLineupPlayers([{ playerId: 25, price: 8 }]),
  });

  await pressButtons(app, /^Player 11,/, 'Replace', /^Player 25,/, 'Save lineup', 'Back');

  expect(screen.getByLabelText('Balance, C$ 37.00')).toBeOnTheScreen();
});

test('shows sentences, not zeros, before round 1', async () => {
  const market = { ...OPEN_MARKET, round: 1, lastFinalRound: null };

  await renderMyTeam(createMyTeamServer({ market }, []));

  expect(await screen.findByText(/^The chart starts once/)).toBeOnTheScreen();
  expect(screen.getByText('Your points appear here once round 1 starts.')).toBeOnTheScreen();
  expect(screen.queryByText('0.0')).toBeNull();
});

test('shows "No lineup", not zero points, for a round without a lineup', async () => {
  await renderMyTeam(createMyTeamServer({ teamRounds: [buildTeamRound({ lineup: [] })] }));

  expect(screen.getByText('No lineup in round 24.')).toBeOnTheScreen();
  expect(screen.queryByText('0.0')).toBeNull();
});

test('shows cached values offline, with the editor disabled', async () => {
  const app = await renderMyTeam(createMyTeamServer({ market: OPEN_MARKET }));

  await restartApp(app, { isOnline: false });
  await openTab('My team');

  expect(screen.getByLabelText('Balance, C$ 52.45')).toBeOnTheScreen();
  expect(screen.getByText('Average 71.85')).toBeOnTheScreen();
  expect(getButton('Pick lineup')).toBeDisabled();
});

test('keeps its values after the session expires', async () => {
  const app = await renderMyTeam();
  app.server.setFault('/lineup', { code: 'unauthorized' });

  await pressButtons(app, 'View lineup', 'Close', 'Back');

  expect(screen.getByLabelText('Balance, C$ 52.45')).toBeOnTheScreen();
  expect(screen.getByText('Sign in again to change your lineup.')).toBeOnTheScreen();
});

describe('history chart', () => {
  test('reads the points of each round, newest first', async () => {
    await renderMyTeam();

    expect(
      await screen.findByLabelText('Points per round; Round 23: 93.7; Round 22: 50.0'),
    ).toBeOnTheScreen();
  });

  test('switches to the team value', async () => {
    const { user } = await renderMyTeam();

    await user.press(await screen.findByRole('radio', { name: 'Value' }));

    expect(
      screen.getByLabelText('Team value per round; Round 23: C$ 112.45; Round 22: C$ 107.07'),
    ).toBeOnTheScreen();
  });

  test('shows the value of the round nearest to a tap', async () => {
    await renderMyTeam();
    const chart = await screen.findByLabelText(/^Points per round;/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } });
    await advanceTime(0);

    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 100 } });

    expect(screen.getByLabelText('Round 22: 50.0')).toBeOnTheScreen();
  });

  test('loads on a retry after a failed request', async () => {
    const server = createMyTeamServer();
    server.setFault('/teams/1/history', { code: 'game_unavailable' });
    const { user } = await renderMyTeam(server);
    server.setFault('/teams/1/history', null);

    await user.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Average 71.85')).toBeOnTheScreen();
  });
});
