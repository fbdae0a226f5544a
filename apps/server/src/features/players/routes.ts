import { clubsResponseSchema, playersResponseSchema } from '@parciometro/contract';
import { documentPrecompressedRoute, sendPrecompressed } from '../../shared/http/precompressed';
import { createRouter, type Router } from '../../shared/http/router';
import type { PlayerMarket } from './service';

/** These routes set all their own headers, and must be mounted without middleware. */
export function createPlayersRouter(playerMarket: PlayerMarket): Router {
  const router = createRouter();

  documentPrecompressedRoute(router, {
    path: '/players',
    summary: 'The player market, with clubs and formations',
    schema: playersResponseSchema,
  });
  router.get('/players', async (context) =>
    sendPrecompressed(context, (await playerMarket.loadJson()).players),
  );

  documentPrecompressedRoute(router, {
    path: '/clubs',
    summary: "The season's clubs",
    schema: clubsResponseSchema,
  });
  router.get('/clubs', async (context) =>
    sendPrecompressed(context, (await playerMarket.loadJson()).clubs),
  );

  return router;
}
