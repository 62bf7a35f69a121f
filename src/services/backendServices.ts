import type {Profile, User} from '../../domain/account/schemas';
import type {
  PairingConfirmationResult,
  PairingRequestResult,
  PairingToken,
  ProximityKey,
} from '../../domain/bluetooth/schemas';
import type {FavouriteList} from '../../domain/favourites/schemas';
import type {
  AcceptRequestResult,
  FriendLink,
  FriendRequestResult,
} from '../../domain/friends/schemas';
import type {LocationFix} from '../../domain/location/schemas';
import type {MeetPin, PinReply} from '../../domain/pins/schemas';
import type {PushMessage} from '../../domain/push/schemas';
import type {Badge, Stats, StatsTotals} from '../../domain/stats/schemas';
import type {FestivalCatalog} from './festivalCatalog';
import type {Listener, Observer, Unsubscribe} from './subscription';

/** The writer of a shared document. `friendUids` becomes the document's `readerUids`. */
export type DocumentOwner = Pick<User, 'uid' | 'friendUids'>;

/** Secure storage for the session. `getItem` rejects when the storage is unreadable. */
export interface CredentialStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AuthService {
  /**
   * Restores the stored session, or creates an anonymous account when none is stored, and resolves
   * to the uid. Rejects with `unauthenticated` when the stored account no longer exists.
   */
  signIn(): Promise<string>;
  /** Signs out and erases the stored credentials. Works offline. */
  clearSession(): Promise<void>;
}

export interface AccountService {
  /** Idempotent: returns the existing user document when there is one. */
  createUser(displayName: string): Promise<{user: User; serverTimeMs: number}>;
  getUser(uid: string): Promise<User | null>;
  watchUser(uid: string, observer: Observer<User | null>): Unsubscribe;
  /** When `profile.sharing` is false, the same commit deletes the stored fix. */
  uploadProfile(uid: string, profile: Profile, revision: number): Promise<void>;
  /** Needs no earlier `signIn`, and also resolves when the account has already been deleted. */
  deleteAccount(): Promise<void>;
}

interface ConnectionService {
  /** Restarts the streams behind the `watch` methods, which do not detect a network change. */
  restartStreams(): Promise<void>;
}

export interface FavouritesService {
  uploadFavourites(
    owner: DocumentOwner,
    favouriteList: FavouriteList,
  ): Promise<void>;
  listOwnFavourites(uid: string): Promise<FavouriteList[]>;
  watchFriendFavourites(
    uid: string,
    observer: Observer<FavouriteList[]>,
  ): Unsubscribe;
}

export interface FriendsService {
  sendRequest(friendCode: string): Promise<FriendRequestResult>;
  acceptRequest(peerUid: string): Promise<AcceptRequestResult>;
  declineRequest(peerUid: string): Promise<void>;
  /** Removes a friend or cancels an own pending request. Idempotent. */
  removeLink(peerUid: string): Promise<void>;
  regenerateCode(): Promise<string>;
  watchLinks(uid: string, observer: Observer<FriendLink[]>): Unsubscribe;
}

export interface FixesService {
  uploadFix(owner: DocumentOwner, fix: LocationFix): Promise<void>;
  listFriendFixes(uid: string): Promise<LocationFix[]>;
  watchFriendFixes(uid: string, observer: Observer<LocationFix[]>): Unsubscribe;
}

export interface PinVersion {
  /** Null for a tombstone. */
  pin: MeetPin | null;
  revision: number;
}

export interface PinsService {
  getOwnPin(uid: string): Promise<PinVersion | null>;
  /** A null `pin` writes a tombstone without coordinates. */
  uploadPin(
    owner: DocumentOwner,
    pin: MeetPin | null,
    revision: number,
  ): Promise<void>;
  uploadReply(
    owner: DocumentOwner,
    reply: PinReply,
    revision: number,
  ): Promise<void>;
  watchFriendPins(uid: string, observer: Observer<MeetPin[]>): Unsubscribe;
  watchFriendReplies(uid: string, observer: Observer<PinReply[]>): Unsubscribe;
}

export interface StatsService {
  /** Resolves to the merged totals and all of the caller's badges at that festival. */
  reportStats(
    festivalId: string,
    totals: StatsTotals,
  ): Promise<{stats: Stats; badges: Badge[]}>;
  listFriendStats(uid: string, festivalId: string): Promise<Stats[]>;
}

export interface PairingService {
  createToken(): Promise<PairingToken>;
  /** Consumes the peer's token and opens a link whose `pairing` both users then see in `watchLinks`. */
  requestPairing(serviceUuid: string): Promise<PairingRequestResult>;
  confirmPairing(peerUid: string): Promise<PairingConfirmationResult>;
  cancelPairing(peerUid: string): Promise<void>;
}

export interface ProximityService {
  /** The user's own key and the keys of their friends. */
  watchKeys(uid: string, observer: Observer<ProximityKey[]>): Unsubscribe;
  /** Sends a `proximitySearch` message, at most once per friend in 5 minutes. */
  notifyFriend(friendUid: string): Promise<void>;
}

export interface PushGateway {
  /** Resolves to the endpoint of the signed-in user, for `User.pushEndpoint`. */
  register(): Promise<string>;
  /** Delivers each message of the signed-in user once. */
  onMessage(
    handler: Listener<PushMessage>,
    onError: Listener<Error>,
  ): Unsubscribe;
}

/** Every request has a timeout and rejects with a `ServiceError`. */
export interface BackendServices {
  account: AccountService;
  auth: AuthService;
  connection: ConnectionService;
  favourites: FavouritesService;
  festivalCatalog: FestivalCatalog;
  fixes: FixesService;
  friends: FriendsService;
  pairing: PairingService;
  pins: PinsService;
  proximity: ProximityService;
  push: PushGateway;
  stats: StatsService;
}
