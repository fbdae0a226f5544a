import { findLanAddress } from './lanAddress';
import { assertPortsAvailable, DEV_PORTS } from './ports';
import { runMetro } from './runMetro';
import { createServiceGroup } from './serviceGroup';
import { startBackend } from './startBackend';
import { TEST_LOGINS } from './testLogins';

function printSummary(host: string): void {
  const simulatorDescription = `http://${host}:${DEV_PORTS.simulator} (simulator; "npm run dev:advance" changes the market state)`;
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, password, requiresCaptcha }) =>
      `  ${email.padEnd(18)} ${password}${requiresCaptcha ? ' (requires the web sign-in)' : ''}`,
  );
  console.log(`
Parciômetro is running. Ctrl+C stops it.

  Browser preview    http://localhost:${DEV_PORTS.previewMetro} (the first load builds the bundle)
  Development build  http://${host}:${DEV_PORTS.phoneMetro}
  API                http://${host}:${DEV_PORTS.server}
  Game               ${process.env.GAME_API_URL || simulatorDescription}

Test logins:
${logins.join('\n')}
`);
}

const host = process.env.DEV_HOST || findLanAddress();
const services = createServiceGroup();
try {
  await assertPortsAvailable(DEV_PORTS);
  await startBackend(services, host);
  printSummary(host);
  await runMetro(host);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  await services.stop();
}
