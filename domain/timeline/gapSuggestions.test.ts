import {parseTime} from '../../tests/support/festivalBuilders';
import {buildNamedSet, buildPackOfSets} from '../../tests/support/planBuilders';
import {createLineupIndex, getLineupEntry} from '../festival/lineupEntry';
import {findGapSuggestions} from './gapSuggestions';

const FAVOURITE_SETS = [
  buildNamedSet('A', '19:00-20:00'),
  buildNamedSet('Z', '22:00-23:00'),
];

/** The gap runs from 20:00 to 22:00, at Meridian on both ends. */
function findSuggestedIds(sets, {genres = {}, now = '19:00'} = {}) {
  const pack = buildPackOfSets([...FAVOURITE_SETS, ...sets], genres);
  const index = createLineupIndex(pack);
  const favourites = FAVOURITE_SETS.map(set => getLineupEntry(index, set));
  const [origin, destination] = favourites;
  const {wholeSets, partialSets} = findGapSuggestions({
    gap: {
      start: origin.set.end,
      end: destination.set.start,
      origin,
      destination,
    },
    sets: pack.sets,
    index,
    favourites,
    nowMs: parseTime(now),
  });
  return {
    whole: wholeSets.map(({set}) => set.id),
    partial: partialSets.map(({set}) => set.id),
  };
}

describe('findGapSuggestions', () => {
  it.each([
    ['20:06-21:54', {whole: ['B'], partial: []}],
    ['20:05-21:00', {whole: [], partial: ['B']}],
    ['21:00-21:55', {whole: [], partial: ['B']}],
    ['19:30-20:31', {whole: [], partial: ['B']}],
    ['19:30-20:30', {whole: [], partial: []}],
  ])('allows for a 6 min walk each way to a set at %s', (times, expected) => {
    expect(findSuggestedIds([buildNamedSet('B', times, 'glade')])).toEqual(
      expected,
    );
  });

  it('lists the most starred genres first, then larger stages', () => {
    const sets = [
      buildNamedSet('B', '20:30-21:00', 'foundry'),
      buildNamedSet('C', '20:30-21:00'),
      buildNamedSet('D', '20:30-21:00', 'glade'),
      buildNamedSet('E', '21:00-21:30', 'glade'),
    ];
    const genres = {
      A: ['Folk', 'Jazz'],
      Z: ['Folk'],
      C: ['Punk'],
      D: ['Jazz'],
      E: ['Folk'],
    };

    expect(findSuggestedIds(sets, {genres}).whole).toEqual([
      'E',
      'D',
      'C',
      'B',
    ]);
  });

  it('omits a cancelled set', () => {
    const set = buildNamedSet('B', '20:30-21:00', 'glade', {
      status: 'cancelled',
    });

    expect(findSuggestedIds([set])).toEqual({whole: [], partial: []});
  });

  it('omits a set that is nearly over', () => {
    const set = buildNamedSet('B', '20:30-21:00', 'glade');

    expect(findSuggestedIds([set], {now: '20:45'})).toEqual({
      whole: [],
      partial: [],
    });
  });
});
