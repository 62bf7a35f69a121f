import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../../deviceServices';
import {redactError} from './errorRedaction';

// React Native's own declaration of this global lists no members.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

/** Reports uncaught errors and unhandled rejections, and returns the reporter for caught errors. */
export function startCrashReporting(): CrashReporter {
  const crashlytics = getCrashlytics();

  function reportError(error: unknown, operation: string): void {
    recordError(crashlytics, redactError(error, operation), operation);
  }

  // `getCrashlytics` has installed a global handler, which sends an error's message verbatim.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(redactError(error, 'uncaughtError'), isFatal),
  );

  // Crashlytics tracks only the `promise` polyfill, which React Native does not use on Hermes.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) =>
      reportError(error, 'unhandledRejection'),
  });

  return {reportError};
}
