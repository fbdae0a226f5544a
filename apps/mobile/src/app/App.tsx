import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import type { Services } from '@/platform/services';
import { ServicesContext } from '@/platform/ServicesContext';
import { AppProviders } from '@/providers/AppProviders';
import { openStore } from '@/state';
import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  services: Services;
  /** Called once the first screen is mounted with the stored state. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps): ReactElement | null {
  const { store, ready } = openStore(services);
  const [isStoreReady, setIsStoreReady] = useState(false);
  useEffect(() => void ready.then(() => setIsStoreReady(true)), [ready]);

  if (!isStoreReady) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppProviders>
          <RootNavigator onReady={onReady} />
        </AppProviders>
      </Provider>
    </ServicesContext>
  );
}
