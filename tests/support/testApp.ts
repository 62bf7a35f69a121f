import {createFakeDeviceServices} from '../../dev/fakes/fakeDeviceServices';
import {createClock} from '../../src/services/clock';
import {displayNameChanged} from '../../src/state/account/slice';
import {openFestival} from '../../src/state/festival/thunks';
import {createStore} from '../../src/state/store';
import {createBackendStubs} from './backendStubs';
import {buildFestivalPack, parseTime} from './festivalBuilders';
import {buildFriendLink, buildUser} from './userBuilders';

const DEFAULT_TIME_MS = parseTime('19:00');
const runningStores = [];

// Importing this module puts a test file on fake timers, at 19:00 on the festival's Saturday.
beforeEach(() => {
  jest.useFakeTimers({now: DEFAULT_TIME_MS});
});

afterEach(() => {
  runningStores.splice(0).forEach(store => store.stopListeners());
});

/** Runs due timers and the promises that they start. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function createTestServices() {
  return {
    ...createFakeDeviceServices(),
    ...createBackendStubs(),
    // On fake timers, a test that awaits a download would never reach the next task.
    clock: {...createClock(), waitForNextTask: async () => {}},
    crashReporter: {reportError: jest.fn()},
    OnlineMapView: null,
  };
}

/** Starts the real store, with its listeners, on whatever `services.storage` holds. */
export async function launchApp(services = createTestServices()) {
  const store = createStore(services);
  runningStores.push(store);
  await advanceTime();
  return {store, services};
}

/** Ends the process without a flush and starts another on the same storage. */
export async function relaunchApp({store, services}) {
  await advanceTime();
  store.stopListeners();
  return launchApp(services);
}

/** A signed-in user named Alex who has downloaded `pack` and is friends with `friends`. */
export async function launchAppAtFestival({
  pack = buildFestivalPack(),
  friends = [],
  nowMs = DEFAULT_TIME_MS,
  services = createTestServices(),
} = {}) {
  jest.setSystemTime(nowMs);
  services.festivalCatalog.publishPack(pack);
  services.friends.watchLinks.emitValue(
    friends.map(friend => buildFriendLink(friend)),
  );
  services.account.watchUser.emitValue(
    buildUser({friendUids: friends.map(friend => friend.uid)}),
  );
  const app = await launchApp(services);
  app.store.dispatch(displayNameChanged('Alex'));
  await app.store.dispatch(openFestival(pack.festival.id));
  await advanceTime();
  return app;
}
