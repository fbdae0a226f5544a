import { once } from 'es-toolkit';
import { compress } from 'hono/compress';
import { ApiError } from './shared/apiError';
import type { Config } from './shared/config';
import {
  createErrorHandler,
  disableCaching,
  limitBodySize,
  logRequests,
  setClientAddress,
} from './shared/http/middleware';
import { createRouter, type Router } from './shared/http/router';
import type { Logger } from './shared/logger';

export interface AppRouters {
  /** Routes that set all their own headers. Middleware would cut their throughput to a third. */
  rawRouters: Router[];
  routers: Router[];
}

interface AppDependencies extends AppRouters {
  config: Pick<Config, 'trustedProxyCount'>;
  logger: Logger;
}

function addOpenApiRoute(app: Router): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  const getDocument = once((): object =>
    app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Parciômetro API', version: '1.0.0' },
    }),
  );
  app.get('/openapi.json', (context) => context.json(getDocument()));
}

export function createApp({ config, logger, rawRouters, routers }: AppDependencies): Router {
  const app = createRouter();
  app.onError(createErrorHandler(logger));
  app.notFound(({ req }) => {
    throw new ApiError('not_found', `No route for ${req.method} ${req.path}`);
  });

  for (const router of rawRouters) app.route('/', router);
  app.use(
    logRequests(logger),
    compress(),
    disableCaching(),
    setClientAddress(config.trustedProxyCount),
    limitBodySize(),
  );
  for (const router of routers) app.route('/', router);
  addOpenApiRoute(app);
  return app;
}
