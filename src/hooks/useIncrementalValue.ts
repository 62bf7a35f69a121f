import {startTransition, useEffect, useState} from 'react';

interface IncrementalOptions<Value> {
  initialValue: Value;
  /** Must return `target` itself as its last step. */
  getNextValue(current: Value, target: Value): Value;
  /** Renders each step in the background, where a touch can interrupt it. Unsafe for FlashList's props. */
  isInterruptible: boolean;
}

/** Moves towards the memoised `target` by one step per frame, so that a large render becomes several short ones. */
export function useIncrementalValue<Value>(
  target: Value,
  {initialValue, getNextValue, isInterruptible}: IncrementalOptions<Value>,
): Value {
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    if (value === target) {
      return undefined;
    }
    const applyStep = (): void => setValue(getNextValue(value, target));
    const frameId = requestAnimationFrame(
      isInterruptible ? () => startTransition(applyStep) : applyStep,
    );
    return () => cancelAnimationFrame(frameId);
  }, [value, target, getNextValue, isInterruptible]);

  return value;
}
