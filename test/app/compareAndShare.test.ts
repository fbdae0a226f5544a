import {
  buildMarketAfterRound,
  buildMatch,
  buildPlayer,
  buildScore,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import { correctionsResponseSchema } from '@parciometro/contract';
import { screen } from '@testing-library/react-native';
import { guestTeamMarked } from '@/state';
import { createFakeServer } from '../fake-server/createFakeServer';
import { advanceTime, renderApp, setOnline } from '../support/phone';
import { listRowLabels } from '../support/phone/listRowLabels';

const OPEN_MARKET = buildMarketAfterRound(24);
const SCORES = [
  buildScore({ playerId: 1, points: 9 }),
  buildScore({ playerId: 2, points: 4 }),
  buildScore({ playerId: 13, points: 2 }),
];
const OWN_TEAM_ROUND = buildTeamRound({ teamId: 1 });
const OPPONENT_TEAM_ROUND = buildTeamRound({
  teamId: 2,
  lineup: [13, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
});

const buildFinalRound = (teamRound) => ({
  ...teamRound,
  isFinal: true,
  finalPoints: 13,
  scores: SCORES,
});

async function renderRoute(routeName, params, serverData = {}) {
  const server = createFakeServer({
    teamRounds: [OWN_TEAM_ROUND, OPPONENT_TEAM_ROUND],
    scores: SCORES,
    ...serverData,
  });
  const app = await renderApp({ server, followedTeams: [buildTeam({ teamId: 2 })] });
  await app.navigate(routeName, params);
  return app;
}

describe('Compare', () => {
  test('shows the gap to a followed opponent', async () => {
    const { user } = await renderRoute('Compare', { teamId: 1 });

    await user.press(screen.getByLabelText('Team 2, Owner 2'));

    expect(await screen.findByText('Gap +7.0')).toBeOnTheScreen();
  });

  test('takes an opponent from search', async () => {
    const searchedRound = buildTeamRound({
      teamId: 3,
      team: buildTeam({ teamId: 3, name: 'Tigre' }),
    });
    const { user } = await renderRoute(
      'Compare',
      { teamId: 1 },
      { teamRounds: [OWN_TEAM_ROUND, searchedRound] },
    );

    await user.paste(screen.getByLabelText('Search for any team'), 'tigre');
    await user.press(await screen.findByLabelText('Tigre, Owner 3'));

    expect(await screen.findByLabelText('Tigre, 13.0 points, 2 of 12 played')).toBeOnTheScreen();
  });

  test('searches the followed teams while offline', async () => {
    const { user } = await renderRoute('Compare', { teamId: 1 });
    await setOnline(false);

    await user.paste(screen.getByLabelText('Search for any team'), ' OWNER  2');

    expect(screen.getByLabelText('Team 2, Owner 2')).toBeOnTheScreen();
  });

  test("offers the user's team as the first opponent", async () => {
    const app = await renderApp({
      followedTeams: [1, 2, 3].map((teamId) => buildTeam({ teamId })),
      actions: [guestTeamMarked(3)],
    });

    await app.navigate('Compare', { teamId: 1 });

    expect(listRowLabels(/, Owner \d$/)).toEqual(['Team 3, Owner 3', 'Team 2, Owner 2']);
  });

  test('separates differing from common players', async () => {
    await renderRoute('Compare', { teamId: 1, opponentId: 2 });

    expect(screen.getByText('1 different')).toBeOnTheScreen();
    expect(screen.getByText('11 in common')).toBeOnTheScreen();
  });

  test('shows at most 99% after the last match', async () => {
    await renderRoute(
      'Compare',
      { teamId: 1, opponentId: 2 },
      { matches: [buildMatch({ status: 'finished' })] },
    );

    expect(screen.getByLabelText('Team 1 has a 99% chance of winning')).toBeOnTheScreen();
  });

  test('shows no win probability for a final round', async () => {
    const teamRounds = [OWN_TEAM_ROUND, OPPONENT_TEAM_ROUND].map(buildFinalRound);
    await renderRoute('Compare', { teamId: 1, opponentId: 2 }, { market: OPEN_MARKET, teamRounds });
    await screen.findByText('1 different');

    expect(screen.queryByText('Chance of winning')).toBeNull();
  });

  test('reads "did not play" for an absent starter of a final round', async () => {
    const teamRounds = [OWN_TEAM_ROUND, OPPONENT_TEAM_ROUND].map(buildFinalRound);
    await renderRoute('Compare', { teamId: 1, opponentId: 2 }, { market: OPEN_MARKET, teamRounds });

    expect(await screen.findByLabelText(/^Player 3, .*did not play/i)).toBeOnTheScreen();
  });

  test('keeps one side when the other fails to load', async () => {
    await renderRoute('Compare', { teamId: 1, opponentId: 404 });

    expect(screen.getByLabelText('Team 1, 13.0 points, 2 of 12 played')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('Share', () => {
  test('shows an error when the capture fails', async () => {
    const { user, services } = await renderRoute('TeamShare', { teamId: 1 });
    services.imageSharing.captureView.mockRejectedValueOnce(new Error('out of memory'));

    await user.press(screen.getByRole('button', { name: 'Share image' }));

    expect(await screen.findByText('The image could not be shared.')).toBeOnTheScreen();
  });

  test('stamps the card with the cached time when offline', async () => {
    await renderRoute('TeamShare', { teamId: 1 });

    await setOnline(false);
    await advanceTime(3 * 60_000);

    expect(screen.getByText('Partial score of Aug 23, 17:22')).toBeOnTheScreen();
  });

  test.each([
    [0, true],
    [4_000, false],
  ])('%d ms into loading a shield, the busy state of the button is %s', async (elapsedMs, busy) => {
    const team = buildTeam({ shieldUrl: 'https://images.test/shield.png' });
    await renderRoute('TeamShare', { teamId: 1 }, { teamRounds: [buildTeamRound({ team })] });

    await advanceTime(elapsedMs);

    expect(screen.getByRole('button', { name: 'Share image', busy })).toBeOnTheScreen();
  });
});

test('Team detail explains a score correction of a final round', async () => {
  const server = createFakeServer({
    market: OPEN_MARKET,
    teamRounds: [buildFinalRound(OWN_TEAM_ROUND)],
  });
  server.route('GET /teams/:id/corrections', correctionsResponseSchema, () => ({
    partialPoints: 14.5,
    finalPoints: 13,
    corrections: [
      { type: 'scoutRevised', playerId: 2, scout: 'DS', countChange: -1, pointsChange: -1.5 },
    ],
    players: [buildPlayer({ playerId: 2 })],
  }));
  const app = await renderApp({ server });

  await app.navigate('TeamDetail', { teamId: 1 });

  expect(await screen.findByLabelText('Player 2, Tackle: 1 fewer, −1.5 points')).toBeOnTheScreen();
});
