import { request as requestHttp, type IncomingMessage } from 'node:http';
import { request as requestHttps } from 'node:https';
import { json as readJson } from 'node:stream/consumers';

interface PostOptions {
  bearerToken: string | undefined;
  /** Covers the response body too. */
  timeoutMs: number;
}

/**
 * Resolves to the JSON body of a 200 response. One goal can take a thousand requests, and `fetch`
 * spends several times the CPU of `node:http` on each.
 */
export async function postJson(
  url: URL,
  payload: object,
  { bearerToken, timeoutMs }: PostOptions,
): Promise<unknown> {
  const sendRequest = url.protocol === 'https:' ? requestHttps : requestHttp;
  const headers = {
    'Content-Type': 'application/json',
    ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
  };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    sendRequest(url, { method: 'POST', headers, signal: AbortSignal.timeout(timeoutMs) }, resolve)
      .on('error', reject)
      .end(Buffer.from(JSON.stringify(payload)));
  });
  if (response.statusCode === 200) return readJson(response);
  response.destroy();
  throw new Error(`response status must be 200, received ${response.statusCode}`);
}
