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

  // Outside the transaction, so that it blocks no new link; a new link gets the new name anyway.
  const {docs} = await server.firestore
    .collection('friendLinks')
    .where('users', 'array-contains', after.uid)
    .get();
  await runTransaction(server, async context => {
    const {transaction} = context;
    // The event can be out of date, so the name comes from the stored document.
    const user = await readActiveUser(context, after.uid);
    if (!user || docs.length === 0) {
      return;
    }
    const links = await transaction.getAll(...docs.map(({ref}) => ref));
    const nameField = new FieldPath('displayNames', user.uid);
    for (const {ref} of links.filter(link => link.exists)) {
      transaction.update(ref, nameField, user.displayName);
    }
  });
}
