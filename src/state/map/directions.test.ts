import {
  buildFestival,
  buildFestivalPack,
  buildPoint,
} from '../../../tests/support/festivalBuilders';
import {moveUser, showFriendFixes} from '../../../tests/support/mapActions';
import {buildPathRecords} from '../../../tests/support/mapBuilders';
import {launchAppAtFestival} from '../../../tests/support/testApp';
import {MINA} from '../../../tests/support/userBuilders';
import {packLoaded} from '../festival/slice';
import {selectToast} from '../toast/slice';
import {selectShownRoute} from './selectionSelectors';
import {selectWalkTo} from './selectors';
import {directionsStarted, selectDirections} from './slice';

const TO_FOUNDRY = {
  point: buildPoint(360, 0),
  label: 'Foundry',
  target: {kind: 'stage', stageId: 'foundry'},
};
const TO_POINT = {point: buildPoint(200, 200), label: 'Selected spot'};
const TO_MINA = {
  point: buildPoint(300, 0),
  label: 'Mina',
  target: {kind: 'friend', uid: MINA.uid},
};

async function startDirections(directions) {
  const app = await launchAppAtFestival({friends: [MINA]});
  await showFriendFixes(app, [{uid: MINA.uid, ...buildPoint(300, 0)}]);
  moveUser(app, buildPoint(0, 0));
  app.store.dispatch(directionsStarted(directions));
  return app;
}

describe('selectWalkTo', () => {
  it('follows the paths at 1.2 m/s', async () => {
    const pack = buildFestivalPack(
      buildPathRecords([
        buildPoint(0, 0),
        buildPoint(0, 300),
        buildPoint(400, 300),
      ]),
    );
    const app = await launchAppAtFestival({pack});
    moveUser(app, buildPoint(0, 0));

    expect(selectWalkTo(app.store.getState(), buildPoint(400, 300))).toEqual({
      distanceM: expect.closeTo(700, 0),
      minutes: 10,
      isEstimate: false,
    });
  });

  it('is null without a position', async () => {
    const {store} = await launchAppAtFestival();

    expect(selectWalkTo(store.getState(), buildPoint(0, 0))).toBeNull();
  });

  it('is null from 20 km away', async () => {
    const app = await launchAppAtFestival();
    moveUser(app, buildPoint(0, 20_000));

    expect(selectWalkTo(app.store.getState(), buildPoint(0, 0))).toBeNull();
  });
});

it('shortens the route as the user walks', async () => {
  const app = await startDirections(TO_FOUNDRY);

  moveUser(app, buildPoint(160, 0));

  expect(selectShownRoute(app.store.getState()).distanceM).toBeCloseTo(200, 0);
});

it.each([
  ['10 m from a point', TO_POINT, buildPoint(200, 190), true],
  ['20 m from a point', TO_POINT, buildPoint(200, 180), false],
  [
    'on a point with an accuracy of 300 m',
    TO_POINT,
    {...buildPoint(200, 200), accuracyM: 300},
    false,
  ],
  ['just inside a stage', TO_FOUNDRY, buildPoint(325, 0), true],
  ['just outside a stage', TO_FOUNDRY, buildPoint(315, 0), false],
])(
  'decides arrival for a position %s',
  async (_name, directions, position, expected) => {
    const app = await startDirections(directions);

    moveUser(app, position);

    expect(selectDirections(app.store.getState()) === null).toBe(expected);
  },
);

it('offers Find Nearby on reaching a friend', async () => {
  const app = await startDirections(TO_MINA);

  moveUser(app, buildPoint(295, 0));

  expect(selectToast(app.store.getState())).toMatchObject({
    message: 'You’ve arrived: Mina',
    button: {label: 'Find Nearby'},
  });
});

it('follows a friend who moves', async () => {
  const app = await startDirections(TO_MINA);

  await showFriendFixes(app, [{uid: MINA.uid, ...buildPoint(0, 500)}]);

  expect(selectShownRoute(app.store.getState()).distanceM).toBeCloseTo(500, 0);
});

it('ends, and says why, when the friend stops sharing', async () => {
  const app = await startDirections(TO_MINA);

  await showFriendFixes(app, []);

  expect(selectDirections(app.store.getState())).toBeNull();
  expect(selectToast(app.store.getState()).message).toBe(
    'Mina is no longer on the map',
  );
});

it('ends when another festival opens', async () => {
  const {store} = await startDirections(TO_POINT);

  store.dispatch(
    packLoaded(buildFestivalPack({festival: buildFestival({id: 'neon-mesa'})})),
  );

  expect(selectDirections(store.getState())).toBeNull();
});

it('continues through a lineup update', async () => {
  const {store} = await startDirections(TO_FOUNDRY);

  store.dispatch(
    packLoaded(
      buildFestivalPack({festival: buildFestival({lineupVersion: 2})}),
    ),
  );

  expect(selectDirections(store.getState())).toEqual(TO_FOUNDRY);
});
