import {
  buildFestivalSource,
  buildLineupRows,
  buildPointFeature,
} from '../../tests/support/publisherFixtures';
import {planPublish} from './planPublish';

const ROWS = buildLineupRows(30);
const MOVED_ROWS = [...buildLineupRows(20, '21:00,22:00'), ...ROWS.slice(20)];

function planUpdate(nextSource, publishedSource = buildFestivalSource(ROWS)) {
  return planPublish(
    nextSource,
    planPublish(publishedSource, null, 1000).next,
    2000,
  );
}

it('has no changes for unchanged input', () => {
  expect(planUpdate(buildFestivalSource(ROWS)).hasChanges).toBe(false);
});

it('has changes when only the festival name differs', () => {
  const source = buildFestivalSource(ROWS, {config: {name: 'Testfield 2027'}});

  expect(planUpdate(source)).toMatchObject({
    hasChanges: true,
    atomicWrites: [],
  });
});

it('increments only lineupVersion for a small change', () => {
  expect(
    planUpdate(buildFestivalSource(MOVED_ROWS)).next.festival,
  ).toMatchObject({lineupVersion: 2, minimumDeltaVersion: 1, createdAt: 1000});
});

it('writes 20 records for 20 moved sets', () => {
  expect(planUpdate(buildFestivalSource(MOVED_ROWS)).atomicWrites).toHaveLength(
    20,
  );
});

it('writes a tombstone for a deleted facility', () => {
  const publishedSource = buildFestivalSource(ROWS, {
    features: [buildPointFeature('water', 'Tap', [0, 0])],
  });

  expect(
    planUpdate(buildFestivalSource(ROWS), publishedSource).atomicWrites,
  ).toMatchObject([
    {
      collection: 'facilities',
      document: {festivalId: 'testfield', version: 2, isDeleted: true},
    },
  ]);
});

it('uses different chunk ids for different content of one version', () => {
  const [firstChunk] = planUpdate(
    buildFestivalSource(MOVED_ROWS),
  ).snapshotChunks;
  const [secondChunk] = planUpdate(
    buildFestivalSource(ROWS.slice(1)),
  ).snapshotChunks;

  expect(firstChunk.id).not.toBe(secondChunk.id);
});

describe('a change that exceeds one commit', () => {
  const plan = planUpdate(
    buildFestivalSource([
      ...buildLineupRows(7030),
      'Odd Hours,Foundry,Sun,12:00,13:00',
    ]),
  );

  it('raises minimumDeltaVersion', () => {
    expect(plan.next.festival.minimumDeltaVersion).toBe(2);
  });

  it('divides the records between the atomic and the deferred commits', () => {
    expect([plan.atomicWrites, ...plan.deferredCommits].flat()).toHaveLength(
      14_003,
    );
  });

  it('commits a new stage together with the festival document', () => {
    expect(plan.atomicWrites[0]).toMatchObject({
      collection: 'stages',
      document: {id: 'foundry'},
    });
  });
});
