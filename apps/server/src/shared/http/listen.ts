import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { waitAtMost } from '../jobs';

/** Longer than the phone's poll period and the usual idle timeout of a load balancer (60 s). */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Thousands of phones reconnect at once when another replica stops. */
const CONNECTION_BACKLOG = 4_096;
const DRAIN_TIMEOUT_MS = 8_000;
const DRAIN_CHECK_INTERVAL_MS = 20;

export interface HttpListener {
  url: string;
  /** Refuses new connections, and gives requests in progress 8 seconds to finish. */
  close: () => Promise<void>;
}

export async function listenOnPort(
  fetchHandler: Parameters<typeof getRequestListener>[0],
  port: number,
): Promise<HttpListener> {
  const handleRequest = getRequestListener(fetchHandler);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  await once(server.listen({ port, backlog: CONNECTION_BACKLOG }), 'listening');

  async function close(): Promise<void> {
    // `server.close` leaves a keep-alive connection open if it becomes idle later.
    const timer = setInterval(() => server.closeIdleConnections(), DRAIN_CHECK_INTERVAL_MS);
    await waitAtMost(once(server.close(), 'close'), DRAIN_TIMEOUT_MS);
    clearInterval(timer);
    server.closeAllConnections();
  }

  // `address()` is a string only for a pipe, and null only before listening.
  const address = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${address.port}`, close };
}
