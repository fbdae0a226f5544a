import { buildLineupPlayers, buildMarketStatus } from '@parciometro/builders';
import { screen } from '@testing-library/react-native';
import { getButton, pressButtons } from '../support/phone/buttons';
import { renderLineupEditor } from '../support/phone/renderLineupEditor';

test('acceptance check 8: Lineup while open', async () => {
  const players = buildLineupPlayers([{ playerId: 25, price: 17.35 }]);
  const app = await renderLineupEditor({ players, budget: 70 });
  expect(getButton('Save lineup')).toBeEnabled();

  await pressButtons(app, /^Player 11,/, 'Replace', 'Within balance', /^Player 25,/);

  expect(screen.getByText('Over budget by C$ 2.35')).toBeOnTheScreen();
  expect(getButton('Save lineup')).toBeDisabled();
});

test('acceptance check 9: Lineup while closed', async () => {
  await renderLineupEditor({ market: buildMarketStatus({ status: 'closed' }) });

  expect(
    screen.getByText('The market is closed. You can change your lineup when it reopens.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Player \d+,/)).toHaveLength(12);
  expect(
    screen.getAllByRole('button', { disabled: false }).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Back']);
});
