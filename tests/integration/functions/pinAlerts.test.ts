import {HOUR_MS} from '../../../domain/time/units';
import {sendPinAlerts} from '../../../functions/src/alerts/pinAlerts';
import {buildPinOf} from '../support/documentBuilders';
import {
  buildServerContext,
  closeProject,
  linkFriends,
  listMessages,
  NOW_MS,
  readData,
  resetProject,
  sendRequest,
  writeDocuments,
} from '../support/testProject';

const PIN = buildPinOf('alex', NOW_MS);
const TOMBSTONE = {ownerUid: 'alex', isDeleted: true};

/** Resolves to the change that the trigger would receive. */
async function storePin(after: object) {
  const before = await readData('pins/alex');
  await writeDocuments({'pins/alex': after});
  return {before, after};
}

async function uploadPins(...documents: object[]) {
  for (const [index, document] of documents.entries()) {
    await sendPinAlerts(
      buildServerContext(NOW_MS + index),
      await storePin(document),
    );
  }
}

beforeEach(async () => {
  await resetProject(['alex', 'mina', 'jonas']);
  await linkFriends('alex', 'mina');
});
afterAll(closeProject);

it('sends a message with ids and an expiry only', async () => {
  await uploadPins(PIN);

  expect(await listMessages('mina', 'pin')).toEqual([
    {
      id: expect.any(String),
      kind: 'pin',
      senderUid: 'alex',
      festivalId: 'harrowfield',
      pinId: 'pin-1',
      isMoved: false,
      createdAt: NOW_MS,
      expiresAt: NOW_MS + 3 * HOUR_MS,
    },
  ]);
});

it('alerts a second friend too', async () => {
  await linkFriends('alex', 'jonas');

  await uploadPins(PIN);

  expect(await listMessages('jonas', 'pin')).toHaveLength(1);
});

it('does not alert a user whose request is pending', async () => {
  await sendRequest('jonas', 'alex');

  await uploadPins(PIN);

  expect(await listMessages('jonas', 'pin')).toEqual([]);
});

it.each([
  ['moved', {lat: 52.001}, {pinId: 'pin-1', isMoved: true}],
  ['replaced', {id: 'pin-2'}, {pinId: 'pin-2', isMoved: false}],
])(
  'alerts again when the pin is %s',
  async (_action, fields, expectedMessage) => {
    await uploadPins(PIN, {...PIN, ...fields});

    expect(await listMessages('mina', 'pin')).toMatchObject([
      {isMoved: false},
      expectedMessage,
    ]);
  },
);

it.each([
  ['the note is edited', [{...PIN, note: 'At the bar'}]],
  ['the readers change', [{...PIN, readerUids: ['mina', 'jonas']}]],
  ['the pin is removed', [TOMBSTONE]],
  ['a removal is undone', [TOMBSTONE, PIN]],
])('does not alert again when %s', async (_action, documents) => {
  await uploadPins(PIN, ...documents);

  expect(await listMessages('mina', 'pin')).toHaveLength(1);
});

it('alerts once for an event that is delivered twice concurrently', async () => {
  const change = await storePin(PIN);

  await Promise.all([
    sendPinAlerts(buildServerContext(), change),
    sendPinAlerts(buildServerContext(), change),
  ]);

  expect(await listMessages('mina', 'pin')).toHaveLength(1);
});

it('alerts only for the latest pin when events arrive out of order', async () => {
  const firstChange = await storePin(PIN);
  await uploadPins({...PIN, id: 'pin-2'});

  await sendPinAlerts(buildServerContext(), firstChange);

  expect(await listMessages('mina', 'pin')).toMatchObject([{pinId: 'pin-2'}]);
});

it('does not alert for a pin that was removed before its event arrived', async () => {
  const change = await storePin(PIN);
  await storePin(TOMBSTONE);

  await sendPinAlerts(buildServerContext(), change);

  expect(await listMessages('mina', 'pin')).toEqual([]);
});

it('does not alert for an expired pin', async () => {
  await sendPinAlerts(
    buildServerContext(NOW_MS + 3 * HOUR_MS),
    await storePin(PIN),
  );

  expect(await listMessages('mina', 'pin')).toEqual([]);
});
