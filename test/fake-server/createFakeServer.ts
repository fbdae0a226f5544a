import {
  buildSnapshotEtag,
  snapshotDeltaSchema,
  streamStatusSchema,
  type ErrorCode,
} from '@parciometro/contract';
import { buildFakeData, type FakeData } from './fakeData';
import { buildErrorResponse, createFakeRouter, FakeApiError } from './fakeRouter';
import { createFakeStream } from './fakeStream';
import { buildCurrentSnapshot, serveCoreRoutes } from './routes/core';

export { FakeApiError };

interface Fault {
  /** The response is built on arrival of the request, and delivered after this delay. */
  delayMs?: number;
  code?: ErrorCode;
  isUnreachable?: boolean;
}

interface RecordedRequest {
  method: string;
  url: URL;
  headers: Headers;
  body: unknown;
  /** Null until the response is delivered. */
  status: number | null;
}

export type FakeServer = ReturnType<typeof createFakeServer>;

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** An in-process stand-in for the backend. Its responses are validated against the contract. */
export function createFakeServer({
  isStreamEnabled = false,
  ...overrides
}: Partial<FakeData> & { isStreamEnabled?: boolean } = {}) {
  const data = buildFakeData(overrides);
  const { app, route } = createFakeRouter();
  const stream = createFakeStream();
  const faultsByPath = new Map<string, Fault | null>();
  const requests: RecordedRequest[] = [];
  serveCoreRoutes(route, data);

  async function buildResponse(
    { url, headers }: RecordedRequest,
    init: RequestInit,
    signal: AbortSignal,
  ): Promise<Response> {
    if (url.pathname === '/scores/stream' && isStreamEnabled) {
      const response = stream.openConnection(signal);
      stream.send('status', streamStatusSchema.parse(data));
      return response;
    }
    if (headers.get('If-None-Match') === buildSnapshotEtag(data))
      return new Response(null, { status: 304 });
    return app.request(url.href, { ...init, signal: null });
  }

  async function fetch(href: string, init: RequestInit): Promise<Response> {
    const url = new URL(href);
    const signal = init.signal ?? new AbortController().signal;
    const body: unknown = typeof init.body === 'string' ? JSON.parse(init.body) : null;
    const request: RecordedRequest = {
      method: init.method ?? 'GET',
      url,
      headers: new Headers(init.headers),
      body,
      status: null,
    };
    requests.push(request);

    const fault = faultsByPath.get(url.pathname) ?? faultsByPath.get('*') ?? {};
    if (fault.isUnreachable) throw new TypeError('server is unreachable');
    const response = fault.code
      ? buildErrorResponse(new FakeApiError(fault.code))
      : await buildResponse(request, init, signal);
    if (fault.delayMs) await waitForDelay(fault.delayMs, signal);
    request.status = response.status;
    return response;
  }

  /** Changes the served data under a new snapshot version, and announces it on the stream. */
  function update(changes: Partial<FakeData>): void {
    const previousVersion = data.snapshotVersion;
    Object.assign(data, { snapshotVersion: previousVersion + 1 }, changes);
    if (changes.market || changes.staleSince) stream.send('status', streamStatusSchema.parse(data));
    else
      stream.send(
        'delta',
        snapshotDeltaSchema.parse({ ...buildCurrentSnapshot(data), previousVersion }),
      );
  }

  return {
    data,
    stream,
    route,
    fetch,
    update,
    /** `path` is a URL path, or "*" for every route. */
    setFault: (path: string, fault: Fault | null): void => void faultsByPath.set(path, fault),
    getRequests: (path?: string): RecordedRequest[] =>
      requests.filter(({ url }) => path === undefined || url.pathname === path),
  };
}
