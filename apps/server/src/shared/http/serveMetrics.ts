import { Hono } from 'hono';
import { collectDefaultMetrics, type Registry } from 'prom-client';
import { listenOnPort, type HttpListener } from './listen';

export function serveMetrics(metrics: Registry, port: number): Promise<HttpListener> {
  collectDefaultMetrics({ register: metrics });
  const app = new Hono().get('/metrics', async (context) =>
    context.body(await metrics.metrics(), 200, { 'Content-Type': metrics.contentType }),
  );
  return listenOnPort(app.fetch, port);
}
