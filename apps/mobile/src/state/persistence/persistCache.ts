import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import {
  createTransform,
  persistReducer,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import type * as z from 'zod';
import { parsePersistedText } from './parsePersistedText';

/** Pending writes are also flushed when the app leaves the foreground. */
const CACHE_WRITE_INTERVAL_MS = 30_000;

interface CacheOptions<Value> {
  name: string;
  /**
   * The one field that is persisted. redux-persist serialises one field per interval and writes
   * only when none is left, so two fields that keep changing would never be written.
   */
  field: string;
  schema: z.ZodType;
  /** Reduces the value before it is written, to keep the key under 1 MB. */
  trimValue: (value: Value) => unknown;
}

/** A cache that cannot be read or fails `schema` starts empty, so it needs no migrations. */
export function createCacheConfig<State, Value>({
  name,
  field,
  schema,
  trimValue,
}: CacheOptions<Value>): PersistConfig<State> {
  const storageKey = `cache:${name}`;

  async function getStoredState(): Promise<PersistedState> {
    const text = await AsyncStorage.getItem(storageKey);
    if (text === null) return undefined;
    const value = schema.parse(parsePersistedText(text)[field]);
    return { [field]: value, _persist: { version: -1, rehydrated: true } };
  }

  return {
    key: storageKey,
    keyPrefix: '',
    storage: AsyncStorage,
    whitelist: [field],
    transforms: [createTransform(trimValue, null, { whitelist: [field] })],
    getStoredState,
    throttle: CACHE_WRITE_INTERVAL_MS,
    timeout: 0,
  };
}

/** Persists a slice of remote data, whose state moves under `cache`. */
export function persistCache<State>(
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodType<State>,
  trimValue: (state: State) => State = (state) => state,
): ReturnType<typeof persistReducer<{ cache: State }>> {
  return persistReducer<{ cache: State }>(
    createCacheConfig({ name: slice.name, field: 'cache', schema, trimValue }),
    combineReducers({ cache: slice.reducer }),
  );
}
