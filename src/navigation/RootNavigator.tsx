import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {type ReactElement, useDeferredValue} from 'react';

import {OverlayHost} from '../components/OverlayHost';
import {useAppDispatch, useAppSelector} from '../hooks/store';
import {useServices} from '../hooks/useServices';
import {selectIsLaunched} from '../state/device/slice';
import {selectFestivalId} from '../state/festival/selectors';
import {selectAppPhase} from '../state/navigation/selectors';
import {routeFocused} from '../state/navigation/slice';
import {useTheme} from '../theme/useTheme';
import {RootStack} from './RootStack';
import type {RootStackParamList} from './routes';

function PhaseNavigator(): ReactElement {
  const {colors, isDark} = useTheme();
  const {display} = useServices();
  const dispatch = useAppDispatch();
  const latestPhase = useAppSelector(selectAppPhase);
  const deferredPhase = useDeferredValue(latestPhase);
  // The tabs mount in a background render, but must unmount at once: they cannot render without a festival.
  const phase = latestPhase === 'festival' ? deferredPhase : latestPhase;
  const festivalId = useAppSelector(selectFestivalId);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };

  function reportFocusedRoute(): void {
    dispatch(routeFocused(navigationRef.getCurrentRoute()?.name ?? null));
  }

  function handleReady(): void {
    reportFocusedRoute();
    display.hideSplash();
  }

  // The key discards the history, scroll offsets and open sheets of the previous phase or festival.
  return (
    <NavigationContainer
      key={phase === 'festival' ? festivalId : phase}
      ref={navigationRef}
      theme={navigationTheme}
      onReady={handleReady}
      onStateChange={reportFocusedRoute}>
      <OverlayHost>
        <RootStack phase={phase} />
      </OverlayHost>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement | null {
  const isLaunched = useAppSelector(selectIsLaunched);
  return isLaunched ? <PhaseNavigator /> : null;
}
