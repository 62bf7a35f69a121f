import type {User} from '../../domain/account/schemas';
import type {PairingToken, ProximityKey} from '../../domain/bluetooth/schemas';
import type {FestivalPack} from '../../domain/festival/schemas';
import type {FriendLink} from '../../domain/friends/schemas';
import type {LatLng} from '../../domain/geo/coordinates';
import type {MeetPin} from '../../domain/pins/schemas';
import type {StatsTotals} from '../../domain/stats/schemas';
import type {BackendServices} from '../../src/services/backendServices';
import type {Listener, Observer} from '../../src/services/subscription';
import {createNodeBackend} from './nodeBackend';
import type {Persona} from './personas';

/** Mutable state, shared by the tasks of one user. */
export interface SimulatedUser {
  readonly persona: Persona;
  readonly backend: BackendServices;
  account: User;
  links: FriendLink[];
  friendPins: MeetPin[];
  proximityKeys: ProximityKey[];
  pairingToken: PairingToken | null;
  /** The revision of the latest write to any of the user's documents. */
  revision: number;
  pack: FestivalPack | null;
  position: LatLng | null;
  /** The rest of the current walk, one position per second. */
  remainingPositions: LatLng[];
  totals: StatsTotals;
}

export function incrementRevision(user: SimulatedUser): number {
  user.revision += 1;
  return user.revision;
}

function createObserver<Value>(onData: Listener<Value>): Observer<Value> {
  return {onData, onError: console.error};
}

/** Creates an emulator account that uses the app's adapters, under the app's rules. */
export async function createSimulatedUser(
  persona: Persona,
): Promise<SimulatedUser> {
  const backend = createNodeBackend();
  const uid = await backend.auth.signIn();
  const {user: account} = await backend.account.createUser(persona.displayName);
  const user: SimulatedUser = {
    persona,
    backend,
    account,
    links: [],
    friendPins: [],
    proximityKeys: [],
    pairingToken: null,
    revision: account.revision,
    pack: null,
    position: null,
    remainingPositions: [],
    totals: {stagesVisited: [], distanceM: 0, mainStageMinutes: 0},
  };

  backend.account.watchUser(
    uid,
    createObserver(latest => (user.account = latest ?? user.account)),
  );
  backend.friends.watchLinks(
    uid,
    createObserver(links => {
      user.links = links;
      // The change can be a pairing, which consumes the token.
      user.pairingToken = null;
    }),
  );
  backend.pins.watchFriendPins(
    uid,
    createObserver(pins => (user.friendPins = pins)),
  );
  backend.proximity.watchKeys(
    uid,
    createObserver(keys => (user.proximityKeys = keys)),
  );
  return user;
}
