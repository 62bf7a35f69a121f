import {buildPoint, parseTime} from '../../../tests/support/festivalBuilders';
import {
  launchAppOnGrounds,
  PATH_POINT,
  REMOTE_POINT,
  setGpsPoint,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {advanceTime} from '../../../tests/support/testApp';
import {centreChanged} from '../map/slice';
import {selectDefaultPinPoint, selectMeetingOptions} from './draftSelectors';
import {startPinDraft} from './thunks';

const MERIDIAN_POINT = buildPoint(0, 0);
const FOUNDRY_POINT = buildPoint(360, 0);
let app;

beforeEach(async () => {
  app = await launchAppOnGrounds({nowMs: parseTime('20:45')});
  app.store.dispatch(centreChanged(FOUNDRY_POINT));
});

async function moveUser(point) {
  setGpsPoint(app, point);
  await advanceTime(15_000);
}

describe('the default point', () => {
  it('is the own position', () => {
    expect(selectDefaultPinPoint(app.store.getState())).toMatchObject(
      PATH_POINT,
    );
  });

  it('is the map’s centre when location is denied', async () => {
    await setPermissionStatus(app, 'location', 'blocked');

    expect(selectDefaultPinPoint(app.store.getState())).toEqual(FOUNDRY_POINT);
  });

  it('is the map’s centre when the user is far from the grounds', async () => {
    await moveUser(REMOTE_POINT);

    expect(selectDefaultPinPoint(app.store.getState())).toEqual(FOUNDRY_POINT);
  });
});

describe('After this set', () => {
  it.each([
    [
      'the draft was started from',
      {point: MERIDIAN_POINT, setId: 'odd-hours-set'},
      MERIDIAN_POINT,
    ],
    ['is on at the draft’s stage', {point: FOUNDRY_POINT}, MERIDIAN_POINT],
    ['is on at the user’s stage', {point: PATH_POINT}, FOUNDRY_POINT],
    ['is on nearest to the draft', {point: buildPoint(360, 200)}, PATH_POINT],
  ])(
    'refers to the set that %s',
    async (_description, draftStart, userPoint) => {
      await moveUser(userPoint);
      app.store.dispatch(startPinDraft(draftStart));

      expect(selectMeetingOptions(app.store.getState()).at(-1)).toEqual({
        label: 'After this set',
        meetAt: parseTime('21:40'),
        detail: '10 min after Odd Hours',
      });
    },
  );
});
