import Flatbush from 'flatbush';

import {groupByKey} from '../../domain/collections';
import type {SourceEntry} from '../lineup/parseLineup';
import type {MatchRule} from './matchRules';
import type {PublishedSet} from './publishedSets';

/** Bounds the comparisons per entry, so that matching stays linear when one key has thousands of sets. */
const MAX_CANDIDATE_COUNT = 64;

interface CandidatePair {
  published: PublishedSet;
  entry: SourceEntry;
  cost: number;
}

function createCandidateLookup(
  sets: readonly PublishedSet[],
): (entry: SourceEntry) => readonly PublishedSet[] {
  if (sets.length <= MAX_CANDIDATE_COUNT) {
    return () => sets;
  }
  const tree = new Flatbush(sets.length);
  for (const {start, end} of sets) {
    tree.add(start, end);
  }
  tree.finish();
  return ({start, end}) =>
    tree
      .neighbors(start, end, MAX_CANDIDATE_COUNT)
      .flatMap(index => sets[index] ?? []);
}

/** The pairs that `rule` accepts, lowest cost first. */
export function listCandidatePairs(
  rule: MatchRule,
  publishedSets: Iterable<PublishedSet>,
  entries: Iterable<SourceEntry>,
): CandidatePair[] {
  const entriesByKey = groupByKey(entries, rule.getKey);
  entriesByKey.delete(undefined);
  const pairs: CandidatePair[] = [];
  for (const [key, sets] of groupByKey(publishedSets, rule.getKey)) {
    const findCandidates = createCandidateLookup(sets);
    for (const entry of entriesByKey.get(key) ?? []) {
      for (const published of findCandidates(entry)) {
        const cost = rule.getCost(published, entry);
        if (cost !== null) {
          pairs.push({published, entry, cost});
        }
      }
    }
  }
  return pairs.sort((first, second) => first.cost - second.cost);
}
