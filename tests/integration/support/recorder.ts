import {EventEmitter, once} from 'node:events';

/** An observer that records what it receives, for tests that wait on a listener. */
export function createRecorder<Value>() {
  const events = new EventEmitter();
  const values: Value[] = [];
  const errors: Error[] = [];

  async function waitUntil(isDone: () => boolean) {
    while (!isDone()) {
      await once(events, 'change');
    }
  }

  return {
    values,
    onData(value: Value) {
      values.push(value);
      events.emit('change');
    },
    onError(error: Error) {
      errors.push(error);
      events.emit('change');
    },
    /** Resolves to the latest value once it satisfies `isExpected`. */
    async waitForValue(isExpected: (value: Value) => unknown = () => true) {
      await waitUntil(
        () => errors.length > 0 || values.slice(-1).some(isExpected),
      );
      if (errors.length > 0) {
        throw errors[0];
      }
      return values[values.length - 1];
    },
    waitForFirstEvent() {
      return waitUntil(() => values.length + errors.length > 0);
    },
    async waitForError() {
      await waitUntil(() => errors.length > 0);
      return errors[0];
    },
  };
}
