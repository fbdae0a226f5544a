import { screen } from '@testing-library/react-native';

import { selectSettings } from '@/state';

import { openTab, renderApp, restartApp } from '../support/phone';

async function openSettings() {
  const app = await renderApp();
  await openTab('Settings');
  return app;
}

test.each([
  ['Dark', '#FFFFFF'],
  ['Light', '#0F0F13'],
])('the %s theme draws primary text in %s', async (themeName, expectedColor) => {
  const { user } = await openSettings();

  await user.press(screen.getByRole('radio', { name: themeName }));

  expect(screen.getByRole('radio', { name: themeName })).toBeChecked();
  expect(screen.getByRole('header', { name: 'Settings' })).toHaveStyle({ color: expectedColor });
});

test('a chosen language applies at once and after a restart', async () => {
  const app = await openSettings();

  await app.user.press(screen.getByRole('button', { name: 'Language, Automatic' }));
  await app.user.press(screen.getByRole('button', { name: 'Português' }));
  expect(screen.getByRole('header', { name: 'Ajustes' })).toBeOnTheScreen();

  await restartApp(app);
  expect(screen.getByRole('header', { name: 'Parciais' })).toBeOnTheScreen();
});

test('"Rank with bench" is off until the user turns it on', async () => {
  const { store, user } = await openSettings();
  expect(screen.getByRole('switch', { name: 'Rank with bench' })).not.toBeChecked();

  await user.press(screen.getByRole('switch', { name: 'Rank with bench' }));

  expect(selectSettings(store.getState()).ranksWithBench).toBe(true);
});

test('shows the non-affiliation notice and the version', async () => {
  await openSettings();

  expect(screen.getByText(/not affiliated with Cartola or Grupo Globo/)).toBeOnTheScreen();
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('opens the privacy page', async () => {
  const { user } = await openSettings();

  await user.press(screen.getByRole('button', { name: /^Privacy/ }));

  expect(screen.getByRole('header', { name: 'On this phone' })).toBeOnTheScreen();
});
