import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {startCrashReporting} from './crashReporting';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_ERROR = new RangeError('Mina is at 51.1537,-2.5862');
const crashlyticsHandler = jest.fn();
let globalHandler;

beforeEach(() => {
  jest.clearAllMocks();
  globalHandler = null;
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: handler => {
      globalHandler = handler;
    },
  };
  global.HermesInternal = {enablePromiseRejectionTracker: jest.fn()};
  getCrashlytics.mockImplementation(() =>
    global.ErrorUtils.setGlobalHandler(crashlyticsHandler),
  );
});

function listRecordedMessages() {
  return recordError.mock.calls.map(([, error]) => error.message);
}

it('records a reported error without its message', () => {
  startCrashReporting().reportError(PRIVATE_ERROR, 'uploadFix');

  expect(listRecordedMessages()).toEqual(['uploadFix: RangeError']);
});

it('redacts an uncaught error before the Crashlytics handler receives it', () => {
  startCrashReporting();

  globalHandler(PRIVATE_ERROR, true);

  expect(crashlyticsHandler.mock.calls).toEqual([
    [new Error('uncaughtError: RangeError'), true],
  ]);
});

it('records an unhandled rejection without its message', () => {
  startCrashReporting();
  const [{onUnhandled}] =
    global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, PRIVATE_ERROR);

  expect(listRecordedMessages()).toEqual(['unhandledRejection: RangeError']);
});
