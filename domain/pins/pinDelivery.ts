import {formatNameList} from '../text/textFormat';

export type UploadStatus = 'sending' | 'delayed' | 'refused' | 'sent';

interface DeliveryState {
  uploadStatus: UploadStatus;
  /** The server holds an unexpired pin, which friends see until the upload replaces it. */
  hasServerCopy: boolean;
  /** The friends who have, and who have not, opened the pin as it is now. */
  seenNames: readonly string[];
  unseenNames: readonly string[];
}

export interface PinDelivery {
  status: UploadStatus | 'noFriends' | 'seen';
  title: string;
  detail: string;
}

export function describeDelivery({
  uploadStatus: status,
  hasServerCopy,
  seenNames,
  unseenNames,
}: DeliveryState): PinDelivery {
  if (seenNames.length + unseenNames.length === 0) {
    return {
      status: 'noFriends',
      title: 'Only you can see it',
      detail: 'Add a friend, or send it as a text.',
    };
  }
  const visibility = hasServerCopy
    ? 'Friends still see your earlier pin.'
    : 'Friends can’t see it yet.';
  if (status === 'sending') {
    return {status, title: 'Sending…', detail: visibility};
  }
  if (status === 'delayed') {
    return {
      status,
      title: 'Waiting for signal',
      detail: `${visibility} A text may get through.`,
    };
  }
  if (status === 'refused') {
    return {status, title: 'Not sent', detail: visibility};
  }
  if (seenNames.length === 0) {
    return {
      status,
      title: 'Sent',
      detail: `Not seen yet by ${formatNameList(unseenNames)}.`,
    };
  }
  return {
    status: 'seen',
    title: `Seen by ${formatNameList(seenNames)}`,
    detail:
      unseenNames.length > 0
        ? `Not yet by ${formatNameList(unseenNames)}.`
        : '',
  };
}
