import { ERROR_STATUSES, type ErrorCode } from '@parciometro/contract';
import { Hono, type Context } from 'hono';
import { TrieRouter } from 'hono/router/trie-router';
import type * as z from 'zod';

export class FakeApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}

export function buildErrorResponse({ code, message }: FakeApiError): Response {
  return Response.json({ code, message }, { status: ERROR_STATUSES[code] });
}

/**
 * Serves `endpoint`, such as "GET /news", in place of any earlier handler. The handler's result
 * must match `schema`; a null schema responds with 204.
 */
export type AddRoute = <Body>(
  endpoint: string,
  schema: z.ZodType<Body> | null,
  handler: (context: Context) => Body | Promise<Body>,
) => void;

export function createFakeRouter(): { app: Hono; route: AddRoute } {
  // Hono's default router accepts no route after its first request.
  const app = new Hono({ router: new TrieRouter() });
  const handlers = new Map<string, (context: Context) => Promise<Response>>();

  app.notFound(() => buildErrorResponse(new FakeApiError('not_found')));
  app.onError((error) => {
    if (error instanceof FakeApiError) return buildErrorResponse(error);
    console.error(error);
    return buildErrorResponse(new FakeApiError('internal_error', error.message));
  });

  const route: AddRoute = (endpoint, schema, handler) => {
    const [method = '', path = ''] = endpoint.split(' ');
    app.on(method, path, (context) => handlers.get(endpoint)?.(context) ?? context.notFound());
    handlers.set(endpoint, async (context) => {
      const body = await handler(context);
      return schema ? Response.json(schema.parse(body)) : new Response(null, { status: 204 });
    });
  };
  return { app, route };
}
