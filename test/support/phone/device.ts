import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { act, configure } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const START_TIME = new Date('2026-08-23T20:22:00.000Z');

const networkListeners = new Set<(state: { isConnected: boolean }) => void>();
const appStateListeners = new Set<(status: AppStateStatus) => void>();
let isConnected = true;

configure({ asyncUtilTimeout: 3_000 });

beforeEach(async () => {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  jest.clearAllTimers();
  await AsyncStorage.clear();

  isConnected = true;
  jest.mocked(addNetworkListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ isConnected });
    return () => networkListeners.delete(listener);
  });

  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function isDeviceOnline(): boolean {
  return isConnected;
}

/** Runs the timers of the next `durationMs` of fake time, and the requests that they start. */
export async function advanceTime(durationMs: number): Promise<void> {
  // React applies effects when `act` ends, and a poll's effect schedules the next poll.
  const stepMs = Math.max(1_000, durationMs / 600);
  let remainingMs = durationMs;
  do {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function setOnline(isOnline: boolean): Promise<void> {
  isConnected = isOnline;
  act(() => networkListeners.forEach((listener) => listener({ isConnected })));
  await advanceTime(0);
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime(0);
}
