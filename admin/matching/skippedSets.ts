import {groupByKey} from '../../domain/collections';
import type {InvalidRow} from '../lineup/parseLineup';
import {getNameKey, isPlaceholderName} from '../names';
import {getNameSimilarity, MIN_NAME_SIMILARITY} from './nameSimilarity';
import type {PublishedSet} from './publishedSets';

type Identity = Partial<
  Pick<PublishedSet, 'sourceId' | 'artistName' | 'stageName' | 'start'>
>;
export type IdentityFields = readonly (keyof Identity)[];

export const EXACT_IDENTITIES: IdentityFields[] = [
  ['sourceId'],
  ['artistName', 'stageName', 'start'],
];

/** Most specific first. */
export const APPROXIMATE_IDENTITIES: IdentityFields[] = [
  ['artistName', 'start'],
  ['artistName', 'stageName'],
  ['artistName'],
  ['stageName', 'start'],
];

function getKey(identity: Identity, fields: IdentityFields): string | null {
  const values = fields.map(field => getNameKey(String(identity[field] ?? '')));
  return values.includes('') ? null : values.join(' ');
}

function getRowIdentity({cells, start}: InvalidRow): Identity {
  return {
    sourceId: cells.id,
    artistName: cells.artist,
    stageName: cells.stage,
    start,
  };
}

/** Maps each invalid row to all the sets that agree with it on `fields`. A row without any is absent. */
export function findSkippedSets(
  fields: IdentityFields,
  publishedSets: Iterable<PublishedSet>,
  invalidRows: Iterable<InvalidRow>,
): Map<InvalidRow, PublishedSet[]> {
  const setsByKey = groupByKey(publishedSets, set => getKey(set, fields));
  setsByKey.delete(null);
  const setsByRow = new Map<InvalidRow, PublishedSet[]>();
  for (const row of invalidRows) {
    const sets = setsByKey.get(getKey(getRowIdentity(row), fields));
    if (sets) {
      setsByRow.set(row, sets);
    }
  }
  return setsByRow;
}

/** The fallback for a row that no identity matches. A false positive only delays a cancellation. */
export function isPossibleMatch(row: InvalidRow, set: PublishedSet): boolean {
  const {artist = '', stage = ''} = row.cells;
  if (getNameSimilarity(artist, set.artistName) >= MIN_NAME_SIMILARITY) {
    return true;
  }
  if (artist !== '' && !isPlaceholderName(set.artistName)) {
    return false;
  }
  return row.start === undefined
    ? getNameKey(stage) === getNameKey(set.stageName)
    : stage === '' && row.start === set.start;
}
