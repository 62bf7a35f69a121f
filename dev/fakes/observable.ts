import type {Listener, Unsubscribe} from '../../src/services/subscription';

export interface Emitter<Value> {
  emitValue(value: Value): void;
  subscribe(listener: Listener<Value>): Unsubscribe;
  getListenerCount(): number;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<Listener<Value>>();
  return {
    emitValue: value => [...listeners].forEach(listener => listener(value)),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getListenerCount: () => listeners.size,
  };
}

/** A value that tests and the dev panel can read, set and observe. It satisfies `Monitor`. */
export interface ObservableValue<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: Listener<Value>): Unsubscribe;
}

export function createObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: value => {
      currentValue = value;
      emitter.emitValue(value);
    },
    subscribe: listener => {
      listener(currentValue);
      return emitter.subscribe(listener);
    },
  };
}
