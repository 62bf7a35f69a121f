import {parseTime} from '../../../tests/support/festivalBuilders';
import {dropPin} from '../../../tests/support/pinsApp';
import {
  advanceTime,
  launchApp,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {selectDisplayName} from '../account/selectors';
import {toggleFavourite} from '../favourites/thunks';
import {checkLineupUpdates} from '../lineupUpdates/thunks';
import {selectSettings, settingsChanged} from '../settings/slice';
import {dismissToast, selectToast} from '../toast/slice';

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

function getToastMessage() {
  return selectToast(app.store.getState())?.message ?? null;
}

function dismissCurrentToast() {
  app.store.dispatch(dismissToast(selectToast(app.store.getState()).id));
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
])('when each copy of a slice %s', (_cause, storedText) => {
  beforeEach(async () => {
    await app.services.storage.setItem('slice/settings', storedText);
    await app.services.storage.setItem('backup/settings', storedText);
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
    expect(getToastMessage()).toMatch(/couldn’t be read/);
  });
});

describe('when the read of a slice throws', () => {
  beforeEach(async () => {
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
    app = {store, services: app.services};
  });

  it('never overwrites it', async () => {
    expect(getBatteryMode(await relaunchApp(app))).toBe('saver');
  });

  it('tells the user', () => {
    expect(getToastMessage()).toMatch(/couldn’t be read/);
  });

  it('tells the user that a change to it is not saved', async () => {
    await enableSaverMode();

    expect(getToastMessage()).toBe(
      'Couldn’t save your latest changes. Restart Pennant and try again.',
    );
  });
});

describe('when every write fails', () => {
  let setItem;

  beforeEach(async () => {
    setItem = jest
      .spyOn(app.services.storage, 'setItem')
      .mockRejectedValue(new Error('disk is full'));
    await enableSaverMode();
  });

  it('tells the user', () => {
    expect(getToastMessage()).toMatch(/Free up some space/);
  });

  it.each([
    ['pin', () => dropPin(app)],
    ['favourite', () => app.store.dispatch(toggleFavourite('odd-hours-set'))],
  ])('tells the user again for a new %s', async (_kind, makeChange) => {
    dismissCurrentToast();

    await makeChange();
    await advanceTime();

    expect(getToastMessage()).toMatch(/Free up some space/);
  });

  it.each([
    ['a retry', () => {}],
    ['an update check', () => app.store.dispatch(checkLineupUpdates())],
  ])('does not repeat the message for %s', async (_cause, startWrite) => {
    dismissCurrentToast();
    await advanceTime(1000);

    await startWrite();
    await advanceTime(5000);

    expect(getToastMessage()).toBeNull();
  });

  it('writes the change once there is space', async () => {
    setItem.mockRestore();
    await advanceTime(5000);

    expect(getBatteryMode(await relaunchApp(app))).toBe('saver');
  });
});
