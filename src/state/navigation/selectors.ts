import type {RouteName} from '../../navigation/routes';
import {selectDisplayName, selectIsDeletionPending} from '../account/selectors';
import {selectIsForeground} from '../device/slice';
import {selectPack} from '../festival/selectors';
import type {RootState} from '../types';

/** The route that the user is looking at; null while the app is in the background. */
export function selectVisibleRouteName(state: RootState): RouteName | null {
  return selectIsForeground(state) ? state.navigation.focusedRouteName : null;
}

export type AppPhase =
  'firstLaunch' | 'pickingFestival' | 'festival' | 'deletingAccount';

export function selectAppPhase(state: RootState): AppPhase {
  if (selectIsDeletionPending(state)) {
    return 'deletingAccount';
  }
  if (selectDisplayName(state) === null) {
    return 'firstLaunch';
  }
  return selectPack(state) ? 'festival' : 'pickingFestival';
}
