import type {Stage} from '../festival/schemas';
import {parseQuery} from '../search/literalMatch';
import {normalizeText} from '../search/normalizeText';
import {NO_FILTERS, type SetFilters} from './setFilters';

const MIN_QUERY_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 2;

/** A genre or a stage that a search query can name. */
export interface FilterSuggestion {
  kind: 'genre' | 'stage';
  label: string;
  spacedLabel: string;
  filters: SetFilters;
}

function createSuggestion(
  kind: FilterSuggestion['kind'],
  label: string,
  filters: Partial<SetFilters>,
): FilterSuggestion {
  const spacedLabel = normalizeText(label).spaced;
  return {kind, label, spacedLabel, filters: {...NO_FILTERS, ...filters}};
}

/** Shortest label first, so that "pop" suggests Pop before Dream pop. */
export function listFilterSuggestions(
  genres: readonly string[],
  stages: readonly Stage[],
): FilterSuggestion[] {
  return [
    ...genres.map(genre => createSuggestion('genre', genre, {genres: [genre]})),
    ...stages.map(({id, name}) =>
      createSuggestion('stage', name, {stageIds: [id]}),
    ),
  ].sort((first, second) => first.label.length - second.label.length);
}

export function findFilterSuggestions(
  suggestions: readonly FilterSuggestion[],
  query: string,
): FilterSuggestion[] {
  const {compact, wordPrefixPattern} = parseQuery(query);
  if (compact.length < MIN_QUERY_LENGTH) {
    return [];
  }
  return suggestions
    .filter(({spacedLabel}) => wordPrefixPattern.test(spacedLabel))
    .slice(0, MAX_SUGGESTION_COUNT);
}
