import fc from 'fast-check';

import {MINUTE_MS} from '../../../domain/time/units';
import {rejectAsUnavailable} from '../../../tests/support/backendStubs';
import {
  getUploadedSharingFlag,
  launchSharingApp,
  listUploadedFixes,
  PATH_POINT,
  REMOTE_POINT,
  setGpsPoint,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {advanceTime, relaunchApp} from '../../../tests/support/testApp';
import {sharingDisabled} from './slice';
import {enableSharing} from './thunks';

const REQUEST_TIMEOUT_MS = 15_000;
const TEST_TIMEOUT_MS = 120_000;
const PARAMETERS = {seed: 1, numRuns: 60};

async function rejectAfterTimeout() {
  await new Promise(resolve => setTimeout(resolve, REQUEST_TIMEOUT_MS));
  return rejectAsUnavailable();
}

const EVENTS = {
  enableSharing: app => app.store.dispatch(enableSharing()),
  disableSharing: app => app.store.dispatch(sharingDisabled()),
  grantPermission: app => setPermissionStatus(app, 'location', 'granted'),
  revokePermission: app => setPermissionStatus(app, 'location', 'blocked'),
  enterArea: app => setGpsPoint(app, PATH_POINT),
  exitArea: app => setGpsPoint(app, REMOTE_POINT),
  connect: app => app.services.network.setValue(true),
  disconnect: app => app.services.network.setValue(false),
  enterBackground: app => app.services.foreground.setValue(false),
  timeOutFix: app =>
    app.services.fixes.uploadFix.mockImplementationOnce(rejectAfterTimeout),
  timeOutProfile: app =>
    app.services.account.uploadProfile.mockImplementationOnce(
      rejectAfterTimeout,
    ),
  relaunch: async app => Object.assign(app, await relaunchApp(app)),
};

const stepsArbitrary = fc.array(
  fc.record({
    event: fc.constantFrom(...Object.keys(EVENTS)),
    delayMs: fc.constantFrom(0, 1000, 20_000),
  }),
  {minLength: 5, maxLength: 20},
);

function isLatestEvent(steps, event, oppositeEvent) {
  const events = steps.map(step => step.event);
  return events.lastIndexOf(event) > events.lastIndexOf(oppositeEvent);
}

function hasConsent(steps) {
  return (
    !isLatestEvent(steps, 'disableSharing', 'enableSharing') &&
    !isLatestEvent(steps, 'revokePermission', 'grantPermission')
  );
}

/** Runs `steps`, then five minutes online in the foreground, whose fix uploads are the recorded ones. */
async function runSteps(steps) {
  const app = await launchSharingApp();
  for (const {event, delayMs} of steps) {
    await EVENTS[event](app);
    await advanceTime(delayMs);
  }
  app.services.fixes.uploadFix.mockClear();
  app.services.network.setValue(true);
  app.services.foreground.setValue(true);
  await advanceTime(5 * MINUTE_MS);
  app.store.stopListeners();
  return app;
}

it(
  'leaves sharing active on the server exactly when the user consents and is at the festival',
  () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async steps => {
        const expected =
          hasConsent(steps) && !isLatestEvent(steps, 'exitArea', 'enterArea');

        expect(getUploadedSharingFlag(await runSteps(steps))).toBe(expected);
      }),
      PARAMETERS,
    ),
  TEST_TIMEOUT_MS,
);

it(
  'uploads no fix once consent is withdrawn',
  () =>
    fc.assert(
      fc.asyncProperty(
        stepsArbitrary.filter(steps => !hasConsent(steps)),
        async steps => {
          expect(listUploadedFixes(await runSteps(steps))).toEqual([]);
        },
      ),
      PARAMETERS,
    ),
  TEST_TIMEOUT_MS,
);
