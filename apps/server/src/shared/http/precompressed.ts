import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { RouteConfig } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import type * as z from 'zod';
import { describeJsonResponses, type AppEnvironment, type Router } from './router';

/** In order of preference, whatever the client's order. */
const ENCODINGS = ['br', 'gzip'] as const;

/** A phone revalidates on each read; a shared cache may reuse the response for one second. */
const CACHE_CONTROL = 'max-age=0, s-maxage=1';

/** Brotli's best quality costs about 2 ms per kB, so a larger body gets the fast one. */
const MAX_BEST_QUALITY_BYTES = 64_000;
const FAST_BROTLI_QUALITY = 6;

interface Representation {
  body: Uint8Array<ArrayBuffer>;
  headers: Record<string, string>;
}

/** A JSON value that is serialised, compressed and tagged once for all requests. */
export interface PrecompressedJson {
  /** The ETag without `W/`, as weak comparison needs it. */
  opaqueTag: string;
  notModifiedHeaders: Record<string, string>;
  uncompressed: Representation;
  compressed: ReadonlyMap<string, Representation>;
}

function computeEtag(body: Buffer): string {
  return `W/"${createHash('sha1').update(body).digest('base64url')}"`;
}

async function compressBody(body: Buffer, encoding: (typeof ENCODINGS)[number]): Promise<Buffer> {
  if (encoding === 'gzip') return promisify(gzip)(body, { level: constants.Z_BEST_COMPRESSION });
  const quality =
    body.length > MAX_BEST_QUALITY_BYTES ? FAST_BROTLI_QUALITY : constants.BROTLI_MAX_QUALITY;
  return promisify(brotliCompress)(body, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } });
}

/** Default `etag`: a hash of the body. */
export async function precompressJson(value: unknown, etag?: string): Promise<PrecompressedJson> {
  const body = Buffer.from(JSON.stringify(value));
  const notModifiedHeaders = {
    ETag: etag ?? computeEtag(body),
    'Cache-Control': CACHE_CONTROL,
    Vary: 'Accept-Encoding',
  };
  const headers = { ...notModifiedHeaders, 'Content-Type': 'application/json' };
  const entries = ENCODINGS.map(async (encoding): Promise<[string, Representation]> => {
    const bytes = new Uint8Array(await compressBody(body, encoding));
    return [encoding, { body: bytes, headers: { ...headers, 'Content-Encoding': encoding } }];
  });
  return {
    opaqueTag: notModifiedHeaders.ETag.replace('W/', ''),
    notModifiedHeaders,
    uncompressed: { body, headers },
    compressed: new Map(await Promise.all(entries)),
  };
}

function selectEncoding(context: Context): string {
  return accepts(context, {
    header: 'Accept-Encoding',
    supports: [...ENCODINGS],
    default: 'identity',
    match: (accepted, options) =>
      options.supports.find((name) => accepted.some(({ type, q }) => type === name && q > 0)) ??
      options.default,
  });
}

export function sendPrecompressed(
  context: Context<AppEnvironment>,
  json: PrecompressedJson,
): Response {
  if (context.req.header('If-None-Match')?.includes(json.opaqueTag)) {
    return new Response(null, { status: 304, headers: json.notModifiedHeaders });
  }
  const { body, headers } = json.compressed.get(selectEncoding(context)) ?? json.uncompressed;
  return new Response(body, { headers });
}

/** Adds a route that responds through `sendPrecompressed` to the OpenAPI document. */
export function documentPrecompressedRoute(
  router: Router,
  { schema, ...route }: Pick<RouteConfig, 'path' | 'summary'> & { schema: z.ZodType },
): void {
  router.openAPIRegistry.registerPath({
    ...route,
    method: 'get',
    responses: { ...describeJsonResponses(schema), 304: { description: 'The ETag is current' } },
  });
}
