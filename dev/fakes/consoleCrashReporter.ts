import type {CrashReporter} from '../../src/services/deviceServices';

export function createConsoleCrashReporter(): CrashReporter {
  return {
    reportError: (error, operation) =>
      console.error(`[crash report] ${operation}`, error),
  };
}
