import type {IconName} from '../../../components/Icon';
import type {SharingStatus} from '../../../state/sharing/status';

interface SharingLine {
  text: string;
  icon: IconName;
  tone: 'success' | 'warning' | 'textMuted';
}

export const SHARING_LINES: Record<SharingStatus, SharingLine> = {
  noAccount: {
    text: 'Off until your account is set up',
    icon: 'map-marker-off-outline',
    tone: 'textMuted',
  },
  off: {
    text: 'Off. Nobody can see where you are.',
    icon: 'map-marker-off-outline',
    tone: 'textMuted',
  },
  deletingFix: {
    text: 'Removing your last position…',
    icon: 'map-marker-remove-outline',
    tone: 'warning',
  },
  deletionQueued: {
    text: 'Stopped. Friends may still see your last position until you have signal.',
    icon: 'map-marker-alert-outline',
    tone: 'warning',
  },
  noGrounds: {
    text: 'Not sharing. This festival has no map.',
    icon: 'map-marker-off-outline',
    tone: 'textMuted',
  },
  noPermission: {
    text: 'Location permission needed',
    icon: 'map-marker-alert-outline',
    tone: 'warning',
  },
  pausedForBattery: {
    text: 'Paused to save your battery',
    icon: 'battery-alert-variant-outline',
    tone: 'warning',
  },
  noPosition: {
    text: 'Waiting for location',
    icon: 'crosshairs-question',
    tone: 'textMuted',
  },
  outsideArea: {
    text: 'Not at the festival. Sharing starts when you get there.',
    icon: 'map-marker-off-outline',
    tone: 'textMuted',
  },
  noConnection: {
    text: 'Waiting for signal',
    icon: 'signal-off',
    tone: 'warning',
  },
  uploadingFirstFix: {
    text: 'Sending your position…',
    icon: 'map-marker-radius',
    tone: 'textMuted',
  },
  noFriends: {
    text: 'Ready for your first friend',
    icon: 'map-marker-radius',
    tone: 'success',
  },
  foregroundOnly: {
    text: 'Outside the festival’s days, it updates only while Pennant is open.',
    icon: 'map-marker-radius',
    tone: 'success',
  },
  sharing: {
    text: 'Only your friends can see you',
    icon: 'map-marker-radius',
    tone: 'success',
  },
};
