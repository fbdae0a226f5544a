import { buildMarketAfterRound, buildRoundResults, buildTeam } from '@parciometro/builders';
import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server/createFakeServer';
import { openTab, renderApp, setAppState } from '../support/phone';

test('acceptance check 7: Knockout tie-break', async () => {
  const server = createFakeServer({ market: buildMarketAfterRound(23) });
  const followedTeams = [1, 2, 3, 4].map((teamId) => buildTeam({ teamId }));
  const { user } = await renderApp({ server, followedTeams });
  await openTab('Leagues');
  await user.press(screen.getByRole('button', { name: 'Create knockout' }));
  await user.paste(await screen.findByLabelText('Name'), 'Cup');
  for (const name of ['Choose teams', 'Select all · 4', 'Done', 'Generate bracket']) {
    await user.press(screen.getByRole('button', { name }));
  }
  await screen.findByLabelText('Semi-final: Team 1, versus Team 4');

  await setAppState('background');
  server.update({
    market: buildMarketAfterRound(24),
    teamRounds: [
      ...buildRoundResults(24, { 1: 50, 2: 70, 3: 60 }, { value: 100 }),
      ...buildRoundResults(24, { 4: 50 }, { value: 110 }),
    ],
  });
  await setAppState('active');

  expect(await screen.findByLabelText('Final: Team 4, versus Team 2')).toBeOnTheScreen();
  expect(
    screen.getByText('Team 4 won the tie-break on team value: C$ 110.00 against C$ 100.00.'),
  ).toBeOnTheScreen();
});
