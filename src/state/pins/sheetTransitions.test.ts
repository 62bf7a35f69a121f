import {buildPoint} from '../../../tests/support/festivalBuilders';
import {buildMeetPin} from '../../../tests/support/pinBuilders';
import {receivePins} from '../../../tests/support/pinsApp';
import {
  launchAppOnGrounds,
  openRemoteFestival,
  setGpsPoint,
} from '../../../tests/support/sharingApp';
import {advanceTime} from '../../../tests/support/testApp';
import {selectCameraGoal} from '../map/cameraSelectors';
import {
  directionsEnded,
  directionsStarted,
  selectMapSelection,
} from '../map/slice';
import {navigationRequested} from '../navigation/slice';
import {selectToast} from '../toast/slice';
import {pinDraftEdited, selectPinDraft} from './slice';
import {startPinDraft} from './thunks';

const PIN_TARGET = {kind: 'pin', ownerUid: 'mina-uid'};
let app;

beforeEach(async () => {
  app = await launchAppOnGrounds();
});

describe('an open draft', () => {
  const point = buildPoint(0, 0);

  beforeEach(() => {
    app.store.dispatch(startPinDraft({point}));
    app.store.dispatch(pinDraftEdited({note: 'Red hat'}));
  });

  it('is in view', () => {
    expect(selectCameraGoal(app.store.getState())).toMatchObject({point});
  });

  it('closes when a notification opens a pin', () => {
    app.store.dispatch(
      navigationRequested({screen: 'Map', selection: PIN_TARGET}),
    );

    expect(selectPinDraft(app.store.getState())).toBeNull();
  });

  it('offers Undo when a notification closes it', () => {
    app.store.dispatch(
      navigationRequested({screen: 'Map', selection: PIN_TARGET}),
    );

    expect(selectToast(app.store.getState()).button.label).toBe('Undo');
  });

  it('closes on a festival switch', async () => {
    await openRemoteFestival(app);

    expect(selectPinDraft(app.store.getState())).toBeNull();
  });
});

describe('a walk to a friend’s pin', () => {
  const point = buildPoint(350, -500);

  beforeEach(async () => {
    await receivePins(app, [buildMeetPin(point)]);
    app.store.dispatch(
      directionsStarted({point, label: 'Mina’s pin', target: PIN_TARGET}),
    );
  });

  it('opens the pin on arrival', async () => {
    setGpsPoint(app, point);
    await advanceTime(15_000);

    expect(selectMapSelection(app.store.getState())).toEqual(PIN_TARGET);
  });

  it('opens nothing when the user ends it early', () => {
    app.store.dispatch(directionsEnded());

    expect(selectMapSelection(app.store.getState())).toBeNull();
  });
});
