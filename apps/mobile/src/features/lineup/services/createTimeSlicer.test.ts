import { createTimeSlicer } from './createTimeSlicer';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test('continues without a timer within the time slice', async () => {
  const yieldControl = createTimeSlicer();
  jest.advanceTimersByTime(7);

  await expect(yieldControl()).resolves.toBeUndefined();
});

test('lets a pending timer run once the time slice has elapsed', async () => {
  const events: string[] = [];
  const yieldControl = createTimeSlicer();
  jest.advanceTimersByTime(8);
  setTimeout(() => events.push('timer'), 0);

  void yieldControl().then(() => events.push('continuation'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['timer', 'continuation']);
});
