import {setImmediate as flushPromises} from 'node:timers/promises';

// Only React Native is mocked, so Notifee's own validators check every notification.
let mockReactNative;
jest.mock('react-native', () => mockReactNative);

const PRESS_EVENT = 1;
const ACTION_PRESS_EVENT = 2;
const DELIVERED_EVENT = 3;
const EVENT_NAME = 'app.notifee.notification-event';
const FOREGROUND_SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const NOTIFICATION = {
  id: 'pin:mina',
  channel: 'friends',
  title: '<b>Mina</b> dropped a pin',
  body: 'Fish & chips\n<3',
  target: {screen: 'Map', selection: null},
};

function launchApp({
  platform = 'android',
  launchNotification = null,
  alarmSetting = 1,
} = {}) {
  const tasks = {};
  const listeners = {};
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
    getNotificationSettings: async () => ({android: {alarm: alarmSetting}}),
    getInitialNotification: async () =>
      launchNotification && {notification: launchNotification},
  };
  global.__DEV__ = true;
  mockReactNative = {
    Platform: {OS: platform},
    NativeModules: {NotifeeApiModule: nativeModule},
    NativeEventEmitter: jest.fn(() => ({
      addListener: (name, listener) => (listeners[name] = listener),
    })),
    AppRegistry: {
      registerHeadlessTask: (name, createTask) => (tasks[name] = createTask),
    },
  };
  jest.resetModules();
  return {
    ...require('./notifeeServices').createNotifeeServices(),
    nativeModule,
    runTask: (name, payload) => tasks[name]()(payload),
    emitEvent: (type, detail) => listeners[EVENT_NAME]({type, detail}),
  };
}

async function displayNotification(app, overrides = {}) {
  await app.notifications.showNotification({...NOTIFICATION, ...overrides});
  return app.nativeModule.displayNotification.mock.lastCall[0];
}

async function collectPressTargets(app) {
  await flushPromises();
  const targets = [];
  app.notifications.onPress(target => targets.push(target));
  return targets;
}

beforeEach(() =>
  jest.useFakeTimers({now: 1_000_000, doNotFake: ['setImmediate']}),
);

describe('showNotification', () => {
  it.each([
    [
      'android',
      '&lt;b&gt;Mina&lt;/b&gt; dropped a pin',
      'Fish &amp; chips<br>&lt;3',
    ],
    ['ios', '<b>Mina</b> dropped a pin', 'Fish & chips\n<3'],
  ])('keeps markup as text on %s', async (platform, title, body) => {
    expect(await displayNotification(launchApp({platform}))).toMatchObject({
      title,
      body,
    });
  });

  it('accepts an empty body', async () => {
    expect(await displayNotification(launchApp(), {body: ''})).toMatchObject({
      id: 'pin:mina',
    });
  });

  it('creates the Android channel', async () => {
    const app = launchApp();

    await displayNotification(app);

    expect(app.nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'friends',
      name: 'Friends',
    });
  });
});

describe('scheduleNotification', () => {
  it.each([
    ['an exact alarm when permitted', 1, 3],
    ['an inexact alarm when exact ones are revoked', 0, 1],
  ])('uses %s', async (_name, alarmSetting, expectedAlarmType) => {
    const {notifications, nativeModule} = launchApp({alarmSetting});

    await notifications.scheduleNotification({
      ...NOTIFICATION,
      triggerAt: 2_000_000,
    });

    expect(
      nativeModule.createTriggerNotification.mock.lastCall[1],
    ).toMatchObject({
      timestamp: 2_000_000,
      alarmManager: {type: expectedAlarmType},
    });
  });
});

describe('onPress', () => {
  it('delivers the press that launched the app', async () => {
    const app = launchApp({
      launchNotification: await displayNotification(launchApp()),
    });

    expect(await collectPressTargets(app)).toEqual([
      {screen: 'Map', selection: null},
    ]);
  });

  it('delivers the launch press once when it also arrives as an event', async () => {
    const notification = await displayNotification(launchApp());
    const app = launchApp({launchNotification: notification});

    await app.runTask(EVENT_NAME, {type: PRESS_EVENT, detail: {notification}});

    expect(await collectPressTargets(app)).toHaveLength(1);
  });

  it('delivers presses on successive notifications with one id', async () => {
    const app = launchApp();

    app.emitEvent(PRESS_EVENT, {notification: await displayNotification(app)});
    jest.advanceTimersByTime(1000);
    app.emitEvent(PRESS_EVENT, {notification: await displayNotification(app)});

    expect(await collectPressTargets(app)).toHaveLength(2);
  });

  it('ignores the delivery of a notification', async () => {
    const app = launchApp();

    app.emitEvent(DELIVERED_EVENT, {
      notification: await displayNotification(app),
    });

    expect(await collectPressTargets(app)).toEqual([]);
  });

  it('ignores an unknown target', async () => {
    const app = launchApp();
    const notification = await displayNotification(app, {
      target: {screen: 'Removed'},
    });

    app.emitEvent(PRESS_EVENT, {notification});

    expect(await collectPressTargets(app)).toEqual([]);
  });
});

describe('background sharing', () => {
  it('starts a location foreground service on Android', async () => {
    const {backgroundSharing, nativeModule} = launchApp();

    await backgroundSharing.startSession();

    expect(
      nativeModule.displayNotification.mock.lastCall[0].android,
    ).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [8],
    });
  });

  it('shows no notification on iOS', async () => {
    const {backgroundSharing, nativeModule} = launchApp({platform: 'ios'});

    await backgroundSharing.startSession();

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });

  it('starts no service when the session is stopped while starting', async () => {
    const {backgroundSharing, nativeModule} = launchApp();

    await Promise.all([
      backgroundSharing.startSession(),
      backgroundSharing.stopSession(),
    ]);

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });

  it.each([
    ['keeps the service task pending', 29_999, 0],
    ['finishes the service task', 30_000, 1],
  ])('%s %d ms after a stop', async (_name, elapsedMs, expectedCallCount) => {
    const {backgroundSharing, runTask} = launchApp();
    const onTaskFinished = jest.fn();
    await backgroundSharing.startSession();
    runTask(FOREGROUND_SERVICE_TASK, {}).then(onTaskFinished);
    await jest.advanceTimersByTimeAsync(60_000);

    await backgroundSharing.stopSession();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onTaskFinished).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('reports a press on Stop sharing from the background', async () => {
    const {backgroundSharing, nativeModule, runTask} = launchApp();
    const listener = jest.fn();
    backgroundSharing.onStopRequested(listener);
    await backgroundSharing.startSession();
    const [{pressAction}] =
      nativeModule.displayNotification.mock.lastCall[0].android.actions;

    await runTask(EVENT_NAME, {
      type: ACTION_PRESS_EVENT,
      detail: {pressAction},
    });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
