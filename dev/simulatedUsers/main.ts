import {runScript} from '../scripts/runScript';
import {startBluetooth} from './bluetooth';
import {startFestivalTracking} from './festivalTracking';
import {startFriendRequests} from './friendRequests';
import {startDroppingPins, startReplyingToPins} from './meetPins';
import {startFollowingPhone, startMovement} from './movement';
import {PERSONAS} from './personas';
import {createPhoneRegistry, type PhoneRegistry} from './phoneRegistry';
import {connectRelay} from './relayConnection';
import {repeatTask} from './repeatTask';
import {createSimulatedUser, type SimulatedUser} from './simulatedUser';
import {startUploads} from './uploads';

function startUserTasks(user: SimulatedUser, phones: PhoneRegistry): void {
  startFriendRequests(user, phones);
  startMovement(user);
  startUploads(user);
  startReplyingToPins(user);
  if (user.persona.isFollowingPhone) {
    startFollowingPhone(user, phones);
  }
  if (user.persona.pinNote !== null) {
    startDroppingPins(user, user.persona.pinNote);
  }
}

runScript(async () => {
  const users: SimulatedUser[] = [];
  // One at a time, because each concurrent call starts another worker in the Functions emulator.
  for (const persona of PERSONAS) {
    users.push(await createSimulatedUser(persona));
  }
  const relay = connectRelay();
  const phones = createPhoneRegistry(relay);

  users.forEach(user => startUserTasks(user, phones));
  startFestivalTracking(users, phones);
  startBluetooth(users, phones, relay);
  repeatTask('sendUserCodes', () => {
    const userCodes = users.map(({account: {displayName, friendCode}}) => ({
      displayName,
      friendCode,
    }));
    relay.sendMessage({kind: 'userCodes', userCodes});
  });
});
