import type { Session, Team } from '@parciometro/domain';
import type { UnknownAction } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/app/App';
import { TabNavigator } from '@/app/navigation/TabNavigator';
import type { Services } from '@/platform/services';
import { followTeams, openStore, settingsChanged, startSession, type Settings } from '@/state';
import { createFakeServer, type FakeServer } from '../../fake-server/createFakeServer';
import { createFakeServices } from './createFakeServices';
import { advanceTime, setAppState, setOnline } from './device';

interface RenderOptions {
  server?: FakeServer;
  services?: Partial<Services>;
  followedTeams?: Team[];
  session?: Session;
  settings?: Partial<Settings>;
  /** Dispatched before the first render. */
  actions?: UnknownAction[];
  isOnline?: boolean;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Renders the whole app on fake services, and waits for its first requests. */
export async function renderApp(options: RenderOptions = {}) {
  const { server = createFakeServer(), followedTeams = [], settings = {}, actions = [] } = options;
  const services = { ...createFakeServices(server), ...options.services };
  const { store, ready } = openStore(services);
  await ready;
  store.dispatch(followTeams(followedTeams, 'search'));
  store.dispatch(settingsChanged(settings));
  if (options.session) await store.dispatch(startSession(options.session));
  actions.forEach((action) => store.dispatch(action));
  await setOnline(options.isOnline ?? true);

  render(<App services={services} />);
  await advanceTime(0);

  async function navigate(routeName: string, params?: object): Promise<void> {
    const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
    act(() => navigation.navigate(routeName, params));
    await advanceTime(0);
  }

  const user = userEvent.setup({
    advanceTimers: (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs)),
  });
  return { server, services, store, user, navigate };
}

/** Closes the app and opens it again on the same storage, keychain and server. */
export async function restartApp(
  { server, services }: RenderedApp,
  options: RenderOptions = {},
): Promise<RenderedApp> {
  await setAppState('background');
  screen.unmount();
  await setAppState('active');
  return renderApp({ server, services, ...options });
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(0);
}
