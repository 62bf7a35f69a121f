import {parseTime} from '../../../tests/support/festivalBuilders';
import {advanceTime, launchApp} from '../../../tests/support/testApp';
import {selectToast} from '../toast/slice';
import {
  selectBatteryPercent,
  selectIsOnline,
  selectNowMs,
  selectPermissionStatus,
} from './slice';
import {requestPermission} from './thunks';

it('updates the time at once on resume', async () => {
  const {store, services} = await launchApp();
  services.foreground.setValue(false);
  jest.setSystemTime(parseTime('20:30'));

  services.foreground.setValue(true);

  expect(selectNowMs(store.getState())).toBe(parseTime('20:30'));
});

it.each([
  ['battery', selectBatteryPercent, 7],
  ['network', selectIsOnline, false],
])(
  'reads a %s change that sent no event on resume',
  async (monitorName, selectValue, value) => {
    const {store, services} = await launchApp();
    services.foreground.setValue(false);
    jest
      .spyOn(services[monitorName], 'subscribe')
      .mockImplementation(listener => {
        listener(value);
        return jest.fn();
      });

    services.foreground.setValue(true);

    expect(selectValue(store.getState())).toBe(value);
  },
);

it('restarts the live query streams on reconnect', async () => {
  const {services} = await launchApp();

  services.network.setValue(false);
  services.network.setValue(true);

  expect(services.connection.restartStreams).toHaveBeenCalledTimes(1);
});

it('shows an error when the permission prompt fails', async () => {
  const {store, services} = await launchApp();
  jest
    .spyOn(services.permissions, 'requestPermission')
    .mockRejectedValue(new Error('no activity'));

  await store.dispatch(requestPermission('location'));

  expect(selectToast(store.getState()).message).toMatch(
    /your phone’s settings/,
  );
});

describe('after location is blocked in the system settings', () => {
  async function resumeWithBlockedLocation() {
    const app = await launchApp();
    app.services.permissions.statuses.location.setValue('blocked');
    app.services.foreground.setValue(true);
    await advanceTime();
    return app;
  }

  it('reads the new status on resume', async () => {
    const {store} = await resumeWithBlockedLocation();

    expect(selectPermissionStatus(store.getState(), 'location')).toBe(
      'blocked',
    );
  });

  it('opens the system settings when the permission is requested', async () => {
    const {store, services} = await resumeWithBlockedLocation();

    await store.dispatch(requestPermission('location'));

    expect(services.permissions.settingsOpenCount.getValue()).toBe(1);
  });
});
