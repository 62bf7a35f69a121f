import type {Observer, Unsubscribe} from '../../services/subscription';
import {selectSessionUid} from '../account/selectors';
import type {ListenerContext} from '../listenerContext';
import type {AppSelector} from '../types';
import {getBackoffDelayMs} from './retryWithBackoff';

interface ServerSubscription<Value> {
  subscribe(uid: string, observer: Observer<Value>): Unsubscribe;
  onData(value: Value): void;
  /** By default, the subscription runs for the whole session. */
  selectIsEnabled?: AppSelector<boolean>;
}

/** Keeps a live query open while the user is signed in, and reopens it with backoff after an error. */
export function startServerSubscription<Value>(
  {watchState}: ListenerContext,
  {subscribe, onData, selectIsEnabled = () => true}: ServerSubscription<Value>,
): void {
  function keepSubscribed(uid: string): Unsubscribe {
    let retryCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const observer: Observer<Value> = {
      onData: value => {
        retryCount = 0;
        onData(value);
      },
      onError: () => {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(() => {
          unsubscribe();
          unsubscribe = subscribe(uid, observer);
        }, getBackoffDelayMs(retryCount));
        retryCount += 1;
      },
    };
    let unsubscribe = subscribe(uid, observer);
    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  watchState(
    state => (selectIsEnabled(state) ? selectSessionUid(state) : null),
    uid => (uid === null ? undefined : keepSubscribed(uid)),
  );
}
