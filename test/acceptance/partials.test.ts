import { buildScore, buildTeam, buildTeamRound } from '@parciometro/builders';
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../fake-server/createFakeServer';
import { advanceTime, renderApp, restartApp } from '../support/phone';
import { listRowLabels } from '../support/phone/listRowLabels';

const tigre = buildTeam({ teamId: 1, name: 'Tigre FC', ownerNickname: 'Rafa' });

test('acceptance check 1: Add a team', async () => {
  const server = createFakeServer({
    teamRounds: [buildTeamRound({ teamId: 1, team: tigre })],
    scores: [buildScore({ playerId: 1, points: 54.3 })],
  });
  const { user } = await renderApp({ server });
  expect(screen.getByText('Add a team or sign in')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Add a team' }));
  await user.type(screen.getByLabelText('Team name'), 'Tigre');
  await user.press(await screen.findByLabelText('Tigre FC, Rafa'));

  expect(await screen.findByLabelText('Tigre FC, 54.3 points, 1 of 12 played')).toBeOnTheScreen();
  expect(screen.queryByText('Add a team or sign in')).not.toBeOnTheScreen();
});

test('acceptance check 2: Live refresh', async () => {
  const server = createFakeServer({
    teamRounds: [
      buildTeamRound({ teamId: 1 }),
      buildTeamRound({ teamId: 2, lineup: [13, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] }),
    ],
    scores: [buildScore({ playerId: 1, points: 10 }), buildScore({ playerId: 13, points: 4 })],
  });
  await renderApp({ server, followedTeams: [buildTeam({ teamId: 1 }), buildTeam({ teamId: 2 })] });
  server.update({
    scores: [buildScore({ playerId: 1, points: 10 }), buildScore({ playerId: 13, points: 12 })],
  });

  await advanceTime(59_000);
  expect(listRowLabels(/^Team \d/)).toEqual([
    'Team 1, 10.0 points, 1 of 12 played',
    'Team 2, 4.0 points, 1 of 12 played',
  ]);

  await advanceTime(1_000);
  expect(listRowLabels(/^Team \d/)).toEqual([
    'Team 2, 12.0 points, 1 of 12 played',
    'Team 1, 10.0 points, 1 of 12 played',
  ]);
});

test('acceptance check 3: Not-played highlight', async () => {
  const server = createFakeServer({
    teamRounds: [buildTeamRound({ teamId: 1, team: tigre, reserves: [13, 14] })],
    scores: [
      ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map((playerId) => buildScore({ playerId })),
      buildScore({ playerId: 12, hasPlayed: false }),
    ],
  });
  const { user } = await renderApp({ server, followedTeams: [tigre] });

  await user.press(await screen.findByLabelText('Tigre FC, 0.0 points, 9 of 12 played'));

  expect(screen.getAllByText('Not played yet')).toHaveLength(3);
  expect(
    screen.getAllByLabelText(/not played yet/).map((row) => row.props.accessibilityLabel),
  ).toEqual([
    'Player 10, Forward, Aurora, not played yet, Match in play',
    'Player 11, Forward, Aurora, not played yet, Match in play',
    'Player 12, Coach, Aurora, not played yet, Match in play',
  ]);
});

test('acceptance check 4: Captain math', async () => {
  const server = createFakeServer({
    teamRounds: [buildTeamRound({ teamId: 1, team: tigre, captainId: 9 })],
    scores: [
      buildScore({ playerId: 9, points: 10 }),
      buildScore({ playerId: 1, points: 25 }),
      buildScore({ playerId: 12, points: 15 }),
    ],
  });

  await renderApp({ server, followedTeams: [tigre] });

  expect(await screen.findByLabelText('Tigre FC, 55.0 points, 3 of 12 played')).toBeOnTheScreen();
  expect(screen.getByText('55.0')).toBeOnTheScreen();
});

test('acceptance check 10: Offline', async () => {
  const server = createFakeServer({
    teamRounds: [buildTeamRound({ teamId: 1, team: tigre })],
    scores: [buildScore({ playerId: 1, points: 54.3 })],
  });
  const app = await renderApp({ server, followedTeams: [tigre] });
  await screen.findByText('54.3');

  await restartApp(app, { isOnline: false });

  expect(screen.getByLabelText('Tigre FC, 54.3 points, 1 of 12 played')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 17:22')).toBeOnTheScreen();
});
