import {createFakePushGateway} from '../../dev/fakes/fakePushGateway';
import {createEmitter} from '../../dev/fakes/observable';
import {RECORD_COLLECTIONS} from '../../domain/festival/schemas';
import {serializeSnapshot} from '../../domain/festival/snapshotText';
import {splitIntoChunks} from '../../domain/festival/textChunks';
import {ServiceError} from '../../src/services/serviceError';
import {buildUser, OWN_UID} from './userBuilders';

export function rejectAsUnavailable() {
  return Promise.reject(
    new ServiceError('unavailable', 'stubbed request failed'),
  );
}

export function rejectAsRefused() {
  return Promise.reject(
    new ServiceError('refused', 'stubbed request was refused'),
  );
}

export function createPendingPromise() {
  return new Promise(() => {});
}

/** A `watch…` method. A test sends results with `emitValue`; a late subscriber gets the latest one. */
function createWatchStub() {
  const results = createEmitter();
  const errors = createEmitter();
  let latestResult;
  const watchStub = jest.fn((_uid, observer) => {
    const unsubscribes = [
      results.subscribe(observer.onData),
      errors.subscribe(observer.onError),
    ];
    if (latestResult !== undefined) {
      observer.onData(latestResult);
    }
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  });
  return Object.assign(watchStub, {
    emitValue: result => {
      latestResult = result;
      results.emitValue(result);
    },
    emitError: errors.emitValue,
    getListenerCount: results.getListenerCount,
  });
}

function buildEmptyCollections() {
  return Object.fromEntries(
    RECORD_COLLECTIONS.map(collection => [collection, []]),
  );
}

/** Serves the packs given to `publishPack`. A delta holds every record of the latest pack. */
function createFestivalCatalogStub() {
  const packsById = new Map();
  const chunksById = new Map();
  return {
    publishPack: ({festival, ...records}) => {
      const snapshotChunkIds = splitIntoChunks(
        serializeSnapshot(records),
        500,
      ).map((text, index) => {
        const chunkId = `${festival.id}_${festival.lineupVersion}_${index}`;
        chunksById.set(chunkId, text);
        return chunkId;
      });
      packsById.set(festival.id, {
        festival: {...festival, snapshotChunkIds},
        ...records,
      });
    },
    listFestivals: jest.fn(async () =>
      [...packsById.values()].map(pack => pack.festival),
    ),
    getFestival: jest.fn(
      async festivalId => packsById.get(festivalId)?.festival ?? null,
    ),
    getSnapshotChunk: jest.fn(async chunkId => chunksById.get(chunkId)),
    getRecordDelta: jest.fn(async festivalId => {
      const {festival, ...changedRecords} = packsById.get(festivalId);
      return {
        changedRecords,
        deletedIds: buildEmptyCollections(),
        maxVersion: festival.lineupVersion,
      };
    }),
  };
}

const stubWrite = () => jest.fn(async () => {});
const stubEmptyList = () => jest.fn(async () => []);
const stubUnavailable = () => jest.fn(rejectAsUnavailable);

/** Stubs with no server logic: writes succeed, and a call whose result the server decides is unavailable until a test sets it. */
export function createBackendStubs() {
  return {
    auth: {signIn: jest.fn(async () => OWN_UID), clearSession: stubWrite()},
    account: {
      createUser: jest.fn(async displayName => ({
        user: buildUser({displayName}),
        serverTimeMs: Date.now(),
      })),
      getUser: jest.fn(async () => buildUser()),
      watchUser: createWatchStub(),
      uploadProfile: stubWrite(),
      deleteAccount: stubWrite(),
    },
    connection: {restartStreams: stubWrite()},
    favourites: {
      uploadFavourites: stubWrite(),
      listOwnFavourites: stubEmptyList(),
      watchFriendFavourites: createWatchStub(),
    },
    festivalCatalog: createFestivalCatalogStub(),
    fixes: {
      uploadFix: stubWrite(),
      listFriendFixes: stubEmptyList(),
      watchFriendFixes: createWatchStub(),
    },
    friends: {
      sendRequest: stubUnavailable(),
      acceptRequest: stubUnavailable(),
      declineRequest: stubWrite(),
      removeLink: stubWrite(),
      regenerateCode: stubUnavailable(),
      watchLinks: createWatchStub(),
    },
    pairing: {
      createToken: stubUnavailable(),
      requestPairing: stubUnavailable(),
      confirmPairing: stubUnavailable(),
      cancelPairing: stubWrite(),
    },
    pins: {
      getOwnPin: jest.fn(async () => null),
      uploadPin: stubWrite(),
      uploadReply: stubWrite(),
      watchFriendPins: createWatchStub(),
      watchFriendReplies: createWatchStub(),
    },
    proximity: {watchKeys: createWatchStub(), notifyFriend: stubWrite()},
    push: createFakePushGateway(),
    stats: {reportStats: stubUnavailable(), listFriendStats: stubEmptyList()},
  };
}
