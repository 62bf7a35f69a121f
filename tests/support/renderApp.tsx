import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';

import {App} from '../../src/App';
import {AppProviders} from '../../src/AppProviders';
import {OverlayHost} from '../../src/components/OverlayHost';
import {installFakeFrames, renderPendingFrames} from './fakeFrames';
import {advanceTime} from './testApp';

const Stack = createNativeStackNavigator();

beforeEach(installFakeFrames);

/** `advanceTime` for a rendered app. It also completes incremental renders. */
export async function advanceRenderedTime(durationMs = 0) {
  await act(() => advanceTime(durationMs));
  await renderPendingFrames();
}

/** Renders the whole app on the store and services of `launchApp` or `launchAppAtFestival`. */
export async function renderApp({store, services}) {
  render(<App store={store} services={services} />);
  await advanceRenderedTime();
}

/** Renders one element as the only screen. */
export async function renderWithProviders(element, {store, services}) {
  render(
    <AppProviders store={store} services={services}>
      <NavigationContainer>
        <OverlayHost>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name="Subject">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    </AppProviders>,
  );
  await advanceRenderedTime();
}
