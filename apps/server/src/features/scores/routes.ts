import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { createRoute } from '@hono/zod-openapi';
import {
  eventsQuerySchema,
  eventsResponseSchema,
  snapshotDeltaSchema,
  streamStatusSchema,
} from '@parciometro/contract';
import { liveSnapshotSchema } from '@parciometro/domain';
import * as z from 'zod';
import { ApiError } from '../../shared/apiError';
import { documentPrecompressedRoute, sendPrecompressed } from '../../shared/http/precompressed';
import {
  createRouter,
  describeJsonResponses,
  ERROR_RESPONSE,
  type Router,
} from '../../shared/http/router';
import type { LiveRound } from './liveRound';
import type { ScoreStream } from './scoreStream';

/** Bounds a replica's memory. A refused phone keeps polling. */
const MAX_STREAM_COUNT = 50_000;

const STREAM_HEADERS = {
  'Content-Type': 'text/event-stream',
  'Cache-Control': 'no-store, no-transform',
  // nginx would otherwise hold messages until its buffer fills.
  'X-Accel-Buffering': 'no',
};

const streamRoute = createRoute({
  method: 'get',
  path: '/scores/stream',
  summary: 'Changes of the snapshot, and round events',
  responses: {
    200: {
      description: 'Server-sent events named `status`, `delta` and `events`, with this data',
      content: {
        'text/event-stream': {
          schema: z.union([streamStatusSchema, snapshotDeltaSchema, eventsResponseSchema]),
        },
      },
    },
    default: ERROR_RESPONSE,
  },
});

const eventsRoute = createRoute({
  method: 'get',
  path: '/events',
  summary: 'Events of the round in progress, else of the last final round',
  request: { query: eventsQuerySchema },
  responses: describeJsonResponses(eventsResponseSchema),
});

/** These routes set all their own headers, and must be mounted without middleware. */
export function createScoresRouter(liveRound: LiveRound, scoreStream: ScoreStream): Router {
  const router = createRouter();

  documentPrecompressedRoute(router, {
    path: '/scores/live',
    summary: "The current round's player scores and matches",
    schema: liveSnapshotSchema,
  });
  router.get('/scores/live', (context) =>
    sendPrecompressed(context, liveRound.requireState().snapshotJson),
  );

  // Writing to the socket takes a third of the time and memory of Hono's `streamSSE`.
  router.openAPIRegistry.registerPath(streamRoute);
  router.get(streamRoute.path, (context) => {
    liveRound.requireState();
    if (context.req.method === 'HEAD') return context.body(null, 200, STREAM_HEADERS);
    // A response queued behind another has no socket, and would never emit `close`.
    if (!context.env.outgoing.socket) {
      throw new ApiError('invalid_request', 'The stream does not support HTTP pipelining');
    }
    if (scoreStream.countClients() >= MAX_STREAM_COUNT) {
      throw new ApiError('rate_limited', `Exceeded the limit of ${MAX_STREAM_COUNT} open streams`);
    }
    scoreStream.addClient(context.env.outgoing.writeHead(200, STREAM_HEADERS));
    return RESPONSE_ALREADY_SENT;
  });

  return router;
}

export function createEventsRouter(liveRound: LiveRound): Router {
  return createRouter().openapi(eventsRoute, (context) => {
    const { afterId = 0 } = context.req.valid('query');
    const events = liveRound.requireState().events.filter(({ eventId }) => eventId > afterId);
    return context.json(events, 200);
  });
}
