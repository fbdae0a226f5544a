import { createRoute } from '@hono/zod-openapi';
import {
  loginRequestSchema,
  webLoginPageSchema,
  webLoginRequestSchema,
} from '@parciometro/contract';
import { sessionSchema } from '@parciometro/domain';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  SESSION_SECURITY,
  type Router,
} from '../../shared/http/router';
import type { AuthService } from './service';
import type { SessionMiddleware } from './sessionMiddleware';

const loginRoute = createRoute({
  method: 'post',
  path: '/auth/login',
  summary: "Sign in with the game account's e-mail and password",
  request: { body: describeJsonBody(loginRequestSchema) },
  responses: describeJsonResponses(sessionSchema),
});

const webLoginPageRoute = createRoute({
  method: 'get',
  path: '/auth/web-login',
  summary: "The game's sign-in page, and the key under which it stores its tokens",
  responses: describeJsonResponses(webLoginPageSchema),
});

const webLoginRoute = createRoute({
  method: 'post',
  path: '/auth/web-login',
  summary: "Sign in with the tokens from the game's sign-in page",
  request: { body: describeJsonBody(webLoginRequestSchema) },
  responses: describeJsonResponses(sessionSchema),
});

const logoutRoute = createRoute({
  method: 'post',
  path: '/auth/logout',
  summary: 'End this session',
  security: SESSION_SECURITY,
  responses: NO_CONTENT_RESPONSES,
});

const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/account',
  summary: 'Delete the account and all of its sessions from this server',
  security: SESSION_SECURITY,
  responses: NO_CONTENT_RESPONSES,
});

export function createAuthRouter(auth: AuthService, requireSession: SessionMiddleware): Router {
  const router = createRouter();
  router.openapi(loginRoute, async (context) => {
    const login = context.req.valid('json');
    return context.json(await auth.signInWithPassword(login, context.var.clientAddress), 200);
  });
  router.openapi(webLoginPageRoute, (context) => context.json(auth.webLoginPage, 200));
  router.openapi(webLoginRoute, async (context) => {
    const tokens = context.req.valid('json');
    return context.json(await auth.signInWithTokens(tokens, context.var.clientAddress), 200);
  });
  router.openapi({ ...logoutRoute, middleware: requireSession }, async (context) => {
    await auth.signOut(context.var.session);
    return context.body(null, 204);
  });
  router.openapi({ ...deleteAccountRoute, middleware: requireSession }, async (context) => {
    await auth.deleteAccount(context.var.session);
    return context.body(null, 204);
  });
  return router;
}
