import type {FestivalRecords} from '../../domain/festival/schemas';
import {listPublishedSets, type PublishedSet} from '../matching/publishedSets';
import {isSameSlot} from '../../domain/festival/setSlot';

interface SetChange {
  before: PublishedSet;
  after: PublishedSet;
}

/** One set can be in several lists, for example when it is both moved and renamed. */
export interface SetChanges {
  added: PublishedSet[];
  moved: SetChange[];
  renamed: SetChange[];
  cancelled: PublishedSet[];
  reinstated: PublishedSet[];
}

export function listSetChanges(
  published: FestivalRecords,
  next: FestivalRecords,
): SetChanges {
  const publishedById = new Map(
    listPublishedSets(published).map(set => [set.record.id, set]),
  );
  const changes: SetChanges = {
    added: [],
    moved: [],
    renamed: [],
    cancelled: [],
    reinstated: [],
  };
  for (const after of listPublishedSets(next)) {
    const before = publishedById.get(after.record.id);
    if (!before) {
      changes.added.push(after);
      continue;
    }
    if (!isSameSlot(before, after)) {
      changes.moved.push({before, after});
    }
    if (before.artistName !== after.artistName) {
      changes.renamed.push({before, after});
    }
    if (before.isCancelled !== after.isCancelled) {
      changes[after.isCancelled ? 'cancelled' : 'reinstated'].push(after);
    }
  }
  return changes;
}
