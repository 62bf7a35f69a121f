import {useIncrementalValue} from './useIncrementalValue';

/** Follows the memoised `value` one frame later. Unlike `useDeferredValue`, it is safe for FlashList's data. */
export function useNextFrameValue<Value>(value: Value): Value {
  return useIncrementalValue(value, {
    initialValue: value,
    getNextValue: () => value,
    isInterruptible: false,
  });
}
