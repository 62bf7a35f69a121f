import type {PushMessage} from '../../../domain/push/schemas';
import {getUserRef} from '../account/users';
import type {TransactionContext} from '../context';

/** The conditional type applies `Omit` to each kind of message separately. */
type MessageContent<Message = PushMessage> = Message extends PushMessage
  ? Omit<Message, 'id' | 'createdAt'>
  : never;

export function sendPushMessage(
  context: TransactionContext,
  recipientUid: string,
  content: MessageContent,
): void {
  const ref = getUserRef(context, recipientUid)
    .collection('pushMessages')
    .doc();
  const message: PushMessage = {
    ...content,
    id: ref.id,
    createdAt: context.nowMs,
  };
  context.transaction.create(ref, message);
}
