import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {deleteApp, initializeApp} from 'firebase/app';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore/lite';
import {Firestore, WriteBatch} from 'firebase-admin/firestore';

import {planPublish} from '../../admin/plan/planPublish';
import {publishDirectory} from '../../admin/publishDirectory';
import {connectFestivalStore} from '../../admin/store/connectFestivalStore';
import {applyRecordDelta} from '../../domain/festival/recordDelta';
import {createFestivalCatalog} from '../../src/services/firebase/firestoreFestivalCatalog';
import {
  buildFestivalSource,
  buildLineupRows,
  buildPathFeature,
  buildPointFeature,
  removeTemporaryDirectories,
  writeFestivalDirectory,
} from '../support/publisherFixtures';

const ROWS = buildLineupRows(5);
const MOVED_ROWS = [...buildLineupRows(1, '21:00,22:00'), ...ROWS.slice(1)];
const EXTENDED_ROWS = [...ROWS, 'Odd Hours,Foundry,Sun,12:00,13:00'];

let projectId;
let store;
let clientApp;
let catalog;

async function planRows(rows, options?) {
  const source = buildFestivalSource(rows, options);
  return planPublish(
    source,
    await store.readFestivalPack(source.config.id),
    Date.now(),
  );
}

async function publishRows(rows, options?) {
  const plan = await planRows(rows, options);
  await store.commitPlan(plan);
  return plan.next;
}

/** The shape of a plan that exceeds one commit, with one record per commit. */
function deferWrites(plan) {
  return {
    ...plan,
    atomicWrites: [],
    deferredCommits: plan.atomicWrites.map(write => [write]),
  };
}

/** Reads through the app's adapter, without sign-in. */
async function downloadPack() {
  const festival = await catalog.getFestival('testfield');
  const texts = await Promise.all(
    festival.snapshotChunkIds.map(id => catalog.getSnapshotChunk(id)),
  );
  return {festival, ...JSON.parse(texts.join(''))};
}

/** Runs `action` until its first call of the Admin SDK's `methodName`, as if the process were killed there. */
async function interruptAt(sdkClass, methodName, action) {
  jest.spyOn(sdkClass.prototype, methodName).mockImplementationOnce(() => {
    throw new Error('interrupted');
  });
  await expect(action()).rejects.toThrow('interrupted');
}

beforeEach(async () => {
  projectId = `demo-publish-${randomUUID().slice(0, 8)}`;
  store = await connectFestivalStore(projectId);
  clientApp = initializeApp({projectId}, projectId);
  connectFirestoreEmulator(getFirestore(clientApp), '127.0.0.1', 8080);
  catalog = createFestivalCatalog(getFirestore(clientApp));
});

afterEach(async () => {
  jest.restoreAllMocks();
  removeTemporaryDirectories();
  await store.close();
  await deleteApp(clientApp);
});

describe('publishing', () => {
  it('works through the command line', async () => {
    const args = [
      'publish',
      writeFestivalDirectory(ROWS),
      '--project',
      projectId,
    ];

    await promisify(execFile)('npm', ['run', 'festival', '--', ...args]);

    expect((await downloadPack()).sets).toHaveLength(5);
  });

  it('stores a snapshot that the app can download', async () => {
    const pack = await publishRows(ROWS);

    expect(await downloadPack()).toEqual(pack);
  });

  it('makes no new version of an unchanged directory', async () => {
    await publishDirectory(store, 'festivals/neon-mesa');

    const festival = await publishDirectory(store, 'festivals/neon-mesa');

    expect(festival.lineupVersion).toBe(1);
  });

  it('gives the app only the changed set', async () => {
    await publishRows(ROWS);
    await publishRows(MOVED_ROWS);

    const {changedRecords} = await catalog.getRecordDelta('testfield', 1);

    expect(Object.values(changedRecords).flat()).toMatchObject([
      {status: 'changed'},
    ]);
  });

  it('updates the app across a skipped version', async () => {
    const installed = await publishRows(ROWS, {
      features: [buildPointFeature('water', 'Tap', [0, 0])],
    });
    await publishRows(EXTENDED_ROWS);
    const {festival} = await publishRows(MOVED_ROWS, {
      features: [buildPathFeature('Avenue', [0, 0], [90, 0])],
    });

    const delta = await catalog.getRecordDelta('testfield', 1);

    expect({festival, ...applyRecordDelta(installed, delta)}).toEqual(
      await downloadPack(),
    );
  });

  it('writes the records of deferred commits', async () => {
    await store.commitPlan(deferWrites(await planRows(ROWS)));

    const {changedRecords} = await catalog.getRecordDelta('testfield', 0);

    expect(changedRecords.sets).toHaveLength(5);
  });

  it('keeps the snapshots of the last two versions only', async () => {
    const chunkIds = [];
    for (const rows of [ROWS, MOVED_ROWS, EXTENDED_ROWS]) {
      chunkIds.push(...(await publishRows(rows)).festival.snapshotChunkIds);
    }

    const results = await Promise.allSettled(
      chunkIds.map(id => catalog.getSnapshotChunk(id)),
    );

    expect(results.map(result => result.status)).toEqual([
      'rejected',
      'fulfilled',
      'fulfilled',
    ]);
  });

  it('refuses a fourth festival at the commit', async () => {
    for (const id of ['a', 'b', 'c']) {
      await publishRows(ROWS, {config: {id}});
    }

    await expect(publishRows(ROWS)).rejects.toThrow('supports 3 festivals');
  });

  it('leaves the old version whole when interrupted before the commit', async () => {
    const pack = await publishRows(ROWS);

    await interruptAt(WriteBatch, 'update', () => publishRows(MOVED_ROWS));

    expect(await downloadPack()).toEqual(pack);
  });

  it('commits exactly one of two concurrent publishes', async () => {
    await publishRows(ROWS);
    const plans = [await planRows(MOVED_ROWS), await planRows(EXTENDED_ROWS)];

    const results = await Promise.allSettled(plans.map(store.commitPlan));

    const committedPlans = plans.filter(
      (_, index) => results[index].status === 'fulfilled',
    );
    expect(committedPlans.map(plan => plan.next)).toEqual([
      await downloadPack(),
    ]);
  });

  it.each([
    ['first versions', []],
    ['updates', [ROWS]],
  ])(
    'explains the conflict between concurrent %s',
    async (_description, publishedVersions) => {
      await Promise.all(publishedVersions.map(rows => publishRows(rows)));
      const plans = [await planRows(MOVED_ROWS), await planRows(EXTENDED_ROWS)];

      const results = await Promise.allSettled(plans.map(store.commitPlan));

      expect(results.flatMap(result => result.reason?.message ?? [])).toEqual([
        expect.stringContaining('another command changed "testfield"'),
      ]);
    },
  );

  it('refuses a plan made before the festival was removed and published again', async () => {
    await publishRows(ROWS);
    const stalePlan = await planRows(MOVED_ROWS);
    await store.removeFestival('testfield');
    await publishRows(EXTENDED_ROWS);

    await expect(store.commitPlan(stalePlan)).rejects.toThrow(
      'another command changed "testfield"',
    );
  });
});

describe('removing', () => {
  beforeEach(() => publishRows(ROWS));

  it('deletes the festival from the catalog', async () => {
    await store.removeFestival('testfield');

    expect(await catalog.listFestivals()).toEqual([]);
  });

  it('deletes its records', async () => {
    await store.removeFestival('testfield');

    expect((await catalog.getRecordDelta('testfield', 0)).maxVersion).toBe(0);
  });

  it('keeps the records of a festival whose id has the same prefix', async () => {
    await publishRows(ROWS, {config: {id: 'testfields'}});

    await store.removeFestival('testfield');

    const {changedRecords} = await catalog.getRecordDelta('testfields', 0);
    expect(changedRecords.sets).toHaveLength(5);
  });

  it('blocks a new publish when interrupted', async () => {
    await interruptAt(Firestore, 'bulkWriter', () =>
      store.removeFestival('testfield'),
    );

    await expect(publishRows(ROWS)).rejects.toThrow('did not finish');
  });

  it('can be repeated after an interruption', async () => {
    await interruptAt(Firestore, 'bulkWriter', () =>
      store.removeFestival('testfield'),
    );

    await store.removeFestival('testfield');

    expect((await publishRows(ROWS)).festival.lineupVersion).toBe(1);
  });
});
