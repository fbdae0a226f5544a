import { buildLeague, buildSession } from '@parciometro/builders';
import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server/createFakeServer';
import { serveAuth, VALID_LOGIN } from '../fake-server/routes/auth';
import { advanceTime, openTab, renderApp } from '../support/phone';

test('acceptance check 5: League import', async () => {
  const server = createFakeServer({
    leagues: [
      buildLeague({ leagueId: 'firma', name: 'Liga da Firma' }),
      buildLeague({ leagueId: 'resenha', name: 'Resenha de Domingo' }),
    ],
  });
  serveAuth(server, buildSession());
  const { user } = await renderApp({ server });

  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await user.paste(screen.getByLabelText('E-mail'), VALID_LOGIN.email);
  await user.paste(screen.getByLabelText('Password'), VALID_LOGIN.password);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTime(0);
  await openTab('Leagues');

  expect(await screen.findByText('Liga da Firma')).toBeOnTheScreen();
  expect(screen.getByText('Resenha de Domingo')).toBeOnTheScreen();
});
