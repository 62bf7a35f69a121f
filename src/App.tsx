import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {AppProviders} from './AppProviders';
import {RootNavigator} from './navigation/RootNavigator';
import {RecoveryScreen} from './screens/recovery/RecoveryScreen';
import type {Services} from './services/services';
import type {AppStore} from './state/store';

interface AppProps {
  store: AppStore;
  services: Services;
}

export function App({store, services}: AppProps): ReactElement {
  function handleRenderError(error: unknown): void {
    services.crashReporter.reportError(error, 'render');
    services.display.hideSplash();
  }

  return (
    <AppProviders store={store} services={services}>
      <ErrorBoundary
        FallbackComponent={RecoveryScreen}
        onError={handleRenderError}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
