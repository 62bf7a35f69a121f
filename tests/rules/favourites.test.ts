import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';

import {buildFavouritesOf} from '../integration/support/documentBuilders';
import {firestore} from '../integration/support/testProject';
import {
  closeRulesProject,
  getClient,
  loadRules,
  resetOwner,
  writeAsOwner,
} from './rulesEnvironment';

const PATH = 'favourites/owner_harrowfield';
const FAVOURITES = {...buildFavouritesOf('owner'), readerUids: ['friend']};

function writeFavouriteCount(setCount: number) {
  const entries = Array.from({length: setCount}, (_, index) => [
    `set-${index}`,
    1000,
  ]);
  return writeAsOwner(PATH, {
    ...FAVOURITES,
    addedAtBySetId: Object.fromEntries(entries),
  });
}

function queryAsFriend() {
  return getClient('friend')
    .collection('favourites')
    .where('readerUids', 'array-contains', 'friend');
}

beforeAll(loadRules);
beforeEach(resetOwner);
afterAll(closeRulesProject);

describe('favourites that are not shared', () => {
  beforeEach(() => writeAsOwner(PATH, {...FAVOURITES, isShared: false}));

  it('are readable by their owner', async () => {
    await assertSucceeds(getClient('owner').doc(PATH).get());
  });

  it('are not readable by a friend', async () => {
    await assertFails(getClient('friend').doc(PATH).get());
  });
});

it("accepts a friend's query for shared favourites", async () => {
  await assertSucceeds(queryAsFriend().where('isShared', '==', true).get());
});

it("refuses a friend's query that could return unshared favourites", async () => {
  await assertFails(queryAsFriend().get());
});

it('refuses favourites under the document id of another user', async () => {
  await assertFails(writeAsOwner('favourites/friend_harrowfield', FAVOURITES));
});

it('refuses favourites for a festival that is not published', async () => {
  await assertFails(
    writeAsOwner('favourites/owner_unknown', {
      ...FAVOURITES,
      festivalId: 'unknown',
    }),
  );
});

it('accepts an update after the festival is removed', async () => {
  await writeAsOwner(PATH, FAVOURITES);
  await firestore.doc('festivals/harrowfield').delete();

  await assertSucceeds(
    writeAsOwner(PATH, {...FAVOURITES, isShared: false, revision: 6}),
  );
});

it('accepts 5,000 favourites', async () => {
  await assertSucceeds(writeFavouriteCount(5000));
});

it('refuses 5,001 favourites', async () => {
  await assertFails(writeFavouriteCount(5001));
});
