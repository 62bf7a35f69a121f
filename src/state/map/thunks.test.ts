import {
  buildFestivalPack,
  buildPoint,
} from '../../../tests/support/festivalBuilders';
import {moveUser} from '../../../tests/support/mapActions';
import {buildFacility} from '../../../tests/support/mapBuilders';
import {launchAppAtFestival} from '../../../tests/support/testApp';
import {navigationRequested} from '../navigation/slice';
import {selectPinDraftPoint} from '../pins/selectors';
import {startPinDraft} from '../pins/thunks';
import {selectCameraGoal} from './cameraSelectors';
import {
  cameraFocusChanged,
  centreChanged,
  directionsStarted,
  selectionChanged,
  selectMapSelection,
} from './slice';
import {
  clearSelection,
  pressMap,
  recentreMap,
  showNearestFacility,
} from './thunks';

const FOUNDRY = {kind: 'stage', stageId: 'foundry'};

describe('pressMap', () => {
  it('selects the stage under the point', async () => {
    const {store} = await launchAppAtFestival();

    store.dispatch(pressMap(buildPoint(340, 20), null, 20));

    expect(selectMapSelection(store.getState())).toEqual(FOUNDRY);
  });

  it('selects a stage that is smaller than the touch', async () => {
    const {store} = await launchAppAtFestival();

    store.dispatch(pressMap(buildPoint(360, 80), null, 100));

    expect(selectMapSelection(store.getState())).toEqual(FOUNDRY);
  });

  it('clears the selection on open ground', async () => {
    const {store} = await launchAppAtFestival();
    store.dispatch(selectionChanged(FOUNDRY));

    store.dispatch(pressMap(buildPoint(200, 200), null, 20));

    expect(selectMapSelection(store.getState())).toBeNull();
  });

  it.each([
    [{kind: 'pin', ownerUid: 'a', isOwn: true}, {kind: 'ownPin'}],
    [
      {kind: 'pin', ownerUid: 'a', isOwn: false},
      {kind: 'pin', ownerUid: 'a'},
    ],
    [
      {kind: 'friends', friends: [{uid: 'a'}]},
      {kind: 'friend', uid: 'a'},
    ],
    [
      {kind: 'friends', friends: [{uid: 'a'}, {uid: 'b'}]},
      {kind: 'friendGroup', uids: ['a', 'b']},
    ],
  ])(
    'prefers the marker %j to the stage under it',
    async (marker, expected) => {
      const {store} = await launchAppAtFestival();

      store.dispatch(pressMap(buildPoint(0, 0), {...marker, x: 0, y: 0}, 20));

      expect(selectMapSelection(store.getState())).toEqual(expected);
    },
  );

  it('moves a pin draft instead of selecting', async () => {
    const {store} = await launchAppAtFestival();
    store.dispatch(startPinDraft({point: buildPoint(0, 0)}));

    store.dispatch(pressMap(buildPoint(340, 20), null, 20));

    expect(selectPinDraftPoint(store.getState())).toEqual(buildPoint(340, 20));
    expect(selectMapSelection(store.getState())).toBeNull();
  });
});

describe('showNearestFacility', () => {
  const pack = buildFestivalPack({
    facilities: [
      buildFacility({id: 'west', ...buildPoint(-500, 0)}),
      buildFacility({id: 'east', ...buildPoint(500, 0)}),
      buildFacility({id: 'toilet', kind: 'toilet', ...buildPoint(100, 0)}),
    ],
  });

  it.each([
    ['the user on the grounds', buildPoint(100, 0), 'east'],
    [
      'the centre of the map when the user is far away',
      buildPoint(50_000, 0),
      'west',
    ],
  ])('measures from %s', async (_name, position, expectedId) => {
    const app = await launchAppAtFestival({pack});
    app.store.dispatch(centreChanged(buildPoint(-100, 0)));
    moveUser(app, position);

    app.store.dispatch(showNearestFacility('water'));

    expect(selectMapSelection(app.store.getState()).facilityId).toBe(
      expectedId,
    );
  });
});

describe('camera goal', () => {
  it('follows the user after recentring', async () => {
    const app = await launchAppAtFestival();
    moveUser(app, buildPoint(0, 0));
    app.store.dispatch(recentreMap());

    moveUser(app, buildPoint(0, 80));

    expect(selectCameraGoal(app.store.getState())).toMatchObject({
      kind: 'focus',
      point: buildPoint(0, 80),
    });
  });

  it('is the grounds after recentring without a position', async () => {
    const {store} = await launchAppAtFestival();

    store.dispatch(recentreMap());

    expect(selectCameraGoal(store.getState())).toEqual({kind: 'grounds'});
  });

  it('is the stage that another screen asks to show', async () => {
    const {store} = await launchAppAtFestival();

    store.dispatch(navigationRequested({screen: 'Map', selection: FOUNDRY}));

    expect(selectCameraGoal(store.getState())).toEqual({
      kind: 'focus',
      point: buildPoint(360, 0),
    });
  });

  it('is a new pin draft', async () => {
    const {store} = await launchAppAtFestival();

    store.dispatch(startPinDraft({point: buildPoint(50, 50)}));

    expect(selectCameraGoal(store.getState())).toEqual({
      kind: 'focus',
      point: buildPoint(50, 50),
    });
  });

  it('returns to the route when a sheet closes during directions', async () => {
    const app = await launchAppAtFestival();
    moveUser(app, buildPoint(0, 0));
    app.store.dispatch(
      directionsStarted({point: buildPoint(0, 500), label: 'My tent'}),
    );
    app.store.dispatch(selectionChanged(FOUNDRY));

    app.store.dispatch(clearSelection());

    expect(selectCameraGoal(app.store.getState()).kind).toBe('route');
  });

  it('keeps the subject of a closed sheet uncovered', async () => {
    const {store} = await launchAppAtFestival();
    store.dispatch(selectionChanged(FOUNDRY));

    store.dispatch(clearSelection());

    expect(selectCameraGoal(store.getState())).toEqual({
      kind: 'reveal',
      point: buildPoint(360, 0),
    });
  });

  it('does not return to the subject of a closed sheet after a pan', async () => {
    const {store} = await launchAppAtFestival();
    store.dispatch(selectionChanged(FOUNDRY));
    store.dispatch(cameraFocusChanged(null));

    store.dispatch(clearSelection());

    expect(selectCameraGoal(store.getState())).toBeNull();
  });

  it('ignores a selected point that is far from the grounds', async () => {
    const {store} = await launchAppAtFestival();

    store.dispatch(
      selectionChanged({
        kind: 'sharedPoint',
        point: {lat: 40, lng: -74},
        note: '',
        meetAt: null,
      }),
    );

    expect(selectCameraGoal(store.getState())).toBeNull();
  });
});
