import {useEffect, useState} from 'react';

/**
 * Moves towards `target` by one step per frame, so that a large render becomes several short ones.
 * `target` must be memoised, and `getNextValue` must return `target` itself as its last step.
 */
export function useIncrementalValue<Value>(
  target: Value,
  initialValue: Value,
  getNextValue: (current: Value, target: Value) => Value,
): Value {
  const [value, setValue] = useState(initialValue);
  useEffect(() => {
    if (value === target) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() =>
      setValue(getNextValue(value, target)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [value, target, getNextValue]);
  return value;
}
