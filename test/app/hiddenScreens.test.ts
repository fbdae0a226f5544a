import { buildScore, buildTeam, buildTeamRound } from '@parciometro/builders';
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../fake-server/createFakeServer';
import { advanceTime, openTab, renderApp } from '../support/phone';

/** Team 1 has 10 points, and 18 after `scoreGoal`. */
async function renderPartials() {
  const server = createFakeServer({
    teamRounds: [buildTeamRound({ teamId: 1, lineup: [1] })],
    scores: [buildScore({ playerId: 1, points: 10 })],
  });
  const app = await renderApp({ server, followedTeams: [buildTeam({ teamId: 1 })] });

  async function scoreGoal() {
    server.update({ scores: [buildScore({ playerId: 1, points: 18 })] });
    await advanceTime(60_000);
  }
  return { ...app, scoreGoal };
}

function getRowLabel() {
  return screen.getByLabelText(/^Team 1, .* played/, { includeHiddenElements: true }).props
    .accessibilityLabel;
}

test('a hidden tab ignores a score change', async () => {
  const { scoreGoal } = await renderPartials();
  await openTab('Settings');

  await scoreGoal();

  expect(getRowLabel()).toBe('Team 1, 10.0 points, 1 of 12 played');
});

test('a tab shows the current scores as soon as it is opened again', async () => {
  const { scoreGoal } = await renderPartials();
  await openTab('Settings');
  await scoreGoal();

  await openTab('Partials');

  expect(getRowLabel()).toBe('Team 1, 18.0 points, 1 of 12 played');
});

test('a screen under the player sheet stays current', async () => {
  const { navigate, scoreGoal } = await renderPartials();
  await navigate('PlayerDetail', { playerId: 1 });

  await scoreGoal();

  expect(getRowLabel()).toBe('Team 1, 18.0 points, 1 of 12 played');
});
