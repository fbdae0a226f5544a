import { buildScore, buildTeam, buildTeamRound } from '@parciometro/builders';
import { screen, within } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server/createFakeServer';
import { renderApp } from '../support/phone';

test('acceptance check 12: Share', async () => {
  const server = createFakeServer({
    teamRounds: [buildTeamRound()],
    scores: [buildScore({ points: 7.6 })],
  });
  const { user, services } = await renderApp({ server, followedTeams: [buildTeam()] });
  const { captureView, shareImage } = services.imageSharing;

  await user.press(await screen.findByLabelText(/Team 1, 7.6 points/));
  await user.press(await screen.findByRole('button', { name: 'Share' }));
  await user.press(await screen.findByRole('button', { name: 'Share image' }));

  const [view, size] = captureView.mock.lastCall;
  const card = screen.UNSAFE_root.find(({ instance }) => instance === view);
  expect(within(card).getByText('Team 1')).toBeOnTheScreen();
  expect(size.widthPx).toBe(1080);
  expect(shareImage).toHaveBeenCalledWith('file:///cache/card.png');
});
