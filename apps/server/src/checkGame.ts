// `npm run check:game`: runs the server's schemas against the public routes at GAME_API_URL.
import { Registry } from 'prom-client';
import { checkGameRoutes } from './game/checkRoutes';
import { createGameClient } from './game/client';
import { createGameTransport } from './game/transport';
import { parseGameApiUrl } from './shared/config';

const DEFAULT_SEARCH_TEXT = 'time';
const LIMITS = { gameConcurrency: 2, gameRequestsPerSecond: 5, gameTimeoutMs: 10_000 };

const config = { ...LIMITS, gameApiUrl: parseGameApiUrl(process.env) };
const game = createGameClient(createGameTransport({ config, metrics: new Registry() }));
const checks = await checkGameRoutes(game, process.argv[2] ?? DEFAULT_SEARCH_TEXT);

for (const { route, isPassed, summary } of checks) {
  console.log(`${isPassed ? 'ok  ' : 'FAIL'} ${route}: ${summary}`);
}
process.exitCode = checks.every(({ isPassed }) => isPassed) ? 0 : 1;
