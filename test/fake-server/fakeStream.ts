export interface FakeStream {
  openConnection: (signal: AbortSignal) => Response;
  send: (event: string, data: unknown) => void;
  closeConnections: () => void;
  countConnections: () => number;
}

export function createFakeStream(): FakeStream {
  const connections = new Set<ReadableStreamDefaultController<Uint8Array>>();
  return {
    openConnection(signal) {
      const body = new ReadableStream<Uint8Array>({
        start(connection) {
          connections.add(connection);
          signal.addEventListener(
            'abort',
            () => connections.delete(connection) && connection.error(signal.reason),
          );
        },
      });
      return new Response(body, { headers: { 'Content-Type': 'text/event-stream' } });
    },
    send(event, data) {
      const message = new TextEncoder().encode(
        `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`,
      );
      connections.forEach((connection) => connection.enqueue(message));
    },
    closeConnections() {
      connections.forEach((connection) => connection.close());
      connections.clear();
    },
    countConnections: () => connections.size,
  };
}
