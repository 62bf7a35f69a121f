import type {Firestore} from 'firebase/firestore/lite';

import type {CallFunction} from './callFunction';
import type {Streams} from './streams';

/** What the adapters use to reach the backend as the signed-in user. */
export interface AdapterContext {
  firestore: Firestore;
  streams: Streams;
  callFunction: CallFunction;
}
