import type {
  ConfirmationFailure,
  PairingStep,
  RequestFailure,
} from '../../../domain/bluetooth/pairingStep';
import {FRIEND_LIMIT_MESSAGES} from '../../../domain/friends/friendMessages';
import type {StatusText} from '../../components/bluetooth/useAnnouncement';
import type {IconName} from '../../components/Icon';

export interface FailureText extends StatusText {
  icon: IconName;
  tone: 'success' | 'warning' | 'accent';
}

const FAILURE_TEXTS: Record<RequestFailure | ConfirmationFailure, FailureText> =
  {
    ownLimitReached: {
      icon: 'account-group-outline',
      tone: 'warning',
      title: 'Your friend list is full',
      message: FRIEND_LIMIT_MESSAGES.ownLimitReached,
    },
    peerLimitReached: {
      icon: 'account-group-outline',
      tone: 'warning',
      title: 'Their friend list is full',
      message: FRIEND_LIMIT_MESSAGES.peerLimitReached,
    },
    invalidToken: {
      icon: 'cellphone-remove',
      tone: 'warning',
      title: 'That tap didn’t count',
      message: 'It came too late, or their phone tapped another one first.',
    },
    ownToken: {
      icon: 'cellphone-remove',
      tone: 'warning',
      title: 'That’s your own phone',
      message: 'Hold it against a friend’s phone instead.',
    },
    unavailable: {
      icon: 'cloud-off-outline',
      tone: 'warning',
      title: 'Couldn’t connect',
      message: 'Your phones met, but there wasn’t enough signal to finish.',
    },
    cancelled: {
      icon: 'account-cancel-outline',
      tone: 'accent',
      title: 'You cancelled',
      message: 'You only become friends when you both confirm.',
    },
    peerCancelled: {
      icon: 'account-cancel-outline',
      tone: 'accent',
      title: 'They didn’t confirm',
      message: 'You only become friends when you both confirm.',
    },
    expired: {
      icon: 'timer-sand-complete',
      tone: 'warning',
      title: 'Time ran out',
      message: 'You both have 2 minutes to confirm after a tap.',
    },
  };

/** Null unless `step` ends an attempt without a new friend. */
export function describeFailure(step: PairingStep): FailureText | null {
  switch (step.kind) {
    case 'alreadyFriends':
      return {
        icon: 'account-check-outline',
        tone: 'success',
        title: 'Already friends',
        message: `${step.peer.displayName} is in your friend list.`,
      };
    case 'requestFailed':
    case 'confirmationFailed':
      return FAILURE_TEXTS[step.reason];
    default:
      return null;
  }
}
