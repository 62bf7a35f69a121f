import {onSchedule} from 'firebase-functions/v2/scheduler';

import {CALLABLES} from '../../domain/backend/callables';
import * as accountCreation from './account/accountCreation';
import * as accountDeletion from './account/accountDeletion';
import {sendArrivalAlerts} from './alerts/arrivalAlerts';
import {sendPinAlerts} from './alerts/pinAlerts';
import * as proximityAlerts from './alerts/proximityAlerts';
import {
  bindCallable,
  bindDocumentTrigger,
  createServerContext,
} from './bindings';
import {deleteExpiredDocuments} from './cleanup/expiredDocuments';
import {copyDisplayNameToLinks} from './friends/displayNames';
import * as friendCodes from './friends/friendCodes';
import * as friendRequests from './friends/friendRequests';
import * as requestResponses from './friends/requestResponses';
import * as pairingRequests from './pairing/pairingRequests';
import * as pairingResponses from './pairing/pairingResponses';
import * as statsReports from './stats/statsReports';

export const createUser = bindCallable(
  CALLABLES.createUser,
  accountCreation.createUser,
);
export const deleteAccount = bindCallable(
  CALLABLES.deleteAccount,
  accountDeletion.deleteAccount,
);

export const regenerateFriendCode = bindCallable(
  CALLABLES.regenerateFriendCode,
  friendCodes.regenerateFriendCode,
);
export const sendFriendRequest = bindCallable(
  CALLABLES.sendFriendRequest,
  friendRequests.sendFriendRequest,
);
export const acceptFriendRequest = bindCallable(
  CALLABLES.acceptFriendRequest,
  requestResponses.acceptFriendRequest,
);
export const declineFriendRequest = bindCallable(
  CALLABLES.declineFriendRequest,
  requestResponses.declineFriendRequest,
);
export const removeFriendLink = bindCallable(
  CALLABLES.removeFriendLink,
  requestResponses.removeFriendLink,
);

export const createPairingToken = bindCallable(
  CALLABLES.createPairingToken,
  pairingRequests.createPairingToken,
);
export const requestPairing = bindCallable(
  CALLABLES.requestPairing,
  pairingRequests.requestPairing,
);
export const confirmPairing = bindCallable(
  CALLABLES.confirmPairing,
  pairingResponses.confirmPairing,
);
export const cancelPairing = bindCallable(
  CALLABLES.cancelPairing,
  pairingResponses.cancelPairing,
);
export const notifyProximitySearch = bindCallable(
  CALLABLES.notifyProximitySearch,
  proximityAlerts.notifyProximitySearch,
);

export const reportStats = bindCallable(
  CALLABLES.reportStats,
  statsReports.reportStats,
);

export const onUserWritten = bindDocumentTrigger(
  'users/{uid}',
  copyDisplayNameToLinks,
);
export const onFixWritten = bindDocumentTrigger(
  'fixes/{uid}',
  sendArrivalAlerts,
);
export const onPinWritten = bindDocumentTrigger('pins/{uid}', sendPinAlerts);

export const runCleanup = onSchedule(
  {schedule: 'every 15 minutes', timeoutSeconds: 540},
  async () => {
    const context = createServerContext();
    await deleteExpiredDocuments(context);
    await accountDeletion.resumeAccountDeletions(context);
  },
);
