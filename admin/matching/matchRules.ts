import type {SetSlot} from '../../domain/festival/schemas';
import {getNameKey, isPlaceholderName} from '../names';
import {getNameSimilarity, MIN_NAME_SIMILARITY} from './nameSimilarity';

/** The fields on which a published set and a lineup entry are compared. */
export interface ComparableSet extends SetSlot {
  artistName: string;
  sourceId?: string;
  isCancelled: boolean;
}

export interface MatchRule {
  /** Only sets with equal keys are compared; `undefined` excludes the set from the rule. */
  getKey(set: ComparableSet): string | undefined;
  /** The pair with the lowest cost matches first; `null` rejects the pair. */
  getCost(published: ComparableSet, entry: ComparableSet): number | null;
}

function getArtistKey({artistName}: ComparableSet): string | undefined {
  return isPlaceholderName(artistName) ? undefined : getNameKey(artistName);
}

/** The time shift in milliseconds, plus 1 for a stage change so that ties prefer the same stage. */
function getMoveCost(from: SetSlot, to: SetSlot): number {
  return Math.abs(from.start - to.start) + Number(from.stageId !== to.stageId);
}

/** Intersection over union; not positive when the intervals are disjoint. */
function getOverlapRatio(first: SetSlot, second: SetSlot): number {
  return (
    (Math.min(first.end, second.end) - Math.max(first.start, second.start)) /
    (Math.max(first.end, second.end) - Math.min(first.start, second.start))
  );
}

const SAME_SOURCE_ID: MatchRule = {
  getKey: set => set.sourceId,
  getCost: () => 0,
};

const SAME_ARTIST_AND_SLOT: MatchRule = {
  getKey: ({artistName, stageId, start, end}) =>
    [getNameKey(artistName), stageId, start, end].join(' '),
  getCost: published => Number(published.isCancelled),
};

const SAME_ARTIST_AND_STATUS: MatchRule = {
  getKey: getArtistKey,
  getCost: (published, entry) =>
    published.isCancelled === entry.isCancelled
      ? getMoveCost(published, entry)
      : null,
};

const SAME_ARTIST: MatchRule = {getKey: getArtistKey, getCost: getMoveCost};

const SIMILAR_NAME_IN_SLOT: MatchRule = {
  getKey: set => (getArtistKey(set) ? set.stageId : undefined),
  getCost: (published, entry) => {
    const overlapRatio = getOverlapRatio(published, entry);
    if (overlapRatio <= 0) {
      return null;
    }
    const similarity = getNameSimilarity(
      published.artistName,
      entry.artistName,
    );
    return similarity >= MIN_NAME_SIMILARITY
      ? -(similarity + overlapRatio)
      : null;
  },
};

const PLACEHOLDER_IN_SLOT: MatchRule = {
  getKey: set => set.stageId,
  getCost: (published, entry) => {
    const overlapRatio = getOverlapRatio(published, entry);
    return overlapRatio > 0 && isPlaceholderName(published.artistName)
      ? -overlapRatio
      : null;
  },
};

export const EXACT_RULES = [SAME_SOURCE_ID, SAME_ARTIST_AND_SLOT];

/** An artist's active set moves before one of its cancelled sets is reinstated. */
export const APPROXIMATE_RULES = [
  SAME_ARTIST_AND_STATUS,
  SAME_ARTIST,
  SIMILAR_NAME_IN_SLOT,
  PLACEHOLDER_IN_SLOT,
];
