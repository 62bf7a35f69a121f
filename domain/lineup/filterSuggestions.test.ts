import {buildStage} from '../../tests/support/festivalBuilders';
import {
  findFilterSuggestions,
  listFilterSuggestions,
} from './filterSuggestions';

const SUGGESTIONS = listFilterSuggestions(
  ['Dream pop', 'Pop', 'Psychedelic pop'],
  [buildStage({name: 'The Glade'})],
);

it.each([
  ['pop', ['Pop', 'Dream pop']],
  ['gla', ['The Glade']],
  ['po', []],
  ['lade', []],
])('suggests for "%s" the filters %j', (query, expectedLabels) => {
  const suggestions = findFilterSuggestions(SUGGESTIONS, query);

  expect(suggestions.map(({label}) => label)).toEqual(expectedLabels);
});
