import {positionReceived} from '../../src/state/location/slice';
import {routeFocused} from '../../src/state/navigation/slice';
import {buildLocationFix} from './sharingApp';
import {advanceTime} from './testApp';

export function moveUser({store}, point) {
  store.dispatch(positionReceived({accuracyM: 5, at: Date.now(), ...point}));
}

/** Opens the Map and delivers fixes, each of which needs only `uid`, `lat` and `lng`. */
export async function showFriendFixes({store, services}, fixes) {
  store.dispatch(routeFocused('Map'));
  services.fixes.watchFriendFixes.emitValue(
    fixes.map(fix => buildLocationFix({stageId: null, ...fix})),
  );
  await advanceTime();
}
