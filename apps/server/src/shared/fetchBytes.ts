import ky, { type Options } from 'ky';

const MAX_RESPONSE_BYTES = 5_000_000;

const httpClient = ky.create({
  headers: { 'User-Agent': 'Parciometro/1.0' },
  retry: 0,
  throwHttpErrors: false,
  // ky's own timeout ends with the response headers.
  timeout: false,
});

export interface BufferedResponse {
  status: number;
  headers: Headers;
  bytes: Buffer;
}

/**
 * Sends one request and reads at most 5 MB of its decompressed body. `options.signal` covers the
 * body too. It resolves for any HTTP status.
 */
export async function fetchBytes(
  url: string,
  options: Options & { signal: AbortSignal },
): Promise<BufferedResponse> {
  const response = await httpClient(url, options);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const sink = new WritableStream<Uint8Array>({
    write(chunk): void {
      byteCount += chunk.length;
      if (byteCount > MAX_RESPONSE_BYTES) {
        throw new RangeError(`response body exceeds ${MAX_RESPONSE_BYTES} bytes`);
      }
      chunks.push(chunk);
    },
  });
  await response.body?.pipeTo(sink, { signal: options.signal });
  return { status: response.status, headers: response.headers, bytes: Buffer.concat(chunks) };
}
