import type {ListenerContext} from '../listenerContext';
import {startArrivalAlerts} from './arrivalAlerts';
import {startBackgroundSharing} from './backgroundSharing';
import {startDeletionWarning} from './deletionWarning';
import {startFixDeletion} from './fixDeletion';
import {startFixUpload} from './fixUpload';
import {startFriendFixes} from './friendFixes';

export function startSharingListeners(context: ListenerContext): void {
  startFixDeletion(context);
  startDeletionWarning(context);
  startFixUpload(context);
  startFriendFixes(context);
  startBackgroundSharing(context);
  startArrivalAlerts(context);
}
