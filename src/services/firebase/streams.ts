import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  onSnapshot,
  or,
  type Query,
  query,
  where,
} from 'firebase/firestore';
import type {z} from 'zod';

import {type User, userSchema} from '../../../domain/account/schemas';
import {
  type ProximityKey,
  proximityKeySchema,
} from '../../../domain/bluetooth/schemas';
import {
  type FavouriteList,
  favouriteListSchema,
} from '../../../domain/favourites/schemas';
import {
  type FriendLink,
  friendLinkSchema,
} from '../../../domain/friends/schemas';
import {
  type LocationFix,
  locationFixSchema,
} from '../../../domain/location/schemas';
import {
  type MeetPin,
  meetPinSchema,
  type PinReply,
  pinReplySchema,
} from '../../../domain/pins/schemas';
import {
  type PushMessage,
  pushMessageSchema,
} from '../../../domain/push/schemas';
import type {Observer, Unsubscribe} from '../subscription';
import {parseDocuments} from './documents';
import {runRequest, toServiceError} from './requests';

type Watch<Value> = (uid: string, observer: Observer<Value>) => Unsubscribe;

/** Every use of the full Firestore SDK. */
export interface Streams {
  watchUser: Watch<User | null>;
  watchLinks: Watch<FriendLink[]>;
  watchPushMessages: Watch<PushMessage[]>;
  watchFriendFixes: Watch<LocationFix[]>;
  watchFriendPins: Watch<MeetPin[]>;
  watchFriendReplies: Watch<PinReply[]>;
  watchFriendFavourites: Watch<FavouriteList[]>;
  watchKeys: Watch<ProximityKey[]>;
  restartStreams(): Promise<void>;
}

// Without metadata changes, no event follows when the server confirms a cached result.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

function createQueryWatch<Value>(
  schema: z.ZodType<Value>,
  buildQuery: (uid: string) => Query,
): Watch<Value[]> {
  return (uid, observer) =>
    onSnapshot(buildQuery(uid), LISTEN_OPTIONS, {
      next: snapshot => {
        if (!snapshot.metadata.fromCache) {
          observer.onData(parseDocuments(schema, snapshot));
        }
      },
      error: error => observer.onError(toServiceError('onSnapshot', error)),
    });
}

function createUserWatch(firestore: Firestore): Watch<User | null> {
  return (uid, observer) =>
    onSnapshot(doc(firestore, 'users', uid), LISTEN_OPTIONS, {
      next: snapshot => {
        const result = userSchema.nullable().safeParse(snapshot.data() ?? null);
        if (!snapshot.metadata.fromCache && result.success) {
          observer.onData(result.data);
        }
      },
      error: error => observer.onError(toServiceError('watchUser', error)),
    });
}

export function createStreams(firestore: Firestore): Streams {
  function querySharedWith(uid: string, collectionId: string): Query {
    return query(
      collection(firestore, collectionId),
      where('readerUids', 'array-contains', uid),
    );
  }

  return {
    watchUser: createUserWatch(firestore),
    watchLinks: createQueryWatch(friendLinkSchema, uid =>
      query(
        collection(firestore, 'friendLinks'),
        where('users', 'array-contains', uid),
      ),
    ),
    watchPushMessages: createQueryWatch(pushMessageSchema, uid =>
      collection(firestore, 'users', uid, 'pushMessages'),
    ),
    watchFriendFixes: createQueryWatch(locationFixSchema, uid =>
      querySharedWith(uid, 'fixes'),
    ),
    // A tombstone does not match the schema, so the query needs no second filter.
    watchFriendPins: createQueryWatch(meetPinSchema, uid =>
      querySharedWith(uid, 'pins'),
    ),
    watchFriendReplies: createQueryWatch(pinReplySchema, uid =>
      querySharedWith(uid, 'pinReplies'),
    ),
    watchFriendFavourites: createQueryWatch(favouriteListSchema, uid =>
      query(querySharedWith(uid, 'favourites'), where('isShared', '==', true)),
    ),
    watchKeys: createQueryWatch(proximityKeySchema, uid =>
      query(
        collection(firestore, 'proximityKeys'),
        or(where('uid', '==', uid), where('readerUids', 'array-contains', uid)),
      ),
    ),
    restartStreams: () =>
      runRequest('restartStreams', async () => {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }),
  };
}
