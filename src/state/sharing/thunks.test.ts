import {
  launchAppOnGrounds,
  launchSharingApp,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {advanceTime, relaunchApp} from '../../../tests/support/testApp';
import {selectToast} from '../toast/slice';
import {selectIsSharingEnabled} from './selectors';
import {sharingDisabled} from './slice';
import {enableSharingForFirstRequest} from './thunks';

describe('enableSharingForFirstRequest', () => {
  it('turns sharing on', async () => {
    const {store} = await launchAppOnGrounds();

    await store.dispatch(enableSharingForFirstRequest());

    expect(selectIsSharingEnabled(store.getState())).toBe(true);
  });

  it('offers an Undo that turns sharing off', async () => {
    const {store} = await launchAppOnGrounds();
    await store.dispatch(enableSharingForFirstRequest());

    store.dispatch(selectToast(store.getState()).button.action);

    expect(selectIsSharingEnabled(store.getState())).toBe(false);
  });

  it('does not claim to share when the permission is denied', async () => {
    const app = await launchAppOnGrounds();
    await setPermissionStatus(app, 'location', 'blocked');

    await app.store.dispatch(enableSharingForFirstRequest());

    expect(selectToast(app.store.getState())?.message).toBe(
      'Sharing starts once you allow location',
    );
  });

  it('leaves sharing off when the user turned it off in an earlier launch', async () => {
    const app = await launchSharingApp();
    app.store.dispatch(sharingDisabled());
    const {store} = await relaunchApp(app);

    await store.dispatch(enableSharingForFirstRequest());

    expect(selectIsSharingEnabled(store.getState())).toBe(false);
  });

  it.each([
    [true, 'granted'],
    [false, 'undetermined'],
  ])(
    'with isForeground %s leaves the location permission %s',
    async (isForeground, expected) => {
      const app = await launchAppOnGrounds();
      await setPermissionStatus(app, 'location', 'undetermined');
      app.services.foreground.setValue(isForeground);

      app.store.dispatch(enableSharingForFirstRequest());
      await advanceTime();

      expect(app.services.permissions.statuses.location.getValue()).toBe(
        expected,
      );
    },
  );
});
