import { buildMarketStatus } from '@parciometro/builders';
import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server/createFakeServer';
import { openTab, renderApp } from '../support/phone';

test('acceptance check 11: Market alert', async () => {
  const nowMs = Date.now();
  const closesAt = new Date(nowMs + 40 * 60_000).toISOString();
  const server = createFakeServer({ market: buildMarketStatus({ status: 'open', closesAt }) });
  const { user, services } = await renderApp({ server });

  await openTab('Settings');
  await user.press(screen.getByRole('switch', { name: 'Market close' }));
  await user.press(screen.getByRole('radio', { name: '30 min' }));

  const { scheduledAlerts } = services.pushGateway.device;
  expect(scheduledAlerts.map(({ at }) => at.getTime() - nowMs)).toEqual([10 * 60_000]);
});
