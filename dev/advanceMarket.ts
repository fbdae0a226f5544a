import { LOOPBACK_ADDRESS } from './listen';
import { DEV_PORTS } from './ports';
import { ADVANCE_MARKET_PATH } from './simulator';

const simulatorUrl = `http://${LOOPBACK_ADDRESS}:${DEV_PORTS.simulator}`;
try {
  const response = await fetch(simulatorUrl + ADVANCE_MARKET_PATH, { method: 'POST' });
  console.log(await response.text());
} catch {
  console.error(`The simulator at ${simulatorUrl} did not respond. Start it with "npm run dev".`);
  process.exitCode = 1;
}
