import {parseTime} from '../../../tests/support/festivalBuilders';
import {
  advanceTime,
  launchApp,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {selectDisplayName} from '../account/selectors';
import {selectSettings, settingsChanged} from '../settings/slice';
import {selectToast} from '../toast/slice';

let app;

beforeEach(async () => {
  app = await launchAppAtFestival();
});

async function enableSaverMode() {
  app.store.dispatch(settingsChanged({batteryMode: 'saver'}));
  await advanceTime();
}

function getBatteryMode({store}) {
  return selectSettings(store.getState()).batteryMode;
}

it('restores a slice after a relaunch', async () => {
  await enableSaverMode();

  expect(getBatteryMode(await relaunchApp(app))).toBe('saver');
});

it('stores a change on entering the background after the clock was set back', async () => {
  jest.setSystemTime(parseTime('18:00'));
  await enableSaverMode();

  app.services.foreground.setValue(false);

  expect(getBatteryMode(await relaunchApp(app))).toBe('saver');
});

describe.each([
  ['is truncated', '{"schemaVersion":1,"da'],
  ['has the wrong shape', '{"schemaVersion":1,"data":{"batteryMode":7}}'],
  ['comes from a newer release', '{"schemaVersion":2,"data":{}}'],
])('when a stored slice %s', (_cause, storedText) => {
  beforeEach(async () => {
    await app.services.storage.setItem('slice/settings', storedText);
    app = await relaunchApp(app);
  });

  it('restores the other slices', () => {
    expect(selectDisplayName(app.store.getState())).toBe('Alex');
  });

  it('keeps a copy of the unreadable text', async () => {
    expect(await app.services.storage.getItem('unreadable/settings')).toBe(
      storedText,
    );
  });

  it('tells the user', () => {
    expect(selectToast(app.store.getState()).message).toMatch(
      /couldn’t be read/,
    );
  });
});

it('never overwrites a slice whose read threw', async () => {
  await enableSaverMode();
  app.store.stopListeners();
  const {storage} = app.services;
  const failingStorage = {
    ...storage,
    getItem: key =>
      key === 'slice/settings'
        ? Promise.reject(new Error('database is locked'))
        : storage.getItem(key),
  };
  const {store} = await launchApp({...app.services, storage: failingStorage});

  expect(
    getBatteryMode(await relaunchApp({store, services: app.services})),
  ).toBe('saver');
});

describe('when storage is full', () => {
  let setItem;

  beforeEach(async () => {
    setItem = jest
      .spyOn(app.services.storage, 'setItem')
      .mockRejectedValue(new Error('disk is full'));
    await enableSaverMode();
  });

  it('tells the user', () => {
    expect(selectToast(app.store.getState()).message).toMatch(
      /Free up some space/,
    );
  });

  it('writes the change once there is space', async () => {
    setItem.mockRestore();
    await advanceTime(5000);

    expect(getBatteryMode(await relaunchApp(app))).toBe('saver');
  });
});
