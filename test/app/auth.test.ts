import { buildLeague, buildSession, buildTeam } from '@parciometro/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectFollowedTeamIds, selectIsSignedIn, selectLeagues } from '@/state';
import { createFakeServer } from '../fake-server/createFakeServer';
import {
  serveAuth,
  VALID_GAME_TOKENS,
  VALID_LOGIN,
  WEB_LOGIN_PAGE,
} from '../fake-server/routes/auth';
import {
  advanceTime,
  openTab,
  renderApp,
  restartApp,
  setOnline,
  type RenderedApp,
} from '../support/phone';

const SESSION = buildSession({
  token: 'session-token',
  team: buildTeam({ teamId: 1, name: 'Tigres da Vila', ownerNickname: 'Rafa' }),
});
const SEARCHED_TEAM = buildTeam({ teamId: 9 });

const SIGNED_IN_DATA = { token: 'session-token', teamIds: [9, 1], leagueIds: ['firma'] };
const GUEST_DATA = { token: null, teamIds: [9], leagueIds: [] };

function createServer() {
  const server = createFakeServer({ leagues: [buildLeague({ leagueId: 'firma' })] });
  serveAuth(server, SESSION);
  return server;
}

async function renderSignIn() {
  const app = await renderApp({ server: createServer(), followedTeams: [SEARCHED_TEAM] });
  await openTab('Settings');
  await pressButton('Sign in');
  return app;
}

async function renderSignedInSettings() {
  const app = await renderApp({
    server: createServer(),
    followedTeams: [SEARCHED_TEAM],
    session: SESSION,
  });
  await openTab('Settings');
  return app;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

async function submitLogin({ email, password } = VALID_LOGIN) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

async function confirmDeletion() {
  await pressButton(/^Delete my data/);
  await pressButton('Yes, delete');
}

async function expireSession({ server }: RenderedApp) {
  server.setFault('/lineup', { code: 'unauthorized' });
  await openTab('My team');
  server.setFault('/lineup', null);
}

async function readLocalData({ store, services }: RenderedApp) {
  return {
    token: await services.tokenStore.readToken(),
    teamIds: selectFollowedTeamIds(store.getState()),
    leagueIds: selectLeagues(store.getState()).map(({ leagueId }) => leagueId),
  };
}

async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('password sign-in', () => {
  test('follows the own team, imports leagues and returns to Partials', async () => {
    const app = await renderSignIn();

    await submitLogin();

    expect(screen.getByRole('tab', { name: 'Partials' })).toBeSelected();
    expect(await readLocalData(app)).toEqual(SIGNED_IN_DATA);
  });

  test('cleans an e-mail typed with spaces and capitals, but not the password', async () => {
    const { server } = await renderSignIn();

    await submitLogin({ email: ' Rafa@Example.com ', password: ' Pass word ' });

    expect(server.getRequests('/auth/login')).toMatchObject([
      { body: { email: 'rafa@example.com', password: ' Pass word ' } },
    ]);
  });

  test('shows the error of each invalid field and sends nothing', async () => {
    const { server } = await renderSignIn();

    await submitLogin({ email: 'rafa@', password: '' });

    expect(screen.getByText(/^Enter a complete e-mail/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(server.getRequests('/auth/login')).toEqual([]);
  });

  test('shows a wrong password inline and keeps the e-mail', async () => {
    await renderSignIn();

    await submitLogin({ ...VALID_LOGIN, password: 'wrong' });

    expect(screen.getByText('Wrong e-mail or password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('rafa@example.com');
  });

  test('reveals the password on request', async () => {
    await renderSignIn();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('ignores the return key while a request is pending', async () => {
    const { server } = await renderSignIn();
    server.setFault('/auth/login', { delayMs: 2_000 });
    await submitLogin();

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime(2_000);

    expect(server.getRequests('/auth/login')).toHaveLength(1);
  });

  test('is disabled offline, with the reason', async () => {
    await renderSignIn();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
    expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  });

  test('survives a restart with no token or password in AsyncStorage', async () => {
    const app = await renderSignIn();
    await submitLogin();

    const { store } = await restartApp(app);

    expect(selectIsSignedIn(store.getState())).toBe(true);
    expect(await readStorageText()).toContain('Tigres da Vila');
    expect(await readStorageText()).not.toMatch(/session-token|valid-password/);
  });
});

describe("sign-in on the game's page", () => {
  async function renderGamePage() {
    const app = await renderSignIn();
    await pressButton('Sign in on the Cartola site');
    await pressButton('Agree and continue');
    return app;
  }

  async function postTokens(
    { services }: RenderedApp,
    senderUrl: string,
    tokens = VALID_GAME_TOKENS,
  ) {
    const { onMessage } = screen.UNSAFE_getByType(services.WebSignInView).props;
    act(() => onMessage({ senderUrl, data: JSON.stringify(tokens) }));
    await advanceTime(0);
  }

  test('follows a captcha response, and opens the page only after consent', async () => {
    const { server, services } = await renderSignIn();
    server.setFault('/auth/login', { code: 'captcha_required' });

    await submitLogin();

    expect(screen.getByText(/to read your leagues and save your lineup/)).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(services.WebSignInView)).toBeNull();

    await pressButton('Agree and continue');

    expect(screen.UNSAFE_getByType(services.WebSignInView).props.page).toEqual(WEB_LOGIN_PAGE);
  });

  test("signs in with the page's tokens and stores none of them", async () => {
    const app = await renderGamePage();

    await postTokens(app, 'https://game.test');

    expect(screen.getByRole('tab', { name: 'Partials' })).toBeSelected();
    expect(await readLocalData(app)).toEqual(SIGNED_IN_DATA);
    expect(JSON.stringify(app.store.getState())).not.toMatch(/game-access|game-refresh/);
  });

  test('ignores tokens from another origin', async () => {
    const app = await renderGamePage();

    await postTokens(app, 'https://ads.test');

    expect(app.server.getRequests('/auth/web-login')).toMatchObject([{ method: 'GET' }]);
  });

  test('offers another attempt after the server refuses the tokens', async () => {
    const app = await renderGamePage();

    await postTokens(app, 'https://game.test', { ...VALID_GAME_TOKENS, access_token: 'expired' });

    expect(screen.getByText('Cartola did not accept this sign-in. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Agree and continue' })).toBeEnabled();
  });

  test('reports a page that fails to load', async () => {
    const { services } = await renderGamePage();

    act(() => screen.UNSAFE_getByType(services.WebSignInView).props.onLoadError());

    expect(screen.getByText(/^Cartola is not responding/)).toBeOnTheScreen();
  });
});

describe('expired session', () => {
  test('returns to sign-in with the e-mail, and removes only the token', async () => {
    const app = await renderSignIn();
    await submitLogin();

    await expireSession(app);

    expect(screen.getByText(/^Your session has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('rafa@example.com');
    expect(await readLocalData(app)).toEqual({ ...SIGNED_IN_DATA, token: null });
  });

  test('replaces the imported data when another account signs in', async () => {
    const app = await renderSignedInSettings();
    await expireSession(app);
    serveAuth(app.server, buildSession({ token: 'other-token', team: buildTeam({ teamId: 2 }) }));
    app.server.update({ leagues: [buildLeague({ leagueId: 'familia' })] });

    await submitLogin();

    expect(await readLocalData(app)).toEqual({
      token: 'other-token',
      teamIds: [9, 2],
      leagueIds: ['familia'],
    });
  });
});

describe('Settings', () => {
  test('shows the account', async () => {
    await renderSignedInSettings();

    expect(screen.getByLabelText('Rafa, Tigres da Vila · 1 league')).toBeOnTheScreen();
  });

  test('sign-out ends the session on the server and keeps the searched team', async () => {
    const app = await renderSignedInSettings();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    const [request] = app.server.getRequests('/auth/logout');
    expect(request?.headers.get('Authorization')).toBe('Bearer session-token');
    expect(await readLocalData(app)).toEqual(GUEST_DATA);
  });

  test('sign-out works offline', async () => {
    const app = await renderSignedInSettings();
    await setOnline(false);

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await readLocalData(app)).toEqual(GUEST_DATA);
  });

  test('"Delete my data" deletes the account on the server and signs out', async () => {
    const app = await renderSignedInSettings();

    await confirmDeletion();

    expect(app.server.getRequests('/account')).toMatchObject([{ method: 'DELETE', status: 204 }]);
    expect(screen.getByText('Your data was deleted from our server.')).toBeOnTheScreen();
    expect(await readLocalData(app)).toEqual(GUEST_DATA);
  });

  test('a failed deletion shows the cause and keeps the session', async () => {
    const app = await renderSignedInSettings();
    app.server.setFault('/account', { isUnreachable: true });

    await confirmDeletion();

    expect(screen.getByText(/^No connection to the server/)).toBeOnTheScreen();
    expect(await readLocalData(app)).toEqual(SIGNED_IN_DATA);
  });
});
