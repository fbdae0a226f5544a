import type { Writable } from 'node:stream';
import { STREAM_HEARTBEAT_INTERVAL_MS } from '@parciometro/contract';
import { Gauge, type Registry } from 'prom-client';
import type { LiveRound } from './liveRound';
import { formatChangeMessages, formatStatusMessage } from './streamMessages';

/** Bytes that the socket has not accepted, beyond the operating system's own buffer. */
const MAX_BUFFERED_BYTES = 64 * 1024;

/** Sends each change of the live round to every client of this replica. */
export interface ScoreStream {
  addClient: (client: Writable) => void;
  countClients: () => number;
  /** Ends every stream, now and on connection, so that clients move to another replica. */
  close: () => void;
}

interface ScoreStreamDependencies {
  liveRound: Pick<LiveRound, 'requireState' | 'subscribe'>;
  metrics: Registry;
}

export function createScoreStream({ liveRound, metrics }: ScoreStreamDependencies): ScoreStream {
  const clients = new Set<Writable>();
  const clientGauge = new Gauge({
    name: 'parciometro_open_streams',
    help: 'Clients connected to GET /scores/stream',
    registers: [metrics],
  });
  let isClosed = false;

  function broadcastMessages(messages: string): void {
    if (messages === '') return;
    const bytes = Buffer.from(messages);
    for (const client of clients) {
      if (client.writableLength > MAX_BUFFERED_BYTES) client.destroy();
      else client.write(bytes);
    }
  }

  const formatCurrentStatus = (): string => formatStatusMessage(liveRound.requireState().snapshot);
  const unsubscribe = liveRound.subscribe((state, previous) => {
    if (previous) broadcastMessages(formatChangeMessages(state, previous));
  });
  const heartbeatTimer = setInterval(() => {
    if (clients.size > 0) broadcastMessages(formatCurrentStatus());
  }, STREAM_HEARTBEAT_INTERVAL_MS);

  function addClient(client: Writable): void {
    if (isClosed) {
      client.end();
      return;
    }
    client.write(formatCurrentStatus());
    clients.add(client);
    clientGauge.inc();
    client.once('close', () => {
      clients.delete(client);
      clientGauge.dec();
    });
  }

  function close(): void {
    isClosed = true;
    unsubscribe();
    clearInterval(heartbeatTimer);
    for (const client of clients) client.end();
  }

  return { addClient, countClients: () => clients.size, close };
}
