import { useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ServicesContext } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { LocaleProvider } from './localization';
import { AppNavigator } from './navigation/AppNavigator';
import { ErrorScreen } from './screens/ErrorScreen';
import type { Services } from './services';
import { createStore } from './store/createStore';
import { startBackgroundTasks } from './store/startBackgroundTasks';
import { loadStoredState, type StoredState } from './store/storedState';

interface AppProps {
  services: Services;
}

/** Needs safe area insets from its parent. */
export function App({ services }: AppProps) {
  const loadState = () => loadStoredState(services.storage);
  const [loadResult, setLoadResult] = useState(loadState);

  // Without a store nothing can write, so data that failed to load stays as it is.
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        {'error' in loadResult ? (
          <LocaleProvider setting="system">
            <ErrorScreen
              error={loadResult.error}
              onRetry={() => setLoadResult(loadState)}
            />
          </LocaleProvider>
        ) : (
          <LoadedApp services={services} storedState={loadResult.state} />
        )}
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function LoadedApp({
  services,
  storedState,
}: AppProps & { storedState?: StoredState }) {
  const [store] = useState(() => createStore(services, storedState));
  useEffect(() => startBackgroundTasks(store, services), [services, store]);
  return (
    <Provider store={store}>
      <LocalizedNavigator />
    </Provider>
  );
}

function LocalizedNavigator() {
  const localeSetting = useAppSelector(state => state.settings.locale);
  return (
    <LocaleProvider setting={localeSetting}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppNavigator />
      </ErrorBoundary>
    </LocaleProvider>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return <ErrorScreen error="crashed" onRetry={resetErrorBoundary} />;
}
