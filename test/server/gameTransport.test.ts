import { Hono, type Handler } from 'hono';
import { Registry } from 'prom-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createGameTransport } from '../../apps/server/src/game/transport';
import { serveApp } from '../../dev/listen';

const READ = { path: '/partidas', priority: 'urgent' } as const;

async function startTransport(handler: Handler) {
  const handleRequest = vi.fn(handler);
  const game = await serveApp(new Hono().all('*', handleRequest));
  const limits = { gameConcurrency: 2, gameRequestsPerSecond: 100, gameTimeoutMs: 20_000 };
  const config = { ...limits, gameApiUrl: game.url };
  const { send } = createGameTransport({ config, metrics: new Registry() });
  onTestFinished(() => game.stop());
  return { send, handleRequest, gameUrl: game.url };
}

function buildRateLimitResponse(retryAfterSeconds: number) {
  return new Response(null, { status: 429, headers: { 'Retry-After': `${retryAfterSeconds}` } });
}

test('resolves a 4xx response with its body', async () => {
  const { send } = await startTransport(({ json }) => json({ mensagem: 'Não autorizado' }, 401));

  expect(await send(READ)).toEqual({ status: 401, body: { mensagem: 'Não autorizado' } });
});

test('reports maintenance when the market status replaces the resource', async () => {
  const { send } = await startTransport(({ json }) => json({ status_mercado: 4 }));

  await expect(send(READ)).rejects.toMatchObject({ code: 'maintenance', status: 503 });
});

test('times out on a body that stalls after the headers', async () => {
  const body = new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from('{')) });
  const { send } = await startTransport(() => new Response(body));

  await expect(send({ ...READ, timeoutMs: 200 })).rejects.toThrow('timeout after 200 ms');
});

test('rejects a body over 5 MB', async () => {
  const { send } = await startTransport(({ json }) => json('x'.repeat(5_000_000)));

  await expect(send(READ)).rejects.toThrow('exceeds 5000000 bytes');
});

test('sends no request of any priority during a long Retry-After', async () => {
  const { send, handleRequest } = await startTransport(() => buildRateLimitResponse(60));

  await expect(send({ ...READ, priority: 'bulk' })).rejects.toThrow('Retry-After');
  await expect(send(READ)).rejects.toMatchObject({ code: 'game_unavailable' });

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('repeats a read once a short Retry-After has ended', async () => {
  let resumeAtMs: number | undefined;
  const { send, handleRequest } = await startTransport(({ json }) => {
    resumeAtMs ??= Date.now() + 1000;
    return Date.now() < resumeAtMs ? buildRateLimitResponse(1) : json([]);
  });

  expect(await send(READ)).toEqual({ status: 200, body: [] });
  expect(handleRequest).toHaveBeenCalledTimes(2);
});

test('never repeats a POST', async () => {
  const { send, handleRequest } = await startTransport(() => buildRateLimitResponse(0));

  await expect(send({ ...READ, method: 'POST', json: {} })).rejects.toThrow('HTTP status 429');
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('keeps reading while a sign-in endpoint is rate-limited', async () => {
  const { send, gameUrl } = await startTransport(({ req, json }) =>
    req.path === '/token' ? buildRateLimitResponse(60) : json([]),
  );
  await expect(send({ url: `${gameUrl}/token`, priority: 'interactive' })).rejects.toThrow();

  expect((await send(READ)).status).toBe(200);
});
