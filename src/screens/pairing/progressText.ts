import type {PairingSignal} from '../../../domain/bluetooth/pairingDetector';
import type {PairingStep} from '../../../domain/bluetooth/pairingStep';
import type {StatusText} from '../../components/bluetooth/useAnnouncement';

function describeSearch(signal: PairingSignal | null): StatusText {
  if (!signal) {
    return {
      title: 'Searching…',
      message:
        'Ask your friend to open Tap phones too, then hold your phones together.',
    };
  }
  if (signal.holdProgress === 0) {
    return {
      title: 'Hold closer',
      message: 'A phone is nearby. Let the two touch.',
    };
  }
  return {title: 'Hold still', message: 'This takes two seconds.'};
}

export function describeProgress(
  step: PairingStep,
  signal: PairingSignal | null,
): StatusText {
  switch (step.kind) {
    case 'requesting':
      return {title: 'Got it', message: 'Finding out who that is…'};
    case 'confirming':
      return {
        title: `Add ${step.peer.displayName}?`,
        message: 'Check that their phone shows your name.',
      };
    case 'awaitingPeer':
      return {
        title: `Waiting for ${step.peer.displayName}`,
        message: 'Keep this open until they confirm too.',
      };
    case 'paired':
      return {
        title: 'You’re friends',
        message: `You and ${step.peer.displayName} can now find each other.`,
      };
    default:
      return describeSearch(signal);
  }
}
