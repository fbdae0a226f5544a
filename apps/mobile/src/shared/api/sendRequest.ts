import { errorResponseSchema, type ErrorCode } from '@parciometro/contract';
import type { Services } from '@/platform/services';
import { RequestError, type ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

/** For an error response that comes from a proxy, and so has no error code. */
const ERROR_CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthorized',
  429: 'rate_limited',
  503: 'maintenance',
};

export type Transport = Pick<Services, 'apiBaseUrl' | 'fetch'> & { token: string | null };

export interface ApiRequest {
  path: string;
  /** Query parameters. Undefined values are omitted. */
  params?: Record<string, string | number | undefined>;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: object;
}

function buildUrl(apiBaseUrl: string, { path, params = {} }: ApiRequest): string {
  const query = new URLSearchParams(
    Object.entries(params)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  ).toString();
  return query === '' ? `${apiBaseUrl}${path}` : `${apiBaseUrl}${path}?${query}`;
}

export function fetchResponse(
  { apiBaseUrl, fetch, token }: Transport,
  request: ApiRequest,
  signal: AbortSignal,
): Promise<Response> {
  return fetch(buildUrl(apiBaseUrl, request), {
    method: request.method ?? 'GET',
    headers: {
      ...(token !== null && { Authorization: `Bearer ${token}` }),
      ...(request.body && { 'Content-Type': 'application/json' }),
      ...request.headers,
    },
    body: request.body && JSON.stringify(request.body),
    signal,
  });
}

async function readApiError(response: Response): Promise<ApiError> {
  const { status } = response;
  const body = errorResponseSchema.safeParse(await response.json().catch(() => null));
  if (body.success) return { ...body.data, status };
  return {
    code: ERROR_CODES_BY_STATUS[status] ?? 'internal_error',
    message: `HTTP ${status}`,
    status,
  };
}

/**
 * Resolves to the JSON body, or to null for a 204 or a 304. Rejects with a RequestError.
 * RTK Query's fetchBaseQuery is not used: under expo/fetch it reports a timeout as a network error.
 */
export async function sendRequest(transport: Transport, request: ApiRequest): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetchResponse(transport, request, controller.signal);
    if (response.status === 204 || response.status === 304) return null;
    if (!response.ok) throw new RequestError(await readApiError(response));
    return await response.json();
  } catch (error) {
    if (error instanceof RequestError) throw error;
    const code = controller.signal.aborted ? 'timeout' : 'network_error';
    throw new RequestError({
      code,
      message: `${request.path} failed: ${String(error)}`,
      status: null,
    });
  } finally {
    clearTimeout(timer);
  }
}
