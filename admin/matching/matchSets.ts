import type {FestivalRecords, LineupSet} from '../../domain/festival/schemas';
import type {Lineup, SourceEntry} from '../lineup/parseLineup';
import {listCandidatePairs} from './candidatePairs';
import {APPROXIMATE_RULES, EXACT_RULES, type MatchRule} from './matchRules';
import {listPublishedSets, type PublishedSet} from './publishedSets';
import {
  APPROXIMATE_IDENTITIES,
  EXACT_IDENTITIES,
  findSkippedSets,
  type IdentityFields,
  isPossibleMatch,
} from './skippedSets';

/** Every published set is in exactly one of the three. */
interface SetMatching {
  matches: Map<SourceEntry, LineupSet>;
  /** Sets whose row is invalid. */
  skippedSets: PublishedSet[];
  /** Sets without a row. */
  removedSets: PublishedSet[];
}

/** Pairs the lineup's rows with published sets, whose ids the attendees' favourites refer to. */
export function matchSets(
  lineup: Lineup,
  publishedRecords: FestivalRecords,
): SetMatching {
  const unmatchedSets = new Set(listPublishedSets(publishedRecords));
  const unmatchedEntries = new Set(lineup.entries);
  const unmatchedInvalidRows = new Set(lineup.invalidRows);
  const matches = new Map<SourceEntry, LineupSet>();
  const skippedSets: PublishedSet[] = [];

  function matchEntries(rule: MatchRule): void {
    const pairs = listCandidatePairs(rule, unmatchedSets, unmatchedEntries);
    for (const {published, entry} of pairs) {
      if (unmatchedSets.has(published) && unmatchedEntries.has(entry)) {
        unmatchedSets.delete(published);
        unmatchedEntries.delete(entry);
        matches.set(entry, published.record);
      }
    }
  }

  function matchInvalidRows(fields: IdentityFields): void {
    const setsByRow = findSkippedSets(
      fields,
      unmatchedSets,
      unmatchedInvalidRows,
    );
    for (const row of setsByRow.keys()) {
      unmatchedInvalidRows.delete(row);
    }
    for (const published of [...new Set(setsByRow.values())].flat()) {
      unmatchedSets.delete(published);
      skippedSets.push(published);
    }
  }

  EXACT_RULES.forEach(matchEntries);
  EXACT_IDENTITIES.forEach(matchInvalidRows);
  APPROXIMATE_RULES.forEach(matchEntries);
  APPROXIMATE_IDENTITIES.forEach(matchInvalidRows);

  const remainingRows = [...unmatchedInvalidRows];
  const removedSets: PublishedSet[] = [];
  for (const set of unmatchedSets) {
    if (remainingRows.some(row => isPossibleMatch(row, set))) {
      skippedSets.push(set);
    } else {
      removedSets.push(set);
    }
  }
  return {matches, skippedSets, removedSets};
}
