import {useDeferredValue} from 'react';

/** For content that appears in a background render, but must disappear at once. */
export function useDeferredUnlessNull<Value extends object>(
  value: Value | null,
): Value | null {
  const deferredValue = useDeferredValue(value);
  return value && deferredValue;
}
