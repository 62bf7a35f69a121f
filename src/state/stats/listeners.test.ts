import {MINUTE_MS} from '../../../domain/time/units';
import {buildPoint} from '../../../tests/support/festivalBuilders';
import {
  deferNextCall,
  launchAppOnGrounds,
  openRemoteFestival,
  setGpsPoint,
} from '../../../tests/support/sharingApp';
import {advanceTime, relaunchApp} from '../../../tests/support/testApp';
import {buildStats, MINA} from '../../../tests/support/userBuilders';
import {deletionRequested} from '../account/slice';
import {serverOffsetMeasured} from '../device/slice';
import {routeFocused} from '../navigation/slice';
import {enableSharing} from '../sharing/thunks';
import {selectOwnStats, selectOwnTotals, selectPauseReason} from './selectors';

let app;
let reportStats;

beforeEach(async () => {
  app = await launchAppOnGrounds();
  reportStats = app.services.stats.reportStats.mockResolvedValue({
    stats: buildStats(),
    badges: [],
  });
});

/** The first reading at the stage arrives after 15 s. */
async function advanceTimeAtMainStage(minutes) {
  setGpsPoint(app, buildPoint(0, 0));
  await advanceTime(15_000 + minutes * MINUTE_MS);
}

function getMainStageMinutes({store}) {
  return selectOwnTotals(store.getState()).mainStageMinutes;
}

it('keeps the totals over a relaunch', async () => {
  await advanceTimeAtMainStage(3);

  expect(getMainStageMinutes(await relaunchApp(app))).toBe(3);
});

it('keeps counting after the clock is corrected backwards', async () => {
  await advanceTimeAtMainStage(3);

  app.store.dispatch(serverOffsetMeasured(-20 * MINUTE_MS));
  await advanceTimeAtMainStage(2);

  expect(getMainStageMinutes(app)).toBe(5);
});

it('starts from zero at another festival', async () => {
  await advanceTimeAtMainStage(3);

  await openRemoteFestival(app);

  expect(getMainStageMinutes(app)).toBe(0);
});

it('reports nothing while sharing is off', async () => {
  await advanceTimeAtMainStage(15);

  expect(reportStats).not.toHaveBeenCalled();
});

it('earns a badge once while offline', async () => {
  app.services.network.setValue(false);

  await advanceTimeAtMainStage(185);

  expect(selectOwnStats(app.store.getState()).unseenKinds).toEqual([
    'mainstage_devotee',
  ]);
});

it.each([
  ['sharingOff', () => {}],
  ['lowBattery', ({battery}) => battery.setValue(10)],
  [
    'inaccurate',
    ({location}) =>
      location.coordinates.setValue({...buildPoint(0, 0), accuracyM: 80}),
  ],
  ['outsideGrounds', services => setGpsPoint({services}, buildPoint(3000, 0))],
])('gives the pause reason %s', async (expectedReason, changeDevice) => {
  changeDevice(app.services);
  await advanceTime(15_000);

  expect(selectPauseReason(app.store.getState())).toBe(expectedReason);
});

describe('with sharing on', () => {
  beforeEach(() => app.store.dispatch(enableSharing()));

  it('sends one report of the totals after time offline', async () => {
    app.services.network.setValue(false);
    await advanceTimeAtMainStage(45);

    app.services.network.setValue(true);
    await advanceTime();

    expect(reportStats.mock.calls).toEqual([
      [
        'harrowfield',
        {stagesVisited: ['meridian'], distanceM: 0, mainStageMinutes: 45},
      ],
    ]);
  });

  it('reports at most every 10 minutes', async () => {
    await advanceTimeAtMainStage(25);

    expect(reportStats).toHaveBeenCalledTimes(3);
  });

  it('discards a response that arrives after account deletion', async () => {
    const finishReport = deferNextCall(reportStats);
    await advanceTimeAtMainStage(0);
    app.store.dispatch(deletionRequested());
    await advanceTime();

    await finishReport({stats: buildStats({distanceM: 900}), badges: []});

    expect(app.store.getState().stats.ownByFestivalId).toEqual({});
  });

  it('adopts higher totals from the server', async () => {
    reportStats.mockResolvedValue({
      stats: buildStats({mainStageMinutes: 90}),
      badges: [],
    });

    await advanceTimeAtMainStage(0);

    expect(getMainStageMinutes(app)).toBe(90);
  });
});

it('erases the stats of a removed friend', async () => {
  app.services.stats.listFriendStats.mockResolvedValue([
    buildStats({uid: MINA.uid}),
  ]);
  app.store.dispatch(routeFocused('Badges'));
  await advanceTime();

  app.services.friends.watchLinks.emitValue([]);

  expect(app.store.getState().stats.friendStats).toEqual([]);
});
