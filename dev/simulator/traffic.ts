import { setTimeout as sleep } from 'node:timers/promises';
import type { MiddlewareHandler } from 'hono';

/** A string is a prefix of the path. A RegExp is tested on the path and query. */
type PathPattern = string | RegExp;

interface Fault {
  delayMs?: number;
  /** `status` or `body` replaces the response. The status defaults to 200. */
  status?: number;
  body?: string;
  retryAfterSeconds?: number;
  /** The number of requests to affect. The default is all, until `clearFaults`. */
  count?: number;
  /** Runs the route before the fault, as when a save succeeds and its response is lost. */
  isRequestHandled?: boolean;
}

interface LoggedRequest {
  method: string;
  /** Includes the query. */
  path: string;
  receivedAtMs: number;
}

export interface TrafficControls {
  requests: LoggedRequest[];
  countRequests: (pattern?: PathPattern) => number;
  clearRequests: () => void;
  injectFault: (pattern: PathPattern, fault: Fault) => void;
  clearFaults: () => void;
}

function matchesPattern(path: string, pattern: PathPattern): boolean {
  return typeof pattern === 'string' ? path.startsWith(pattern) : pattern.test(path);
}

function buildFaultResponse({ status, body, retryAfterSeconds }: Fault): Response | undefined {
  if (status === undefined && body === undefined) {
    return undefined;
  }
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (retryAfterSeconds !== undefined) {
    headers.set('Retry-After', String(retryAfterSeconds));
  }
  return new Response(body, { status, headers });
}

/** Returns the middleware that logs requests and applies latency and faults, with its controls. */
export function createTraffic(latencyMs: number): {
  middleware: MiddlewareHandler;
  controls: TrafficControls;
} {
  const requests: LoggedRequest[] = [];
  const rules: { pattern: PathPattern; fault: Fault; remainingCount: number }[] = [];

  function consumeFault(path: string): Fault {
    const rule = rules.findLast(
      ({ pattern, remainingCount }) => remainingCount > 0 && matchesPattern(path, pattern),
    );
    if (!rule) {
      return {};
    }
    rule.remainingCount -= 1;
    return rule.fault;
  }

  return {
    middleware: async (c, next) => {
      const path = c.req.path + new URL(c.req.url).search;
      requests.push({ method: c.req.method, path, receivedAtMs: Date.now() });
      const fault = consumeFault(path);
      const faultResponse = buildFaultResponse(fault);
      const delayMs = latencyMs + (fault.delayMs ?? 0);
      if (fault.isRequestHandled) {
        await next();
      }
      if (delayMs > 0) {
        await sleep(delayMs, undefined, { ref: false });
      }
      if (faultResponse) {
        c.res = faultResponse;
      } else if (!fault.isRequestHandled) {
        await next();
      }
    },
    controls: {
      requests,
      countRequests: (pattern = '/') =>
        requests.filter(({ path }) => matchesPattern(path, pattern)).length,
      clearRequests: () => void requests.splice(0),
      injectFault: (pattern, fault) =>
        void rules.push({ pattern, fault, remainingCount: fault.count ?? Infinity }),
      clearFaults: () => void rules.splice(0),
    },
  };
}
