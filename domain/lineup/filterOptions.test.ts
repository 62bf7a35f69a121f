import {
  buildLineupEntries,
  buildLineupPack,
} from '../../tests/support/lineupBuilders';
import {
  listStageOptions,
  pickLeadingOptions,
  searchOptions,
} from './filterOptions';

function buildOption(label, setCount = 1, isSelected = false) {
  return {value: label, label, setCount, isSelected};
}

function listLabels(options) {
  return options.map(option => option.label);
}

it('lists a stage without sets after smaller stages that have some', () => {
  const rows = [
    {name: 'A', stage: 'Meridian'},
    {name: 'B', stage: 'Foxhole'},
  ];
  const {stages} = buildLineupPack(rows);

  const options = listStageOptions(stages, buildLineupEntries([rows[1]]), []);

  expect(listLabels(options)).toEqual(['Foxhole', 'Meridian']);
});

it.each([
  ['', ['Drum & bass', 'Hip-hop', 'Électro']],
  ['hiphop', ['Hip-hop']],
  ['bass', ['Drum & bass']],
  ['elec', ['Électro']],
  ['polka', []],
])('narrows the options to those that match "%s"', (query, expectedLabels) => {
  const options = ['Drum & bass', 'Hip-hop', 'Électro'].map(label =>
    buildOption(label),
  );

  expect(listLabels(searchOptions(options, query))).toEqual(expectedLabels);
});

describe('pickLeadingOptions', () => {
  it('leaves out an option without sets', () => {
    const options = [buildOption('Indie'), buildOption('Jazz', 0)];

    expect(listLabels(pickLeadingOptions(options, 5))).toEqual(['Indie']);
  });

  it('keeps a selected option at its index', () => {
    const options = [buildOption('Indie'), buildOption('Jazz', 1, true)];

    expect(listLabels(pickLeadingOptions(options, 2))).toEqual([
      'Indie',
      'Jazz',
    ]);
  });

  it('puts a selected option from beyond maxCount first', () => {
    const options = [buildOption('Indie'), buildOption('Jazz', 1, true)];

    expect(listLabels(pickLeadingOptions(options, 1))).toEqual([
      'Jazz',
      'Indie',
    ]);
  });
});
