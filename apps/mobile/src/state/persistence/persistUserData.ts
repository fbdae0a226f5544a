import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import * as z from 'zod';
import { parsePersistedText } from './parsePersistedText';
import type { StorageFailure } from './storageFailureSlice';

/** A change of any user data schema needs a new version, and a migration from the previous one. */
const USER_DATA_VERSION = 1;

const WRITE_RETRY_DELAY_MS = 10_000;

const envelopeSchema = z.object({
  _persist: z.object({ version: z.literal(USER_DATA_VERSION), rehydrated: z.boolean() }),
});

/**
 * Persists a slice under its own key. Stored text is never lost: text that fails to parse is first
 * copied to another key, a key that could not be read is not written until the next launch, and a
 * failed write is repeated.
 */
export function persistUserData<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodType<State>,
  onFailure: (failure: StorageFailure) => void,
): ReturnType<typeof persistReducer<State>> {
  const storageKey = `userData:${slice.name}`;
  let isWritable = false;
  let latestText: string | null = null;

  async function readState(): Promise<PersistedState> {
    const text = await AsyncStorage.getItem(storageKey);
    if (text === null) return undefined;
    try {
      const fields = parsePersistedText(text);
      return { ...schema.parse(fields), ...envelopeSchema.parse(fields) };
    } catch {
      await AsyncStorage.setItem(`invalid:${storageKey}:${Date.now()}`, text);
      onFailure('parseFailed');
      return undefined;
    }
  }

  async function getStoredState(): Promise<PersistedState> {
    try {
      const state = await readState();
      isWritable = true;
      return state;
    } catch {
      onFailure('readFailed');
      return undefined;
    }
  }

  async function setItem(key: string, text: string): Promise<void> {
    if (!isWritable) return;
    latestText = text;
    try {
      await AsyncStorage.setItem(key, text);
    } catch {
      onFailure('writeFailed');
      setTimeout(() => {
        if (text === latestText) void setItem(key, text);
      }, WRITE_RETRY_DELAY_MS);
    }
  }

  return persistReducer(
    {
      key: storageKey,
      keyPrefix: '',
      version: USER_DATA_VERSION,
      storage: { ...AsyncStorage, setItem },
      getStoredState,
      // With a timeout, a slow read starts the slice empty.
      timeout: 0,
    },
    slice.reducer,
  );
}
