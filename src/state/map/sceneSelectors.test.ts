import {applyRecordDelta} from '../../../domain/festival/recordDelta';
import {RECORD_COLLECTIONS} from '../../../domain/festival/schemas';
import {buildFestivalPack} from '../../../tests/support/festivalBuilders';
import {packLoaded} from '../festival/slice';
import {rootReducer} from '../rootReducer';
import {selectMapScene} from './sceneSelectors';

const NO_CHANGES = Object.fromEntries(
  RECORD_COLLECTIONS.map(name => [name, []]),
);

function getScene(pack) {
  return selectMapScene(rootReducer(undefined, packLoaded(pack)));
}

it.each([
  ['keeps', 'sets', true],
  ['rebuilds', 'stages', false],
])('%s the scene after an update of %s', (_verb, collection, isSameScene) => {
  const pack = buildFestivalPack();
  const scene = getScene(pack);

  const updatedScene = getScene({
    festival: {...pack.festival, bounds: {...pack.festival.bounds}},
    ...applyRecordDelta(pack, {
      changedRecords: {...NO_CHANGES, [collection]: [{...pack[collection][0]}]},
      deletedIds: NO_CHANGES,
    }),
  });

  expect(updatedScene === scene).toBe(isSameScene);
});
