import type {AppSelector} from '../state/types';
import {useAppSelector} from './store';

/** Follows the store while the condition is true, and otherwise keeps the last value. */
export function useSelectorWhile<Value>(
  selectCondition: AppSelector<boolean>,
  selector: AppSelector<Value>,
  isEqual: (previous: Value, next: Value) => boolean = Object.is,
): Value {
  return useAppSelector(
    state => ({isActive: selectCondition(state), value: selector(state)}),
    (previous, next) => !next.isActive || isEqual(previous.value, next.value),
  ).value;
}
