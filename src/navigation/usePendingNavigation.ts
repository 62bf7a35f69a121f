import {useEffect} from 'react';

import {useAppDispatch, useAppSelector} from '../hooks/store';
import type {NavigationTarget} from '../services/navigationTarget';
import {
  navigationHandled,
  selectPendingTarget,
} from '../state/navigation/slice';
import type {RootScreenProps} from './routes';

type RootNavigation = RootScreenProps<'Tabs'>['navigation'];

function openTarget(
  navigation: RootNavigation,
  target: NavigationTarget,
): void {
  switch (target.screen) {
    case 'SetDetails':
      return navigation.navigate('SetDetails', {setId: target.setId});
    case 'Proximity':
      return navigation.navigate(
        'Proximity',
        {friendUid: target.friendUid},
        {pop: true},
      );
    case 'LineupChanges':
      return navigation.navigate('LineupChanges', undefined, {pop: true});
    default:
      return navigation.navigate('Tabs', {screen: target.screen}, {pop: true});
  }
}

/** Opens the target of `navigationRequested`. The map slice applies a target's `selection` itself. */
export function usePendingNavigation(navigation: RootNavigation): void {
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectPendingTarget);
  useEffect(() => {
    if (target) {
      openTarget(navigation, target);
      dispatch(navigationHandled());
    }
  }, [target, navigation, dispatch]);
}
