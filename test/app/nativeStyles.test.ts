import { execSync } from 'node:child_process';
import { buildTeam, buildTeamRound } from '@parciometro/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { createFakeServer } from '../fake-server/createFakeServer';
import { openTab, renderApp } from '../support/phone';

// The other phone tests ignore `className`. These apply it as a phone does, through NativeWind.

const css = execSync('npx tailwindcss --input global.css', {
  cwd: 'apps/mobile',
  env: { ...process.env, NATIVEWIND_OS: 'ios' },
  encoding: 'utf8',
  stdio: 'pipe',
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

test('classes give a row its size, and dim it while it is pressed', async () => {
  const server = createFakeServer({ teamRounds: [buildTeamRound()] });
  await renderApp({ server, followedTeams: [buildTeam()] });

  fireEvent(screen.getByLabelText(/^Team 1/), 'pressIn');

  expect(screen.getByLabelText(/^Team 1/).props.style).toMatchObject({
    minHeight: 57,
    paddingRight: 12,
    opacity: expect.closeTo(0.6),
  });
});

test('color classes follow a change of theme on a mounted screen', async () => {
  const { user } = await renderApp({ settings: { theme: 'dark' } });
  expect(screen.getByLabelText(/^Round 24/)).toHaveStyle({ backgroundColor: '#1C1C22' });

  await openTab('Settings');
  await user.press(screen.getByRole('radio', { name: 'Light' }));
  await openTab('Partials');

  expect(screen.getByLabelText(/^Round 24/)).toHaveStyle({ backgroundColor: '#FFFFFF' });
});
