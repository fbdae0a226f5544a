import { buildTeam } from '@parciometro/builders';
import { screen } from '@testing-library/react-native';
import { openTab } from '../support/phone';
import { renderAppWithLeague } from '../support/phone/renderLeague';

const TEAM_ROW = /^Team \d+, .* of 12 played/;

test('acceptance check 6: Add all', async () => {
  // Signing in follows team 1.
  const { user } = await renderAppWithLeague({
    teamCount: 10,
    followedTeams: [buildTeam({ teamId: 2 })],
  });
  expect(screen.getAllByLabelText(TEAM_ROW)).toHaveLength(2);

  await openTab('Leagues');
  await user.press(screen.getByLabelText(/^League 1, 10 teams/));
  await user.press(screen.getByRole('button', { name: 'Add all to Partials' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await openTab('Partials');

  expect(screen.getAllByLabelText(TEAM_ROW)).toHaveLength(10);
});
