import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const ALL_INTERFACES = '0.0.0.0';

export interface ListenOptions {
  /** 0 selects an ephemeral port. */
  port?: number;
  hostname?: string;
}

export interface HttpService {
  /** The loopback address of the service. */
  url: string;
  stop: () => Promise<void>;
}

export async function startHttpService(
  listener: RequestListener,
  { port = 0, hostname = LOOPBACK_ADDRESS }: ListenOptions = {},
): Promise<HttpService> {
  const server = createServer(listener).listen(port, hostname);
  await once(server, 'listening');
  // A listening TCP server always reports an AddressInfo.
  const address = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_ADDRESS}:${address.port}`,
    stop: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function serveApp(app: Hono, options?: ListenOptions): Promise<HttpService> {
  // Tests share a process with the server, whose game client needs the native Request and Response.
  const listener = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  return startHttpService((request, response) => void listener(request, response), options);
}
