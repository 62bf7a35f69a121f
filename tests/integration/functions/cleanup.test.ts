import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time/units';
import {deleteExpiredDocuments} from '../../../functions/src/cleanup/expiredDocuments';
import {
  buildFixOf,
  buildPinOf,
  buildReplyOf,
} from '../support/documentBuilders';
import {
  buildServerContext,
  closeProject,
  firestore,
  NOW_MS,
  readData,
  resetProject,
  writeDocuments,
} from '../support/testProject';

const EXPIRY = {expiresAt: NOW_MS + MINUTE_MS};

function runCleanup(nowMs: number) {
  return deleteExpiredDocuments(buildServerContext(nowMs));
}

beforeEach(() => resetProject());
afterAll(closeProject);

describe.each([
  ['fixes/alex', buildFixOf('alex', NOW_MS), 60 * MINUTE_MS + 1],
  ['pins/alex', buildPinOf('alex', NOW_MS), 3 * HOUR_MS],
  ['pinReplies/alex_mina', buildReplyOf('alex', 'mina', NOW_MS), 3 * HOUR_MS],
  ['friendLinks/pending', {status: 'pending', createdAt: NOW_MS}, 7 * DAY_MS],
  ['friendLinks/declined', {status: 'declined', createdAt: NOW_MS}, 7 * DAY_MS],
  ['users/alex/pushMessages/message', EXPIRY, MINUTE_MS],
  ['pairingTokens/token', EXPIRY, MINUTE_MS],
  ['pinAlerts/alex', EXPIRY, MINUTE_MS],
  ['arrivalCooldowns/cooldown', EXPIRY, MINUTE_MS],
  ['rateLimits/limit', EXPIRY, MINUTE_MS],
])('%s', (path, data, lifetimeMs) => {
  beforeEach(() => writeDocuments({[path]: data}));

  it('is kept until it expires', async () => {
    await runCleanup(NOW_MS + lifetimeMs - 1);

    expect(await readData(path)).toEqual(data);
  });

  it('is deleted once it expires', async () => {
    await runCleanup(NOW_MS + lifetimeMs);

    expect(await readData(path)).toBeUndefined();
  });
});

it('never deletes an accepted link', async () => {
  await writeDocuments({
    'friendLinks/accepted': {
      status: 'accepted',
      createdAt: NOW_MS,
      pairing: null,
    },
  });

  await runCleanup(NOW_MS + 365 * DAY_MS);

  expect(await readData('friendLinks/accepted')).toBeDefined();
});

it.each([
  [3 * HOUR_MS - 1, true],
  [3 * HOUR_MS, false],
])(
  '%i ms after a pin is removed, its tombstone exists: %s',
  async (ageMs, expectedExists) => {
    const tombstoneRef = firestore.doc('pins/alex');
    const {writeTime} = await tombstoneRef.set({isDeleted: true});

    await runCleanup(writeTime.toMillis() + ageMs);

    expect((await tombstoneRef.get()).exists).toBe(expectedExists);
  },
);

it('deletes an expired fix on the second page of the scan', async () => {
  const freshFixes = Array.from({length: 500}, (_, index) => [
    `fixes/a${index}`,
    {at: NOW_MS},
  ]);
  await writeDocuments({
    ...Object.fromEntries(freshFixes),
    'fixes/z': {at: NOW_MS - DAY_MS},
  });

  await runCleanup(NOW_MS);

  expect(await readData('fixes/z')).toBeUndefined();
});
