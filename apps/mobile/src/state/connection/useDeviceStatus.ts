import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Persistor } from 'redux-persist';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useAppDispatch, useAppStore } from '../hooks';
import { foregroundChanged, onlineChanged, selectIsOnline } from './connectionSlice';

/** Mirrors connectivity and the foreground state in the store, and flushes storage on leaving. */
export function useDeviceStatus(persistor: Persistor): void {
  const store = useAppStore();
  const dispatch = useAppDispatch();

  useEffect(() => {
    // NetInfo's reachability test would send requests to a third party's host.
    configureNetInfo({ reachabilityShouldRun: () => false });
    return setupListeners(dispatch, (_, { onOnline, onOffline }) =>
      addNetworkListener(({ isConnected }) => {
        const isOnline = isConnected !== false;
        if (isOnline === selectIsOnline(store.getState())) return;
        dispatch(onlineChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      }),
    );
  }, [dispatch, store]);

  useEffect(() => {
    // iOS mounts the app for a background task too.
    dispatch(foregroundChanged(AppState.currentState !== 'background'));
    const subscription = AppState.addEventListener('change', (status) => {
      dispatch(foregroundChanged(status !== 'background'));
      if (status !== 'active') void persistor.flush();
    });
    return () => subscription.remove();
  }, [dispatch, persistor]);
}
