import {doc, setDoc} from 'firebase/firestore/lite';

import {meetPinSchema, pinReplySchema} from '../../../domain/pins/schemas';
import type {PinsService} from '../backendServices';
import type {AdapterContext} from './adapterContext';
import {runRequest} from './requests';

export function createPinsService({
  firestore,
  streams,
}: AdapterContext): PinsService {
  return {
    uploadPin: (owner, pin, revision) =>
      runRequest('uploadPin', () =>
        setDoc(doc(firestore, 'pins', owner.uid), {
          ...(pin ? meetPinSchema.parse(pin) : {ownerUid: owner.uid}),
          isDeleted: pin === null,
          readerUids: owner.friendUids,
          revision,
        }),
      ),
    uploadReply: (owner, reply, revision) =>
      runRequest('uploadReply', () =>
        setDoc(
          doc(firestore, 'pinReplies', `${owner.uid}_${reply.pinOwnerUid}`),
          {
            ...pinReplySchema.parse(reply),
            readerUids: owner.friendUids,
            revision,
          },
        ),
      ),
    watchFriendPins: streams.watchFriendPins,
    watchFriendReplies: streams.watchFriendReplies,
  };
}
