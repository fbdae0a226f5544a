import { PassThrough, Writable } from 'node:stream';
import { buildSnapshot } from '@parciometro/builders';
import { STREAM_HEARTBEAT_INTERVAL_MS } from '@parciometro/contract';
import { noop } from 'es-toolkit';
import { Registry } from 'prom-client';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createScoreStream, type ScoreStream } from './scoreStream';

const STATUS_MESSAGE = 'event: status\ndata: {"snapshotVersion":1,"staleSince":null}\n\n';

let stream: ScoreStream;

beforeEach(() => {
  vi.useFakeTimers();
  const requireState = vi.fn().mockReturnValue({ snapshot: buildSnapshot() });
  const liveRound = { requireState, subscribe: () => noop };
  stream = createScoreStream({ liveRound, metrics: new Registry() });
});

afterEach(() => {
  stream.close();
  vi.useRealTimers();
});

test('sends the status on connection and as the heartbeat', () => {
  const client = new PassThrough({ encoding: 'utf8' });
  stream.addClient(client);

  vi.advanceTimersByTime(STREAM_HEARTBEAT_INTERVAL_MS);

  expect(client.read()).toBe(STATUS_MESSAGE.repeat(2));
});

test('drops a stalled client and keeps one that reads', () => {
  const stalledClient = new Writable({ write: noop });
  const readingClient = new Writable({ write: (_chunk, _encoding, callback) => callback() });
  stream.addClient(stalledClient);
  stream.addClient(readingClient);

  vi.advanceTimersByTime(2000 * STREAM_HEARTBEAT_INTERVAL_MS);

  expect([stalledClient.destroyed, readingClient.destroyed]).toEqual([true, false]);
});

test('ends a client that connects during shutdown', () => {
  const client = new PassThrough();
  stream.close();

  stream.addClient(client);

  expect(client.writableEnded).toBe(true);
});
