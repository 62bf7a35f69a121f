import {
  buildArtist,
  buildFestivalPack,
} from '../../tests/support/festivalBuilders';
import {festivalRecordsSchema, RECORD_COLLECTIONS} from './schemas';
import {serializeSnapshot, splitCollections} from './snapshotText';

const RECORDS = festivalRecordsSchema.parse(buildFestivalPack());

function parseLines(text) {
  return splitCollections(text).map(line => JSON.parse(line));
}

it('writes one valid JSON object', () => {
  expect(JSON.parse(serializeSnapshot(RECORDS))).toEqual(RECORDS);
});

it('splits a snapshot into one object per collection', () => {
  expect(parseLines(serializeSnapshot(RECORDS))).toEqual(
    RECORD_COLLECTIONS.map(collection => ({[collection]: RECORDS[collection]})),
  );
});

it('does not split at a line break inside a name', () => {
  const artists = [buildArtist({name: 'Crosby,\nStills'})];

  expect(parseLines(serializeSnapshot({...RECORDS, artists}))).toContainEqual({
    artists,
  });
});
