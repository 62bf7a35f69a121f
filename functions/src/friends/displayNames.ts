import {FieldPath} from 'firebase-admin/firestore';

import {userSchema} from '../../../domain/account/schemas';
import {readActiveUser} from '../account/users';
import {
  type DocumentChange,
  runTransaction,
  type ServerContext,
} from '../context';

export async function copyDisplayNameToLinks(
  server: ServerContext,
  change: DocumentChange,
): Promise<void> {
  const before = userSchema.safeParse(change.before).data;
  const after = userSchema.safeParse(change.after).data;
  if (!before || !after || before.displayName === after.displayName) {
    return;
  }

  await runTransaction(server, async context => {
    const {firestore, transaction} = context;
    // The event can be out of date, so the name comes from the stored document.
    const user = await readActiveUser(context, after.uid);
    if (!user) {
      return;
    }
    const links = await transaction.get(
      firestore
        .collection('friendLinks')
        .where('users', 'array-contains', user.uid),
    );
    const nameField = new FieldPath('displayNames', user.uid);
    for (const link of links.docs) {
      transaction.update(link.ref, nameField, user.displayName);
    }
  });
}
