import type {LocationFix} from '../../domain/location/schemas';
import {openFestival} from '../../src/state/festival/thunks';
import {enableSharing} from '../../src/state/sharing/thunks';
import {
  buildFestival,
  buildFestivalPack,
  buildPoint,
  parseTime,
} from './festivalBuilders';
import {advanceTime, createTestServices, launchAppAtFestival} from './testApp';
import {MINA} from './userBuilders';

/** On the grounds, outside every stage. */
export const PATH_POINT = buildPoint(0, -500);
/** 5.1 km east of the grounds. */
export const REMOTE_POINT = buildPoint(6100, 0);

export function buildLocationFix(
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    ...buildPoint(360, 0),
    accuracyM: 5,
    at: parseTime('19:00'),
    uid: MINA.uid,
    festivalId: 'harrowfield',
    stageId: 'foundry',
    ...overrides,
  };
}

/** The app receives `point` with the next reading. Null simulates having no GPS fix. */
export function setGpsPoint({services}, point) {
  services.location.coordinates.setValue(point && {...point, accuracyM: 5});
}

export async function setOnline({services}, isOnline) {
  services.network.setValue(isOnline);
  await advanceTime();
}

/** The app reads permissions when it returns to the foreground. */
export async function setPermissionStatus({services}, kind, status) {
  services.permissions.statuses[kind].setValue(status);
  services.foreground.setValue(true);
  await advanceTime();
}

/** `launchAppAtFestival` at `PATH_POINT`, by default with the friend Mina. */
export async function launchAppOnGrounds({
  services = createTestServices(),
  ...options
} = {}) {
  setGpsPoint({services}, PATH_POINT);
  const app = await launchAppAtFestival({
    friends: [MINA],
    services,
    ...options,
  });
  await advanceTime();
  return app;
}

/** `launchAppOnGrounds`, with sharing on and the first fix uploaded. */
export async function launchSharingApp(options = {}) {
  const app = await launchAppOnGrounds(options);
  await app.store.dispatch(enableSharing());
  await advanceTime();
  return app;
}

export async function openRemoteFestival({store, services}) {
  const bounds = {n: 41.01, s: 41, e: 2.01, w: 2};
  const festival = buildFestival({id: 'costa-sonora', bounds});
  services.festivalCatalog.publishPack(buildFestivalPack({festival}));
  await store.dispatch(openFestival(festival.id));
  await advanceTime();
}

export function listUploadedFixes({services}): LocationFix[] {
  return services.fixes.uploadFix.mock.calls.map(([, fix]) => fix);
}

/** Uploading false is the commit that deletes the stored fix. */
export function getUploadedSharingFlag({services}): boolean {
  return services.account.uploadProfile.mock.lastCall[1].sharing;
}

/** Makes the next call of `stub` hang, and returns the function that resolves it. */
export function deferNextCall(stub) {
  let resolveCall;
  const promise = new Promise(resolve => {
    resolveCall = resolve;
  });
  stub.mockImplementationOnce(() => promise);
  return async result => {
    resolveCall(result);
    await advanceTime();
  };
}
