import { noop, range } from 'es-toolkit';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createRequestQueue, type Priority } from './requestQueue';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createTestQueue({ concurrency = 1, requestsPerSecond = 100 } = {}) {
  const queue = createRequestQueue({ concurrency, requestsPerSecond });
  onTestFinished(queue.close);
  const startedIds: string[] = [];
  const addRequest = (requestId: string, priority: Priority, durationMs = 10) => {
    const runTask = () => {
      startedIds.push(requestId);
      return new Promise((resolve) => setTimeout(resolve, durationMs));
    };
    const result = queue.add(runTask, { requestId, priority });
    result.catch(noop);
    return result;
  };
  return { queue, startedIds, addRequest };
}

test('starts waiting requests in order of priority', async () => {
  const { startedIds, addRequest } = createTestQueue();
  addRequest('running', 'bulk');
  addRequest('prefetch', 'prefetch');
  addRequest('bulk', 'bulk');
  addRequest('interactive', 'interactive');

  await vi.advanceTimersByTimeAsync(100);

  expect(startedIds).toEqual(['running', 'interactive', 'bulk', 'prefetch']);
});

test('starts an urgent request while reads use all concurrency and rate', () => {
  const { startedIds, addRequest } = createTestQueue({ requestsPerSecond: 1 });
  addRequest('slow read', 'interactive', 8000);
  addRequest('save', 'urgent');

  expect(startedIds).toEqual(['slow read', 'save']);
});

test('starts a poll while slow urgent requests use all of their concurrency', () => {
  const { startedIds, addRequest } = createTestQueue();
  for (const index of range(40)) addRequest(`token refresh ${index}`, 'urgent', 8000);
  addRequest('poll', 'shared');

  expect(startedIds.slice(-2)).toEqual(['token refresh 31', 'poll']);
});

test('starts no more reads in a second than the rate cap', async () => {
  const { startedIds, addRequest } = createTestQueue({ concurrency: 10, requestsPerSecond: 2 });
  for (const requestId of ['a', 'b', 'c']) addRequest(requestId, 'bulk');

  await vi.advanceTimersByTimeAsync(999);

  expect(startedIds).toEqual(['a', 'b']);
});

test('raises the priority of a waiting request', async () => {
  const { queue, startedIds, addRequest } = createTestQueue();
  addRequest('running', 'bulk');
  addRequest('bulk', 'bulk');
  addRequest('prefetch', 'prefetch');

  queue.raisePriority('running', 'interactive');
  queue.raisePriority('prefetch', 'interactive');
  await vi.advanceTimersByTimeAsync(100);

  expect(startedIds).toEqual(['running', 'prefetch', 'bulk']);
});

test('drops a request that has waited too long, without sending it', async () => {
  const { startedIds, addRequest } = createTestQueue();
  addRequest('running', 'bulk', 10_000);
  const result = addRequest('search', 'interactive');

  await vi.advanceTimersByTimeAsync(11_000);

  await expect(result).rejects.toThrow('queued for over 9000 ms');
  expect(startedIds).toEqual(['running']);
});

test('rejects only the priority whose queue is full', async () => {
  const { startedIds, addRequest } = createTestQueue();
  for (const index of range(2001)) addRequest(`team ${index}`, 'prefetch');

  await expect(addRequest('excess', 'prefetch')).rejects.toThrow('2000 prefetch requests');
  addRequest('search', 'interactive');
  await vi.advanceTimersByTimeAsync(15);

  expect(startedIds).toEqual(['team 0', 'search']);
});
