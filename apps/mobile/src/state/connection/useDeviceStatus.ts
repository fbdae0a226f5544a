import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
  refresh as refreshNetInfo,
} from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Persistor } from 'redux-persist';
import { useAppStore } from '../hooks';
import {
  foregroundChanged,
  onlineChanged,
  selectIsInForeground,
  selectIsOnline,
} from './connectionSlice';

/** Mirrors connectivity and the foreground state in the store, and flushes storage on leaving. */
export function useDeviceStatus(persistor: Persistor): void {
  const store = useAppStore();

  useEffect(() => {
    // NetInfo's reachability test would send requests to a third party's host.
    configureNetInfo({ reachabilityShouldRun: () => false });
    // iOS mounts the app for a background task too.
    store.dispatch(foregroundChanged(AppState.currentState !== 'background'));

    return setupListeners(store.dispatch, (dispatch, actions) => {
      const removeNetworkListener = addNetworkListener(({ isConnected }) => {
        const isOnline = isConnected !== false;
        if (isOnline === selectIsOnline(store.getState())) return;
        dispatch(onlineChanged(isOnline));
        dispatch(isOnline ? actions.onOnline() : actions.onOffline());
      });
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'active') void persistor.flush();
        const isInForeground = status !== 'background';
        if (isInForeground === selectIsInForeground(store.getState())) return;
        dispatch(foregroundChanged(isInForeground));
        dispatch(isInForeground ? actions.onFocus() : actions.onFocusLost());
        // iOS reports no network change to a suspended app.
        if (isInForeground) void refreshNetInfo();
      });
      return () => {
        removeNetworkListener();
        subscription.remove();
      };
    });
  }, [persistor, store]);
}
