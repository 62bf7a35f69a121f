import type {ListenerContext} from '../listenerContext';
import {startArrivalAlerts} from './arrivalAlerts';
import {startBackgroundSharing} from './backgroundSharing';
import {startFixDeletion} from './fixDeletion';
import {startFixUpload} from './fixUpload';
import {startFriendFixes} from './friendFixes';

export function startSharingListeners(context: ListenerContext): void {
  startFixDeletion(context);
  startFixUpload(context);
  startFriendFixes(context);
  startBackgroundSharing(context);
  startArrivalAlerts(context);
}
