import {MINUTE_MS} from '../../../domain/time/units';
import {
  buildFestival,
  buildFestivalPack,
  parseTime,
} from '../../../tests/support/festivalBuilders';
import {
  launchAppOnGrounds,
  launchSharingApp,
  setGpsPoint,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {advanceTime} from '../../../tests/support/testApp';
import {deletionRequested} from '../account/slice';
import {routeFocused} from '../navigation/slice';
import {settingsChanged} from '../settings/slice';
import {selectOwnPosition} from './selectors';

const NORMAL = {intervalMs: 15_000, accuracy: 'high'};
const SAVER = {intervalMs: 120_000, accuracy: 'reduced'};
const BEFORE_FESTIVAL_MS = parseTime('12:00', '2027-06-20');

function getGpsWatch({services}) {
  return services.location.activeWatch.getValue();
}

describe('GPS watch', () => {
  it('runs on any screen while the festival is live', async () => {
    expect(getGpsWatch(await launchAppOnGrounds())).toEqual(NORMAL);
  });

  it.each([
    ['Lineup', null],
    ['Map', NORMAL],
    ['Proximity', NORMAL],
  ])('on %s before the festival is %j', async (routeName, expected) => {
    const app = await launchAppOnGrounds({nowMs: BEFORE_FESTIVAL_MS});

    app.store.dispatch(routeFocused(routeName));

    expect(getGpsWatch(app)).toEqual(expected);
  });

  it('stops in the background while sharing is off', async () => {
    const app = await launchAppOnGrounds();
    app.store.dispatch(routeFocused('Map'));

    app.services.foreground.setValue(false);

    expect(getGpsWatch(app)).toBeNull();
  });

  it('stops in the background before the festival, although sharing is on', async () => {
    const app = await launchSharingApp({nowMs: BEFORE_FESTIVAL_MS});

    app.services.foreground.setValue(false);

    expect(getGpsWatch(app)).toBeNull();
  });

  it.each([
    [31, NORMAL],
    [30, SAVER],
    [10, null],
  ])(
    'follows a battery level of %i in the background',
    async (percent, expected) => {
      const app = await launchSharingApp();
      app.store.dispatch(routeFocused('Map'));
      app.services.foreground.setValue(false);

      app.services.battery.setValue(percent);

      expect(getGpsWatch(app)).toEqual(expected);
    },
  );

  it('resumes from the battery pause when the Map opens', async () => {
    const app = await launchAppOnGrounds();
    app.services.battery.setValue(10);

    app.store.dispatch(routeFocused('Map'));

    expect(getGpsWatch(app)).toEqual(SAVER);
  });

  it('follows the battery mode', async () => {
    const app = await launchAppOnGrounds();

    app.store.dispatch(settingsChanged({batteryMode: 'saver'}));

    expect(getGpsWatch(app)).toEqual(SAVER);
  });

  it('is not restarted by a change that leaves its rate the same', async () => {
    const app = await launchAppOnGrounds();
    const watchPosition = jest.spyOn(app.services.location, 'watchPosition');

    app.services.battery.setValue(79);
    app.store.dispatch(routeFocused('Map'));

    expect(watchPosition).not.toHaveBeenCalled();
  });

  it.each(['undetermined', 'approximate', 'blocked'])(
    'stops when the permission is %s',
    async status => {
      const app = await launchSharingApp();

      await setPermissionStatus(app, 'location', status);

      expect(getGpsWatch(app)).toBeNull();
    },
  );

  it('does not run for a festival without grounds', async () => {
    const pack = buildFestivalPack({festival: buildFestival({bounds: null})});

    expect(getGpsWatch(await launchSharingApp({pack}))).toBeNull();
  });

  it('stops when account deletion is requested', async () => {
    const app = await launchSharingApp();

    app.store.dispatch(deletionRequested());

    expect(getGpsWatch(app)).toBeNull();
  });
});

describe('own position', () => {
  it('is null after 5 minutes without a reading', async () => {
    const app = await launchAppOnGrounds();
    setGpsPoint(app, null);

    await advanceTime(5 * MINUTE_MS + 10_000);

    expect(selectOwnPosition(app.store.getState())).toBeNull();
  });

  it('is null once the permission is revoked', async () => {
    const app = await launchAppOnGrounds();

    await setPermissionStatus(app, 'location', 'blocked');

    expect(selectOwnPosition(app.store.getState())).toBeNull();
  });
});
