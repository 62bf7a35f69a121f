/** A Hermes frame, such as `    at loadPack (address at index.android.bundle:1:5021)`. */
const STACK_FRAME_PATTERN = /^ +at \S+ \((native|.+:\d+:\d+)\)$/;

/** The codes of `ServiceError`, Firebase (`auth/internal-error`) and native modules (`E_UNAVAILABLE`). */
const ERROR_CODE_PATTERN = /^([a-z/_-]+|E_[A-Z_]+)$/;

function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return `thrown ${typeof error}`;
  }
  const code = 'code' in error ? error.code : null;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code)
    ? `${error.name} (${code})`
    : error.name;
}

function getStackFrames(error: unknown): string[] {
  if (!(error instanceof Error) || !error.stack) {
    return [];
  }
  return error.stack
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
}

/**
 * Keeps the type, code and stack frames of `error`. Its message and other properties are dropped,
 * because they can quote coordinates, names or friend codes.
 */
export function redactError(error: unknown, operation: string): Error {
  const redactedError = new Error(`${operation}: ${describeError(error)}`);
  redactedError.stack = [String(redactedError), ...getStackFrames(error)].join(
    '\n',
  );
  return redactedError;
}
