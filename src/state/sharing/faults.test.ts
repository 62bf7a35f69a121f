import {createPendingPromise} from '../../../tests/support/backendStubs';
import {
  CONNECTION_FAULTS,
  FAULT_DURATION_MS,
  relaunchDuringWrite,
} from '../../../tests/support/faults';
import {
  getUploadedSharingFlag,
  launchSharingApp,
  listUploadedFixes,
  setOnline,
} from '../../../tests/support/sharingApp';
import {advanceTime, relaunchApp} from '../../../tests/support/testApp';
import {sharingDisabled} from './slice';
import {selectSharingStatus} from './status';

let app;

beforeEach(async () => {
  app = await launchSharingApp();
});

it.each(CONNECTION_FAULTS)(
  'finishes turning sharing off after the connection %s',
  async (_fault, interruptRequest) => {
    app.services.account.uploadProfile.mockImplementationOnce(interruptRequest);

    app.store.dispatch(sharingDisabled());
    await advanceTime(FAULT_DURATION_MS);

    expect(selectSharingStatus(app.store.getState())).toBe('off');
  },
);

describe.each([
  [
    'during the request',
    () => {
      app.services.account.uploadProfile.mockImplementationOnce(
        createPendingPromise,
      );
      app.store.dispatch(sharingDisabled());
      app.services.network.setValue(false);
      return relaunchApp(app);
    },
  ],
  [
    'offline with full storage',
    () => {
      app.services.network.setValue(false);
      app.services.storage.setFreeLength(0);
      app.store.dispatch(sharingDisabled());
      return relaunchApp(app);
    },
  ],
  [
    'with the profile stored but not the switch',
    () => relaunchDuringWrite(app, sharingDisabled(), 'slice/sharing'),
  ],
])(
  'when sharing is turned off and the app is killed %s',
  (_moment, disableAndRelaunch) => {
    beforeEach(async () => {
      app = await disableAndRelaunch();
      jest.clearAllMocks();
      await setOnline(app, true);
      await advanceTime(15_000);
    });

    it('deletes the stored fix on reconnect', () => {
      expect(getUploadedSharingFlag(app)).toBe(false);
    });

    it('uploads no fix', () => {
      expect(listUploadedFixes(app)).toEqual([]);
    });
  },
);
