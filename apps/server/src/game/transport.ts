import { attempt, delay, isPlainObject, pick } from 'es-toolkit';
import type { Options } from 'ky';
import { Counter, type Registry } from 'prom-client';
import { ApiError } from '../shared/apiError';
import type { Config } from '../shared/config';
import { fetchBytes, type BufferedResponse } from '../shared/fetchBytes';
import type { RateLimiter } from '../shared/rateLimiter';
import { createRequestQueue, type QueueOptions, type RequestQueue } from './requestQueue';
import { getRetryDelayMs } from './retryAfter';

export const MARKET_STATUS_PATH = '/mercado/status';

/** A request waits for a Retry-After that ends this soon, and fails unsent during a longer one. */
const MAX_RETRY_WAIT_MS = 3_000;
const HTTP_OPTION_NAMES = [
  'method',
  'headers',
  'searchParams',
  'json',
  'body',
  'redirect',
] as const;

export interface GameCaller extends QueueOptions {
  /** The address that the request counts against. Background work has none. */
  clientAddress?: string;
}

/** `path` is relative to GAME_API_URL; `url` names a sign-in endpoint on another host. */
export type GameRequest = GameCaller &
  Pick<Options, (typeof HTTP_OPTION_NAMES)[number]> &
  ({ path: string } | { url: string }) & { timeoutMs?: number };

export interface GameResponse {
  status: number;
  /** Parsed JSON: null for an empty body, undefined for a body that is not JSON. */
  body: unknown;
}

export interface GameTransport extends Omit<RequestQueue, 'add'> {
  /** Throws `game_unavailable`, `maintenance` or `rate_limited`. A 4xx other than 429 resolves. */
  send: (request: GameRequest) => Promise<GameResponse>;
}

interface TransportDependencies {
  config: Pick<
    Config,
    'gameApiUrl' | 'gameConcurrency' | 'gameRequestsPerSecond' | 'gameTimeoutMs'
  >;
  metrics: Registry;
  addressLimiter?: RateLimiter;
}

function parseBody(bytes: Buffer): unknown {
  if (bytes.length === 0) return null;
  const [error, body] = attempt((): unknown => JSON.parse(new TextDecoder().decode(bytes)));
  return error ? undefined : body;
}

function decodeResponse(request: GameRequest, { status, bytes }: BufferedResponse): GameResponse {
  const body = parseBody(bytes);
  // Under maintenance the game sends the market status in place of the requested resource.
  const isStatusRequest = 'path' in request && request.path === MARKET_STATUS_PATH;
  if (!isStatusRequest && isPlainObject(body) && 'status_mercado' in body) {
    throw new ApiError('maintenance', 'The game is under maintenance');
  }
  if (status === 429 || status >= 500) throw new Error(`HTTP status ${status}`);
  return { status, body };
}

function convertFailure(cause: unknown): ApiError {
  if (cause instanceof ApiError) return cause;
  // The message of a TypeError from fetch can quote a header value, and so a token.
  const isReportable = cause instanceof Error && !(cause instanceof TypeError);
  const reason = isReportable ? cause.message : 'network error';
  return new ApiError('game_unavailable', `Request to the game failed: ${reason}`, { cause });
}

export function createGameTransport(dependencies: TransportDependencies): GameTransport {
  const { config, metrics, addressLimiter } = dependencies;
  const { add, raisePriority, close } = createRequestQueue({
    concurrency: config.gameConcurrency,
    requestsPerSecond: config.gameRequestsPerSecond,
  });
  const requestCounter = new Counter({
    name: 'parciometro_game_requests_total',
    help: 'Requests to the game, by outcome',
    labelNames: ['outcome'],
    registers: [metrics],
  });
  /** By base URL, so that a throttled sign-in endpoint does not pause the poller. */
  const resumeTimesMs = new Map<string, number>();

  async function waitUntilResumed(baseUrl: string, signal: AbortSignal): Promise<void> {
    const waitMs = (resumeTimesMs.get(baseUrl) ?? 0) - Date.now();
    if (waitMs <= 0) return;
    if (waitMs > MAX_RETRY_WAIT_MS) throw new Error(`Retry-After ends in ${waitMs} ms`);
    await delay(waitMs, { signal });
    await waitUntilResumed(baseUrl, signal);
  }

  async function fetchResponse(
    request: GameRequest,
    signal: AbortSignal,
    canRetry: boolean,
  ): Promise<BufferedResponse> {
    const [baseUrl, path] =
      'url' in request ? [request.url, ''] : [config.gameApiUrl, request.path];
    await waitUntilResumed(baseUrl, signal);
    const options = { ...pick(request, HTTP_OPTION_NAMES), signal };
    const response = await fetchBytes(baseUrl + path, options);
    const retryDelayMs = getRetryDelayMs(response, Date.now());
    if (retryDelayMs === null) return response;
    resumeTimesMs.set(
      baseUrl,
      Math.max(Date.now() + retryDelayMs, resumeTimesMs.get(baseUrl) ?? 0),
    );
    return canRetry ? fetchResponse(request, signal, false) : response;
  }

  function runRequest(
    request: GameRequest,
    controller: AbortController,
  ): Promise<BufferedResponse> {
    const { timeoutMs = config.gameTimeoutMs, method = 'GET' } = request;
    const timer = setTimeout(
      () => controller.abort(new Error(`timeout after ${timeoutMs} ms`)),
      timeoutMs,
    );
    const canRetry = method.toUpperCase() === 'GET';
    return fetchResponse(request, controller.signal, canRetry).finally(() => clearTimeout(timer));
  }

  async function send(request: GameRequest): Promise<GameResponse> {
    if (request.clientAddress !== undefined) await addressLimiter?.consume(request.clientAddress);
    try {
      const bufferedResponse = await add((controller) => runRequest(request, controller), request);
      const response = decodeResponse(request, bufferedResponse);
      requestCounter.inc({ outcome: 'success' });
      return response;
    } catch (cause) {
      const error = convertFailure(cause);
      requestCounter.inc({ outcome: error.code });
      throw error;
    }
  }

  return { send, raisePriority, close };
}
