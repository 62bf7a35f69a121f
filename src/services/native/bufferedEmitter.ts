import type {Listener, Unsubscribe} from '../subscription';

interface BufferedEmitter<Value> {
  emitValue(value: Value): void;
  subscribe(listener: Listener<Value>): Unsubscribe;
}

/**
 * Holds the values emitted while there is no listener and delivers them to the next one, since the
 * event that launches the app can arrive before the app subscribes.
 */
export function createBufferedEmitter<Value>(): BufferedEmitter<Value> {
  const listeners = new Set<Listener<Value>>();
  const bufferedValues: Value[] = [];
  return {
    emitValue: value => {
      if (listeners.size === 0) {
        bufferedValues.push(value);
      }
      listeners.forEach(listener => listener(value));
    },
    subscribe: listener => {
      listeners.add(listener);
      bufferedValues.splice(0).forEach(value => listener(value));
      return () => listeners.delete(listener);
    },
  };
}
