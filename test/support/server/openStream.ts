import { EventSourceParserStream } from 'eventsource-parser/stream';
import { onTestFinished } from 'vitest';

/** Collects the messages of GET /scores/stream until the test ends. */
export async function openStream(serverUrl: string) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const response = await fetch(`${serverUrl}/scores/stream`, { signal: controller.signal });
  if (!response.ok || !response.body) throw new Error(`stream status is ${response.status}`);

  const messages: { event?: string; data: string }[] = [];
  const hasEndedCleanly = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .pipeTo(new WritableStream({ write: (message) => void messages.push(message) }))
    .then(
      () => true,
      () => false,
    );

  /** The parsed data of each message named `name` so far. */
  const listMessages = (name: 'status' | 'delta' | 'events') =>
    messages.filter(({ event }) => event === name).map(({ data }) => JSON.parse(data));

  return { listMessages, hasEndedCleanly };
}
