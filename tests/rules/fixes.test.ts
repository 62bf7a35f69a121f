import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';

import {MINUTE_MS} from '../../domain/time/units';
import {buildFixOf} from '../integration/support/documentBuilders';
import {
  closeRulesProject,
  getClient,
  loadRules,
  resetOwner,
  writeAsOwner,
} from './rulesEnvironment';

function buildFixDocument(fields: object = {}) {
  return {
    ...buildFixOf('owner', Date.now()),
    readerUids: ['friend'],
    ...fields,
  };
}

function writeFix(fields?: object) {
  return writeAsOwner('fixes/owner', buildFixDocument(fields));
}

function createSharingOffBatch() {
  const client = getClient('owner');
  const batch = client
    .batch()
    .update(client.doc('users/owner'), {sharing: false, revision: 6});
  return {batch, fixRef: client.doc('fixes/owner')};
}

beforeAll(loadRules);
beforeEach(resetOwner);
afterAll(closeRulesProject);

it.each([{lat: 90, lng: -180}, {accuracyM: 0}, {stageId: 'foundry'}])(
  'accepts a fix with %j',
  async fields => {
    await assertSucceeds(writeFix(fields));
  },
);

it.each([
  {lat: 90.1},
  {lng: -180.1},
  {lat: NaN},
  {accuracyM: -1},
  {stageId: ''},
  {stageId: 'a/b'},
])('refuses a fix with %p', async fields => {
  await assertFails(writeFix(fields));
});

describe('the capture time', () => {
  it.each([-25, 14])(
    'can be %i minutes from server time',
    async offsetMinutes => {
      await assertSucceeds(
        writeFix({at: Date.now() + offsetMinutes * MINUTE_MS}),
      );
    },
  );

  it('cannot be 16 minutes ahead of server time', async () => {
    await assertFails(writeFix({at: Date.now() + 16 * MINUTE_MS}));
  });

  it.each([0, 10])(
    'cannot decrease on a clock that is %i minutes ahead',
    async offsetMinutes => {
      const at = Date.now() + offsetMinutes * MINUTE_MS;
      await writeFix({at});

      await assertFails(writeFix({at: at - 1}));
    },
  );

  it('can return to server time after a clock that ran ahead is corrected', async () => {
    await writeFix({at: Date.now() + 10 * MINUTE_MS});

    await assertSucceeds(writeFix({at: Date.now()}));
  });
});

describe('turning sharing off', () => {
  it('is refused while a fix remains', async () => {
    await writeFix();

    await assertFails(createSharingOffBatch().batch.commit());
  });

  it('is refused in a batch that creates a fix', async () => {
    const {batch, fixRef} = createSharingOffBatch();

    await assertFails(batch.set(fixRef, buildFixDocument()).commit());
  });

  it('is accepted in a batch that deletes the fix', async () => {
    await writeFix();
    const {batch, fixRef} = createSharingOffBatch();

    await assertSucceeds(batch.delete(fixRef).commit());
  });

  it('keeps a late upload from restoring the fix', async () => {
    await writeFix();
    const {batch, fixRef} = createSharingOffBatch();
    await batch.delete(fixRef).commit();

    await assertFails(writeFix());
  });
});
