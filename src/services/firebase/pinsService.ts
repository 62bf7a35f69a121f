import {doc, getDoc, setDoc} from 'firebase/firestore/lite';
import {z} from 'zod';

import {meetPinSchema, pinReplySchema} from '../../../domain/pins/schemas';
import type {PinsService} from '../backendServices';
import type {AdapterContext} from './adapterContext';
import {runRequest} from './requests';

const pinDocumentSchema = z.object({isDeleted: z.boolean(), revision: z.int()});

export function createPinsService({
  firestore,
  streams,
}: AdapterContext): PinsService {
  return {
    getOwnPin: uid =>
      runRequest('getOwnPin', async () => {
        const data = (await getDoc(doc(firestore, 'pins', uid))).data();
        if (!data) {
          return null;
        }
        const {isDeleted, revision} = pinDocumentSchema.parse(data);
        return {pin: isDeleted ? null : meetPinSchema.parse(data), revision};
      }),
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
