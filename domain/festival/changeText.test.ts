import {
  buildArtist,
  buildFestivalPack,
  buildLineupSet,
  parseTime,
} from '../../tests/support/festivalBuilders';
import {describeFavouriteChanges} from './changeText';
import {findLineupChanges} from './lineupChanges';

const artists = [
  buildArtist(),
  buildArtist({id: 'odd-hours', name: 'Odd Hours'}),
  buildArtist({id: 'mara-volt', name: 'Mara Volt'}),
];
const firstSet = buildLineupSet({id: 'first'});
const secondSet = buildLineupSet({
  id: 'second',
  artistId: 'odd-hours',
  stageId: 'foundry',
  start: parseTime('22:00'),
  end: parseTime('23:00'),
});
const cancelledSet = {...firstSet, status: 'cancelled'};

function describeUpdate(sets, previousSets = [firstSet, secondSet]) {
  const previousPack = buildFestivalPack({artists, sets: previousSets});
  const pack = buildFestivalPack({artists, sets});
  const changes = findLineupChanges(previousPack, pack);
  return describeFavouriteChanges(
    {previousPack, pack, changes},
    new Set(['first', 'second']),
  );
}

it('gives the old and the new time of a moved set', () => {
  const movedSet = {
    ...firstSet,
    start: parseTime('18:00'),
    end: parseTime('19:00'),
  };

  expect(describeUpdate([movedSet, secondSet])).toEqual({
    title: 'Velvet Harbour moved',
    body: 'Now Sat 18:00–19:00, was Sat 20:00–21:00.',
  });
});

it('gives the old and the new stage of a moved set', () => {
  expect(
    describeUpdate([{...firstSet, stageId: 'foundry'}, secondSet]).body,
  ).toBe('Now at Foundry, was Meridian. Still Sat 20:00–21:00.');
});

it('names a clash that the move creates', () => {
  const movedSet = {
    ...firstSet,
    start: parseTime('21:30'),
    end: parseTime('22:30'),
  };

  expect(describeUpdate([movedSet, secondSet]).body).toContain(
    'Velvet Harbour now clashes with Odd Hours by 30 min.',
  );
});

it.each([
  ['is marked as cancelled', [cancelledSet, secondSet]],
  ['is absent from the new version', [secondSet]],
])('reports a set that %s as cancelled', (_cause, sets) => {
  expect(describeUpdate(sets)).toEqual({
    title: 'Velvet Harbour is cancelled',
    body: 'Was Sat 20:00–21:00 at Meridian.',
  });
});

it('says who replaces whom when another artist gets the slot', () => {
  const replacementSet = buildLineupSet({artistId: 'mara-volt'});

  expect(describeUpdate([cancelledSet, replacementSet, secondSet]).title).toBe(
    'Mara Volt replaces Velvet Harbour',
  );
});

it('gives the new name of a set that keeps its id', () => {
  expect(
    describeUpdate([{...firstSet, artistId: 'mara-volt'}, secondSet]).title,
  ).toBe('Velvet Harbour is now Mara Volt');
});

it('reports a cancelled set that returns', () => {
  expect(describeUpdate([firstSet], [cancelledSet]).title).toBe(
    'Velvet Harbour is back on',
  );
});

it('summarises several changes in one text', () => {
  expect(
    describeUpdate([cancelledSet, {...secondSet, end: parseTime('23:30')}])
      .title,
  ).toBe('2 starred sets changed');
});

it('returns null when only other sets change', () => {
  expect(
    describeUpdate([
      firstSet,
      secondSet,
      buildLineupSet({artistId: 'mara-volt'}),
    ]),
  ).toBeNull();
});
