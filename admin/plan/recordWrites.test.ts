import fc from 'fast-check';

import {applyRecordDelta} from '../../domain/festival/recordDelta';
import {
  festivalRecordsSchema,
  RECORD_COLLECTIONS,
} from '../../domain/festival/schemas';
import {
  buildFestivalSource,
  buildPathFeature,
  buildPointFeature,
  buildPolygonFeature,
} from '../../tests/support/publisherFixtures';
import {planPublish} from './planPublish';

const RUN_OPTIONS = {seed: 20270625, numRuns: 100};
const FEATURES = [
  buildPointFeature('stage', 'Meridian', [0, 0]),
  buildPointFeature('stage', 'Foundry', [200, 100]),
  buildPointFeature('water', 'Tap', [50, 10]),
  buildPathFeature('East', [0, 0], [300, 0]),
  buildPathFeature('North', [200, -50], [200, 100]),
  buildPolygonFeature('lake', 'Mill Pond', [0, 50], [50, 50], [0, 90]),
];

/** Few distinct values, so that consecutive versions move, rename, cancel and reinstate sets. */
const rowArbitrary = fc
  .tuple(
    fc.constantFrom('Odd Hours', 'Edi Blue', 'Edie Blue', 'MØ', 'TBA'),
    fc.constantFrom('Meridian', 'Foundry', 'The Foundry'),
    fc.constantFrom('Fri', 'Sat'),
    fc.constantFrom('20:00-21:00', '20:30-21:30', '23:45-01:00', 'invalid'),
    fc.constantFrom('', 'Dub', 'dub/Soul'),
    fc.constantFrom('', 'no', 'yes'),
  )
  .map(cells => cells.join(','));

const versionsArbitrary = fc.array(
  fc.record({
    rows: fc.array(rowArbitrary, {minLength: 1, maxLength: 10}),
    features: fc.subarray(FEATURES),
    isDownloaded: fc.boolean(),
  }),
  {minLength: 2, maxLength: 7},
);

function planVersions(versions) {
  const plans = [];
  for (const {rows, features} of versions) {
    const source = buildFestivalSource(rows, {
      header: 'artist,stage,date,time,genres,cancelled',
      features,
    });
    plans.push(planPublish(source, plans.at(-1)?.next ?? null, 0));
  }
  return plans;
}

function readSnapshot({snapshotChunks}) {
  return festivalRecordsSchema.parse(
    JSON.parse(snapshotChunks.map(chunk => chunk.text).join('')),
  );
}

/** What a phone reads once `plans` are committed: the last write of each document, if newer than `installedVersion`. */
function readDelta(plans, installedVersion) {
  const writes = plans.flatMap(plan => plan.atomicWrites);
  const changedRecords = {};
  const deletedIds = {};
  for (const collection of RECORD_COLLECTIONS) {
    const documentsById = new Map(
      writes
        .filter(write => write.collection === collection)
        .map(({document}) => [document.id, document]),
    );
    const documents = [...documentsById.values()].filter(
      ({version}) => version > installedVersion,
    );
    changedRecords[collection] = documents.filter(({isDeleted}) => !isDeleted);
    deletedIds[collection] = documents
      .filter(({isDeleted}) => isDeleted)
      .map(({id}) => id);
  }
  return {
    changedRecords: festivalRecordsSchema.parse(changedRecords),
    deletedIds,
  };
}

it('makes a snapshot plus any run of updates equal the newest snapshot', () => {
  fc.assert(
    fc.property(versionsArbitrary, fc.nat(), (versions, snapshotIndex) => {
      const plans = planVersions(versions);
      let installedVersion = 1 + (snapshotIndex % (plans.length - 1));
      let records = readSnapshot(plans[installedVersion - 1]);

      for (
        let version = installedVersion + 1;
        version <= plans.length;
        version++
      ) {
        if (versions[version - 1].isDownloaded || version === plans.length) {
          records = applyRecordDelta(
            records,
            readDelta(plans.slice(0, version), installedVersion),
          );
          installedVersion = version;
        }
      }

      expect(records).toEqual(readSnapshot(plans.at(-1)));
    }),
    RUN_OPTIONS,
  );
});

it('keeps every set id that was ever published, exactly once', () => {
  fc.assert(
    fc.property(versionsArbitrary, versions => {
      const idsByVersion = planVersions(versions).map(plan =>
        plan.next.sets.map(set => set.id),
      );

      expect(idsByVersion.at(-1).toSorted()).toEqual(
        [...new Set(idsByVersion.flat())].sort(),
      );
    }),
    RUN_OPTIONS,
  );
});

it('writes nothing when the last version is published again', () => {
  fc.assert(
    fc.property(versionsArbitrary, versions => {
      expect(
        planVersions([...versions, versions.at(-1)]).at(-1).atomicWrites,
      ).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
