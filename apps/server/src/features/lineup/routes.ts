import { createRoute } from '@hono/zod-openapi';
import { lineupRequestSchema, lineupResponseSchema } from '@parciometro/contract';
import { languageDetector } from 'hono/language';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  SESSION_SECURITY,
  type Router,
} from '../../shared/http/router';
import type { SessionMiddleware } from '../auth/sessionMiddleware';
import { readLineup, saveLineup, type LineupDependencies } from './service';

const detectLanguage = languageDetector({
  order: ['header'],
  supportedLanguages: ['pt', 'en'],
  fallbackLanguage: 'pt',
  caches: false,
});

const readRoute = createRoute({
  method: 'get',
  path: '/lineup',
  summary: 'The lineup saved in the game, with the budget',
  security: SESSION_SECURITY,
  responses: describeJsonResponses(lineupResponseSchema),
});

const saveRoute = createRoute({
  method: 'put',
  path: '/lineup',
  summary: "Save a lineup in the game. Accept-Language selects the language of this server's 422",
  security: SESSION_SECURITY,
  request: { body: describeJsonBody(lineupRequestSchema) },
  responses: describeJsonResponses(lineupResponseSchema),
});

export function createLineupRouter(
  dependencies: LineupDependencies,
  requireSession: SessionMiddleware,
): Router {
  const router = createRouter();
  router.use(saveRoute.path, detectLanguage);
  router.openapi({ ...readRoute, middleware: requireSession }, async (context) =>
    context.json(await readLineup(dependencies, context.var.session), 200),
  );
  router.openapi({ ...saveRoute, middleware: requireSession }, async (context) => {
    const { session, language } = context.var;
    const locale = language === 'en' ? 'en' : 'pt-BR';
    const draft = context.req.valid('json');
    return context.json(await saveLineup(dependencies, session, draft, locale), 200);
  });
  return router;
}
