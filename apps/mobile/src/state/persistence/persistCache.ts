import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import {
  createTransform,
  persistReducer,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import * as z from 'zod';
import { parsePersistedText } from './parsePersistedText';

/** Pending writes are also flushed when the app leaves the foreground. */
const CACHE_WRITE_INTERVAL_MS = 30_000;

interface CacheOptions<State> {
  name: string;
  /** Its fields are the ones that are persisted. */
  schema: z.ZodObject;
  /** Reduces the state before it is written, to keep the key under 1 MB. */
  transforms: PersistConfig<State>['transforms'];
}

/** A cache that cannot be read or fails `schema` starts empty, so it needs no migrations. */
export function createCacheConfig<State>({
  name,
  schema,
  transforms,
}: CacheOptions<State>): PersistConfig<State> {
  const storageKey = `cache:${name}`;

  async function getStoredState(): Promise<PersistedState> {
    const text = await AsyncStorage.getItem(storageKey);
    if (text === null) return undefined;
    return {
      ...schema.parse(parsePersistedText(text)),
      _persist: { version: -1, rehydrated: true },
    };
  }

  return {
    key: storageKey,
    keyPrefix: '',
    storage: AsyncStorage,
    whitelist: Object.keys(schema.shape),
    transforms,
    getStoredState,
    throttle: CACHE_WRITE_INTERVAL_MS,
    timeout: 0,
  };
}

/**
 * Persists a slice of remote data, whose state moves under the one field `cache`. redux-persist
 * serialises one field per interval and writes only when none is left, so two fields that change
 * with every score would never be written.
 */
export function persistCache<State>(
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodType<State>,
  trimState: (state: State) => State = (state) => state,
): ReturnType<typeof persistReducer<{ cache: State }>> {
  const config = createCacheConfig<{ cache: State }>({
    name: slice.name,
    schema: z.object({ cache: schema }),
    transforms: [createTransform(trimState, null, { whitelist: ['cache'] })],
  });
  return persistReducer(config, combineReducers({ cache: slice.reducer }));
}
