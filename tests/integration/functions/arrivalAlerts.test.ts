import {MINUTE_MS} from '../../../domain/time/units';
import {sendArrivalAlerts} from '../../../functions/src/alerts/arrivalAlerts';
import {buildFixOf} from '../support/documentBuilders';
import {
  buildServerContext,
  closeProject,
  firestore,
  linkFriends,
  listMessages,
  NOW_MS,
  readData,
  readField,
  resetProject,
  writeDocuments,
} from '../support/testProject';

/** Stores a fix at Foundry, unless `fields` differ, and resolves to the change that the trigger would receive. */
async function storeFix(uid: string, fields: object = {}) {
  const before = await readData(`fixes/${uid}`);
  const readerUids = await readField(`users/${uid}`, 'friendUids');
  const after = {
    ...buildFixOf(uid, NOW_MS),
    stageId: 'foundry',
    readerUids,
    ...fields,
  };
  await writeDocuments({[`fixes/${uid}`]: after});
  return {before, after};
}

async function moveToStage(uid: string, stageId: string | null, at = NOW_MS) {
  await sendArrivalAlerts(
    buildServerContext(at),
    await storeFix(uid, {stageId, at}),
  );
}

beforeEach(async () => {
  await resetProject(['alex', 'mina', 'jonas']);
  await linkFriends('alex', 'mina');
  await storeFix('mina');
});
afterAll(closeProject);

it('sends a friend at the stage a message with ids and a 10-minute expiry', async () => {
  await moveToStage('alex', 'foundry');

  expect(await listMessages('mina', 'arrival')).toEqual([
    {
      id: expect.any(String),
      kind: 'arrival',
      senderUid: 'alex',
      festivalId: 'harrowfield',
      stageId: 'foundry',
      createdAt: NOW_MS,
      expiresAt: NOW_MS + 10 * MINUTE_MS,
    },
  ]);
});

it.each([
  ['the user who arrives', 'alex'],
  ['a non-friend at the stage', 'jonas'],
])('does not alert %s', async (_role, uid) => {
  await storeFix('jonas');

  await moveToStage('alex', 'foundry');

  expect(await listMessages(uid, 'arrival')).toEqual([]);
});

it.each([
  ['is at another stage', 0, {stageId: 'meridian'}],
  [
    'is at a stage with the same id at another festival',
    0,
    {festivalId: 'neon-mesa'},
  ],
  ['is 10 minutes old', 1, {at: NOW_MS - 10 * MINUTE_MS}],
  ['is over 10 minutes old', 0, {at: NOW_MS - 10 * MINUTE_MS - 1}],
])(
  'a friend whose fix %s gets %i alerts',
  async (_description, expectedCount, fields) => {
    await storeFix('mina', fields);

    await moveToStage('alex', 'foundry');

    expect(await listMessages('mina', 'arrival')).toHaveLength(expectedCount);
  },
);

it('ignores an arrival that is uploaded over 10 minutes late', async () => {
  const change = await storeFix('alex', {at: NOW_MS - 10 * MINUTE_MS - 1});

  await sendArrivalAlerts(buildServerContext(), change);

  expect(await listMessages('mina', 'arrival')).toEqual([]);
});

it.each([
  ['stays at the stage', {...buildFixOf('alex', NOW_MS), stageId: 'foundry'}],
  ['leaves the stage', buildFixOf('alex', NOW_MS)],
  ['deletes the fix', undefined],
])('does not use Firestore when the user %s', async (_action, after) => {
  const accessProperty = jest.fn();
  const context = {
    ...buildServerContext(),
    firestore: new Proxy(firestore, {get: accessProperty}),
  };
  const before = {
    ...buildFixOf('alex', NOW_MS - MINUTE_MS),
    stageId: 'foundry',
  };

  await sendArrivalAlerts(context, {before, after});

  expect(accessProperty).not.toHaveBeenCalled();
});

describe('the cooldown', () => {
  beforeEach(() => moveToStage('alex', 'foundry'));

  it.each([
    [30 * MINUTE_MS - 1, 1],
    [30 * MINUTE_MS, 2],
  ])(
    'with a second entry after %i ms leaves %i alerts',
    async (delayMs, expectedCount) => {
      await moveToStage('alex', null);
      await storeFix('mina', {at: NOW_MS + delayMs});

      await moveToStage('alex', 'foundry', NOW_MS + delayMs);

      expect(await listMessages('mina', 'arrival')).toHaveLength(expectedCount);
    },
  );

  it('does not cover another stage', async () => {
    await storeFix('mina', {stageId: 'meridian'});

    await moveToStage('alex', 'meridian');

    expect(await listMessages('mina', 'arrival')).toHaveLength(2);
  });

  it('does not cover another friend', async () => {
    await linkFriends('jonas', 'mina');

    await moveToStage('jonas', 'foundry');

    expect(await listMessages('mina', 'arrival')).toHaveLength(2);
  });
});

it('alerts once for an event that is delivered twice concurrently', async () => {
  const change = await storeFix('alex');

  await Promise.all([
    sendArrivalAlerts(buildServerContext(), change),
    sendArrivalAlerts(buildServerContext(), change),
  ]);

  expect(await listMessages('mina', 'arrival')).toHaveLength(1);
});

it.each([
  ['has left the stage', () => moveToStage('alex', 'meridian')],
  ['has stopped sharing', () => firestore.doc('fixes/alex').delete()],
])(
  'ignores a late event of a user who %s',
  async (_description, applyLaterWrite) => {
    const change = await storeFix('alex');
    await applyLaterWrite();

    await sendArrivalAlerts(buildServerContext(), change);

    expect(await listMessages('mina', 'arrival')).toEqual([]);
  },
);
