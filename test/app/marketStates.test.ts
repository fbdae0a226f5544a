import {
  buildMarketStatus,
  buildMatch,
  buildScore,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../fake-server/createFakeServer';
import { advanceTime, renderApp, restartApp } from '../support/phone';
import { listRowLabels } from '../support/phone/listRowLabels';

const TEAM_ROW = /^Team 1/;
const followedTeams = [buildTeam()];
const openMarket = buildMarketStatus({
  status: 'open',
  round: 25,
  lastFinalRound: 24,
  closesAt: '2026-08-26T00:40:00.000Z',
});

function createServer(overrides = {}) {
  return createFakeServer({
    teamRounds: [buildTeamRound()],
    scores: [buildScore({ points: 10 })],
    ...overrides,
  });
}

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
    expect(listRowLabels(TEAM_ROW)).toEqual(['Team 1, no points yet']);
  });

  test('shows final points and value change once the market reopens', async () => {
    const { server } = await renderApp({
      server: createServer(),
      followedTeams,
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

  test('shows round 38 when the season is over', async () => {
    const server = createServer({
      market: buildMarketStatus({ status: 'seasonOver', round: 38, lastFinalRound: 38 }),
      teamRounds: [
        buildTeamRound({ teamId: 1, round: 38, isFinal: true, finalPoints: 70, valueChange: -1 }),
      ],
    });

    await renderApp({ server, followedTeams });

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
