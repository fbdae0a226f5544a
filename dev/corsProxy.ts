import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { startHttpService, type HttpService, type ListenOptions } from './listen';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  // The wildcard does not cover Authorization.
  'Access-Control-Allow-Headers': '*, Authorization',
  'Access-Control-Expose-Headers': '*',
  'Access-Control-Max-Age': '3600',
};

function forwardRequest(
  targetUrl: string,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const abortResponse = (): void => void response.destroy();
  const options = { path: request.url, method: request.method, headers: request.headers };
  const targetRequest = sendRequest(targetUrl, options, (targetResponse) => {
    response.writeHead(targetResponse.statusCode ?? 502, {
      ...targetResponse.headers,
      ...CORS_HEADERS,
    });
    // An event stream counts as open once its headers arrive, before any event.
    response.flushHeaders();
    targetResponse.on('error', abortResponse).pipe(response);
  });
  request.pipe(targetRequest).on('error', abortResponse);
  response.on('close', () => targetRequest.destroy());
}

/** The server sends no CORS headers, since phones need none. This proxy adds them for the preview. */
export function startCorsProxy(targetUrl: string, options?: ListenOptions): Promise<HttpService> {
  return startHttpService((request, response) => {
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
    } else {
      forwardRequest(targetUrl, request, response);
    }
  }, options);
}
