import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetchResponse, type Transport } from './sendRequest';

interface EventStreamOptions {
  path: string;
  /** A connection that stays silent for this long is aborted: mobile networks drop them unannounced. */
  idleTimeoutMs: number;
  signal: AbortSignal;
  /** Awaited before the next message is delivered. */
  onMessage: (message: EventSourceMessage) => Promise<void>;
}

/** Reads one connection of server-sent events. Resolves when the server ends it, else rejects. */
export async function readEventStream(
  transport: Transport,
  { path, idleTimeoutMs, signal, onMessage }: EventStreamOptions,
): Promise<void> {
  const controller = new AbortController();
  const abortConnection = (): void => controller.abort();
  let idleTimer = setTimeout(abortConnection, idleTimeoutMs);
  signal.addEventListener('abort', abortConnection);
  try {
    const request = { path, headers: { Accept: 'text/event-stream' } };
    const response = await fetchResponse(transport, request, controller.signal);
    if (!response.ok || !response.body) throw new Error(`${path} returned HTTP ${response.status}`);

    const messages: EventSourceMessage[] = [];
    const parser = createParser({ onEvent: (message) => messages.push(message) });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortConnection, idleTimeoutMs);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      for (const message of messages.splice(0)) await onMessage(message);
    }
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortConnection);
    abortConnection();
  }
}
