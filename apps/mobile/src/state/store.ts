import {
  addListener,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import type { Services } from '@/platform/services';
import { api } from './api/api';
import { selectFollowedTeamIds } from './followedTeams';
import { storageFailed } from './persistence/storageFailureSlice';
import { createRootReducer } from './rootReducer';
import { restoreSession } from './session';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export interface StoreHandle {
  store: AppStore;
  persistor: Persistor;
  /** Resolves once stored state and the session token have been read. */
  ready: Promise<void>;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- AppStore is inferred from it
function createAppStore(services: Services) {
  // redux-persist flushes inside the reducer, where `store.getState()` throws.
  let followedTeamIds: number[] = [];
  const reducer = createRootReducer({
    getFollowedTeamIds: () => followedTeamIds,
    onStorageFailure: (failure): void => void store.dispatch(storageFailed(failure)),
  });
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state, with its 200 lineups, on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
    devTools: false,
  });
  store.subscribe(() => {
    followedTeamIds = selectFollowedTeamIds(store.getState());
  });
  return store;
}

function createStoreHandle(services: Services): StoreHandle {
  const store = createAppStore(services);
  const persistor = persistStore(store);
  // Cache writes are throttled, so a crash would restore the previous account's or round's data.
  store.dispatch(
    addListener({
      matcher: isAnyOf(api.util.resetApiState, api.util.invalidateTags),
      effect: () => void persistor.flush(),
    }),
  );
  const rehydration = new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  return { store, persistor, ready: rehydration.then(() => store.dispatch(restoreSession())) };
}

const storeHandles = new WeakMap<Services, StoreHandle>();

/**
 * Returns the one store of `services`. The UI and the background task can share a JavaScript
 * runtime, where two stores would overwrite each other's persisted state.
 */
export function openStore(services: Services): StoreHandle {
  const storeHandle = storeHandles.get(services) ?? createStoreHandle(services);
  storeHandles.set(services, storeHandle);
  return storeHandle;
}
