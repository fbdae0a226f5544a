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

function mountRouters(parent: Router, routers: Router[]): Router {
  for (const router of routers) parent.route('/', router);
  return parent;
}

function buildOpenApiDocument(routers: Router[]): object {
  const router = mountRouters(createRouter(), routers);
  router.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  return router.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Parciômetro API', version: '1.0.0' },
  });
}

function createMiddlewareApp({ config, logger, rawRouters, routers }: AppDependencies): Router {
  const app = createRouter();
  app.onError(createErrorHandler(logger));
  app.notFound(({ req }) => {
    throw new ApiError('not_found', `No route for ${req.method} ${req.path}`);
  });
  app.use(
    logRequests(logger),
    compress(),
    disableCaching(),
    setClientAddress(config.trustedProxyCount),
    limitBodySize(),
  );
  const getDocument = once(() => buildOpenApiDocument([...rawRouters, ...routers]));
  app.get('/openapi.json', (context) => context.json(getDocument()));
  return mountRouters(app, routers);
}

/** Raw routes have an app of their own: Hono responds synchronously only if no middleware matches. */
export function createApp(dependencies: AppDependencies): Router {
  const middlewareApp = createMiddlewareApp(dependencies);
  const app = createRouter();
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(({ req, env }) => middlewareApp.fetch(req.raw, env));
  return mountRouters(app, dependencies.rawRouters);
}
