import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {ServicesContext} from './hooks/useServices';
import type {Services} from './services/services';
import type {AppStore} from './state/store';
import {ThemeProvider} from './theme/ThemeProvider';

interface AppProvidersProps {
  store: AppStore;
  services: Services;
  children: ReactNode;
}

export function AppProviders({
  store,
  services,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemeProvider>{children}</ThemeProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
