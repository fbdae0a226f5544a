import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import type { Services } from '@/platform/services';
import { ServicesContext } from '@/platform/ServicesContext';
import { AppProviders } from '@/providers/AppProviders';
import { openStore } from '@/state';
import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  services: Services;
  /** Called once the first screen, or the error boundary in its place, is mounted. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps): ReactElement | null {
  const { store, ready } = openStore(services);
  const [isStoreReady, setIsStoreReady] = useState(false);
  useEffect(() => void ready.then(() => setIsStoreReady(true)), [ready]);
  useEffect(() => {
    if (isStoreReady) onReady?.();
  }, [isStoreReady, onReady]);

  if (!isStoreReady) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppProviders>
          <RootNavigator />
        </AppProviders>
      </Provider>
    </ServicesContext>
  );
}
