import { Hono, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import type { SimulatorContext } from './context';
import type { GameControls } from './gameControls';
import { createAccountRoutes } from './routes/accountRoutes';
import { createImageRoutes } from './routes/imageRoutes';
import { createNewsRoutes } from './routes/newsRoutes';
import { createRoundRoutes, createTeamRoutes } from './routes/publicRoutes';
import { createSignInRoutes } from './routes/signInRoutes';
import { buildMarketStatus } from './responses/market';

export const ADVANCE_MARKET_PATH = '/simulator/advance';

export function createApp(
  context: SimulatorContext,
  controls: GameControls,
  trafficMiddleware: MiddlewareHandler,
): Hono {
  const { game } = context;
  return (
    new Hono()
      .use(compress({ encoding: 'gzip' }), trafficMiddleware)
      .post(ADVANCE_MARKET_PATH, (c) => {
        const { season, round, state } = controls.advanceMarket();
        return c.text(`Season ${season}, round ${round}: ${state}`);
      })
      .route('/', createImageRoutes())
      .route('/', createNewsRoutes(context))
      .route('/', createSignInRoutes(context.tokens))
      .get('/mercado/status', (c) => c.json(buildMarketStatus(game)))
      // In maintenance, the game responds with the market status instead of the requested resource.
      .use(async (c, next) =>
        game.state === 'maintenance' ? c.json(buildMarketStatus(game)) : next(),
      )
      .route('/', createRoundRoutes(context))
      .route('/', createTeamRoutes(context))
      .route('/auth', createAccountRoutes(context))
      .notFound((c) => c.text('404 page not found', 404))
  );
}
