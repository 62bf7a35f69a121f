import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {readFestivalSource} from '../../admin/source/readFestivalSource';
import {formatTimeRange} from '../../domain/time/timeFormat';
import {writeFestivalCopy} from './festivalCopy';

const sourceDirectory = 'festivals/harrowfield';
const source = readFestivalSource(sourceDirectory);
const outputDirectory = mkdtempSync(join(tmpdir(), 'festival-copy-'));
const start = {startDate: '2028-12-30', timezone: 'Asia/Kathmandu'};
let copy;

beforeAll(() => {
  writeFestivalCopy({source, sourceDirectory, outputDirectory, start});
  copy = readFestivalSource(outputDirectory);
});
afterAll(() => rmSync(outputDirectory, {recursive: true}));

function listLocalEntries({config, lineup}) {
  return lineup.entries.map(entry => [
    entry.artistName,
    entry.stageName,
    entry.genres,
    entry.streamingUrl,
    entry.isCancelled,
    formatTimeRange(config, entry),
  ]);
}

it('keeps the length of the festival', () => {
  expect(copy.config.endDate).toBe('2029-01-01');
});

it('keeps every set at its local clock time', () => {
  expect(listLocalEntries(copy)).toEqual(listLocalEntries(source));
});

it('keeps the grounds', () => {
  expect(copy.features).toHaveLength(source.features.length);
});

it('keeps the grounds of a copy that replaces itself', () => {
  writeFestivalCopy({
    source: copy,
    sourceDirectory: outputDirectory,
    outputDirectory,
    start,
  });

  expect(readFestivalSource(outputDirectory).features).toEqual(source.features);
});
