import {useSyncExternalStore} from 'react';

import type {ObservableValue} from '../fakes/observable';

export function useObservableValue<Value>(
  value: ObservableValue<Value>,
): Value {
  return useSyncExternalStore(value.subscribe, value.getValue);
}
