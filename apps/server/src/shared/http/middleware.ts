import type { ErrorHandler, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { ApiError, toApiError } from '../apiError';
import type { Logger } from '../logger';
import { resolveClientAddress } from './clientAddress';
import type { AppEnvironment } from './router';

const MAX_BODY_KILOBYTES = 32;

export function limitBodySize(): MiddlewareHandler {
  return bodyLimit({
    maxSize: MAX_BODY_KILOBYTES * 1024,
    onError: () => {
      throw new ApiError('payload_too_large', `The request body exceeds ${MAX_BODY_KILOBYTES} kB`);
    },
  });
}

export function setClientAddress(trustedProxyCount: number): MiddlewareHandler<AppEnvironment> {
  return (context, next) => {
    const clientAddress = resolveClientAddress({
      socketAddress: context.env.incoming.socket.remoteAddress ?? 'disconnected',
      forwardedFor: context.req.header('X-Forwarded-For'),
      trustedProxyCount,
    });
    context.set('clientAddress', clientAddress);
    return next();
  };
}

export function disableCaching(): MiddlewareHandler {
  return (context, next) => {
    context.header('Cache-Control', 'no-store');
    return next();
  };
}

/** Logs the route's pattern, since a URL can hold an installation id or a search text. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startedAtMs = Date.now();
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs: Date.now() - startedAtMs,
      },
      'request',
    );
  };
}

/** Hono's validators throw an HTTPException for malformed JSON and for another media type. */
function convertError(error: Error): ApiError {
  return error instanceof HTTPException && error.status < 500
    ? new ApiError('invalid_request', `body: expected application/json (${error.message})`)
    : toApiError(error);
}

export function createErrorHandler(logger: Logger): ErrorHandler<AppEnvironment> {
  return (err, context) => {
    const { code, message, status, retryAfterSeconds } = convertError(err);
    if (code === 'internal_error') {
      logger.error({ err, route: routePath(context) }, 'request failed');
    }
    context.header('Retry-After', retryAfterSeconds?.toString());
    return context.json({ code, message }, status);
  };
}
