import {copyDisplayNameToLinks} from '../../../functions/src/friends/displayNames';
import {
  buildServerContext,
  closeProject,
  firestore,
  linkFriends,
  readData,
  readField,
  resetProject,
  sendRequest,
} from '../support/testProject';

/** Resolves to the change that the trigger would receive. */
async function renameAlex(displayName: string) {
  const before = await readData('users/alex');
  await firestore.doc('users/alex').update({displayName});
  return {before, after: {...before, displayName}};
}

beforeEach(async () => {
  await resetProject(['alex', 'mina', 'jonas']);
  await linkFriends('alex', 'mina');
  await sendRequest('jonas', 'alex');
});
afterAll(closeProject);

it.each([
  ['an accepted', 'friendLinks/alex_mina', {alex: 'Alexandra', mina: 'mina'}],
  ['a pending', 'friendLinks/alex_jonas', {alex: 'Alexandra', jonas: 'jonas'}],
])('copies a new name to %s link', async (_status, path, expectedNames) => {
  await copyDisplayNameToLinks(
    buildServerContext(),
    await renameAlex('Alexandra'),
  );

  expect(await readField(path, 'displayNames')).toEqual(expectedNames);
});

it('keeps the latest name when events arrive out of order', async () => {
  const firstChange = await renameAlex('Alexandra');
  const secondChange = await renameAlex('Sasha');

  await copyDisplayNameToLinks(buildServerContext(), secondChange);
  await copyDisplayNameToLinks(buildServerContext(), firstChange);

  expect(await readField('friendLinks/alex_mina', 'displayNames.alex')).toBe(
    'Sasha',
  );
});
