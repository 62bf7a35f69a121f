import {type Auth, onAuthStateChanged} from 'firebase/auth';
import {doc, writeBatch} from 'firebase/firestore/lite';

import type {PushMessage} from '../../../domain/push/schemas';
import type {PushGateway} from '../backendServices';
import type {Listener, Unsubscribe} from '../subscription';
import type {AdapterContext} from './adapterContext';
import {runRequest} from './requests';
import type {Session} from './session';

export function createPushGateway(
  {firestore, streams}: AdapterContext,
  auth: Auth,
  session: Session,
): PushGateway {
  const deliveredIds = new Set<string>();

  function deliverNewMessages(
    messages: PushMessage[],
    handler: Listener<PushMessage>,
  ): void {
    const newMessages = messages
      .filter(message => !deliveredIds.has(message.id))
      .sort((first, second) => first.createdAt - second.createdAt);
    for (const message of newMessages) {
      deliveredIds.add(message.id);
      handler(message);
    }
  }

  function deleteMessages(uid: string, messages: PushMessage[]): void {
    const batch = writeBatch(firestore);
    for (const message of messages) {
      batch.delete(doc(firestore, 'users', uid, 'pushMessages', message.id));
    }
    // After a failure the messages are still in the next snapshot, which deletes them again.
    batch.commit().catch(() => {});
  }

  return {
    register: () =>
      runRequest('register', async () => {
        const {uid} = await session.requireUser();
        return `firestore:${uid}`;
      }),
    onMessage(handler, onError) {
      let unsubscribeFromMessages: Unsubscribe | null = null;
      const unsubscribeFromAuth = onAuthStateChanged(auth, user => {
        unsubscribeFromMessages?.();
        unsubscribeFromMessages =
          user &&
          streams.watchPushMessages(user.uid, {
            onData: messages => {
              deliverNewMessages(messages, handler);
              deleteMessages(user.uid, messages);
            },
            onError,
          });
      });
      return () => {
        unsubscribeFromAuth();
        unsubscribeFromMessages?.();
      };
    },
  };
}
