import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';

import {meetPinSchema} from '../../domain/pins/schemas';
import {HOUR_MS, MINUTE_MS} from '../../domain/time/units';
import {
  buildPinOf,
  buildSharedDocuments,
} from '../integration/support/documentBuilders';
import {
  closeRulesProject,
  loadRules,
  resetOwner,
  writeAsOwner,
} from './rulesEnvironment';

const CREATED_AT = Date.now();
const {'pins/owner': PIN, 'pinReplies/owner_friend': REPLY} =
  buildSharedDocuments('owner', ['friend'], CREATED_AT);
const TOMBSTONE = {
  ownerUid: 'owner',
  isDeleted: true,
  readerUids: ['friend'],
  revision: 6,
};

function writePin(fields: object = {}) {
  return writeAsOwner('pins/owner', {...PIN, ...fields});
}

beforeAll(loadRules);
beforeEach(resetOwner);
afterAll(closeRulesProject);

describe.each(['a', 'ش', '祭', '🎪', '\n'])('a note made of %j', character => {
  it('is accepted at 60 characters, as in the app', async () => {
    const note = character.repeat(60);

    expect(meetPinSchema.shape.note.safeParse(note).success).toBe(true);
    await assertSucceeds(writePin({note}));
  });

  it('is refused at 61 characters, as in the app', async () => {
    const note = character.repeat(61);

    expect(meetPinSchema.shape.note.safeParse(note).success).toBe(false);
    await assertFails(writePin({note}));
  });
});

it.each([
  ['an empty note', {note: ''}],
  ['a meeting time at its creation', {meetAt: CREATED_AT}],
  ['a meeting time at its expiry', {meetAt: CREATED_AT + 3 * HOUR_MS}],
  [
    'a creation time 2 hours ago, after a drop offline',
    buildPinOf('owner', CREATED_AT - 2 * HOUR_MS),
  ],
  [
    'a creation time from a clock 10 minutes ahead',
    buildPinOf('owner', CREATED_AT + 10 * MINUTE_MS),
  ],
])('accepts a pin with %s', async (_description, fields) => {
  await assertSucceeds(writePin(fields));
});

it.each([
  ['a lifetime over 3 hours', {expiresAt: CREATED_AT + 3 * HOUR_MS + 1}],
  ['a creation time 1 hour ahead', buildPinOf('owner', CREATED_AT + HOUR_MS)],
  ['an expiry 1 hour ago', buildPinOf('owner', CREATED_AT - 4 * HOUR_MS)],
  ['a meeting time after its expiry', {meetAt: CREATED_AT + 3 * HOUR_MS + 1}],
  ['a meeting time 1 hour before its creation', {meetAt: CREATED_AT - HOUR_MS}],
  ['a latitude out of range', {lat: 91}],
])('refuses a pin with %s', async (_description, fields) => {
  await assertFails(writePin(fields));
});

it('refuses a second pin of the same owner', async () => {
  await assertFails(writeAsOwner('pins/owner-second', PIN));
});

describe('a tombstone', () => {
  it('replaces a pin', async () => {
    await writePin();

    await assertSucceeds(writeAsOwner('pins/owner', TOMBSTONE));
  });

  it('cannot keep coordinates', async () => {
    await assertFails(writePin({isDeleted: true}));
  });

  it('blocks a late write of the removed pin', async () => {
    await writeAsOwner('pins/owner', TOMBSTONE);

    await assertFails(writePin({revision: 5}));
  });

  it('is replaced by the same pin at a higher revision', async () => {
    await writeAsOwner('pins/owner', TOMBSTONE);

    await assertSucceeds(writePin({revision: 7}));
  });
});

describe('a reply', () => {
  it.each(['seen', 'enRoute', 'arrived', 'declined'])(
    'can have the status %s',
    async status => {
      await assertSucceeds(
        writeAsOwner('pinReplies/owner_friend', {
          ...REPLY,
          status,
          walkMinutes: null,
        }),
      );
    },
  );

  it.each([
    {status: 'late'},
    {pinHash: 7},
    {walkMinutes: -1},
    {walkMinutes: 1.5},
    {at: CREATED_AT + HOUR_MS},
  ])('is refused with %j', async fields => {
    await assertFails(
      writeAsOwner('pinReplies/owner_friend', {...REPLY, ...fields}),
    );
  });

  it('is refused for the pin of a non-friend', async () => {
    await assertFails(
      writeAsOwner('pinReplies/owner_nonFriend', {
        ...REPLY,
        pinOwnerUid: 'nonFriend',
      }),
    );
  });

  it('is refused under the document id of another user', async () => {
    await assertFails(writeAsOwner('pinReplies/nonFriend_friend', REPLY));
  });
});
