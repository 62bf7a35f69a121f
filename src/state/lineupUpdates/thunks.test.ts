import {MINUTE_MS} from '../../../domain/time/units';
import {
  createPendingPromise,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {
  buildFestival,
  buildFestivalPack,
  buildLineupSet,
  parseTime,
} from '../../../tests/support/festivalBuilders';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {toggleFavourite} from '../favourites/thunks';
import {selectPack} from '../festival/selectors';
import {selectLineupChanges} from './selectors';
import {checkLineupUpdates} from './thunks';

const VERSION_3 = {lineupVersion: 3, start: parseTime('20:00')};
const VERSION_4 = {lineupVersion: 4, start: parseTime('20:15')};

let app;
let catalog;

function buildVersion({start, ...festivalFields}) {
  return buildFestivalPack({
    festival: buildFestival(festivalFields),
    sets: [buildLineupSet({id: 'moved-set', start})],
  });
}

function getInstalledVersion({store}) {
  const {festival, sets} = selectPack(store.getState());
  return {lineupVersion: festival.lineupVersion, start: sets[0].start};
}

async function updateToVersion4(festivalFields = {}) {
  catalog.publishPack(buildVersion({...VERSION_4, ...festivalFields}));
  app.store.dispatch(checkLineupUpdates());
  await advanceTime();
}

function relaunchOffline() {
  app.services.network.setValue(false);
  return relaunchApp(app);
}

beforeEach(async () => {
  app = await launchAppAtFestival({pack: buildVersion(VERSION_3)});
  catalog = app.services.festivalCatalog;
  catalog.getFestival.mockClear();
  catalog.getSnapshotChunk.mockClear();
});

it('reads only the festival document when the version is unchanged', async () => {
  await app.store.dispatch(checkLineupUpdates());

  const requests = [
    catalog.getFestival,
    catalog.getRecordDelta,
    catalog.getSnapshotChunk,
  ];
  expect(requests.map(request => request.mock.calls.length)).toEqual([1, 0, 0]);
});

it('stores the new version', async () => {
  await updateToVersion4();

  expect(getInstalledVersion(await relaunchOffline())).toEqual(VERSION_4);
});

it('updates without reading the snapshot', async () => {
  await updateToVersion4();

  expect(catalog.getSnapshotChunk).not.toHaveBeenCalled();
});

it.each([
  ['is below minimumDeltaVersion', {minimumDeltaVersion: 4}],
  ['predates a removal of the festival', {createdAt: 1}],
])(
  'reads the snapshot when the installed version %s',
  async (_cause, festivalFields) => {
    await updateToVersion4(festivalFields);

    expect(catalog.getSnapshotChunk).toHaveBeenCalled();
  },
);

it.each([
  ['includes a newer publish', delta => ({...delta, maxVersion: 5})],
  [
    'gives other record counts',
    delta => ({
      ...delta,
      changedRecords: {...delta.changedRecords, sets: [buildLineupSet()]},
    }),
  ],
])('reads the snapshot when the delta %s', async (_cause, alterDelta) => {
  const getRecordDelta = catalog.getRecordDelta.getMockImplementation();
  catalog.getRecordDelta.mockImplementation(async festivalId =>
    alterDelta(await getRecordDelta(festivalId)),
  );

  await updateToVersion4();

  expect(catalog.getSnapshotChunk).toHaveBeenCalled();
});

it('notifies the user when a favourite moves', async () => {
  app.store.dispatch(toggleFavourite('moved-set'));

  await updateToVersion4();

  expect(app.services.notifications.shown.getValue()).toMatchObject([
    {title: 'Velvet Harbour moved'},
  ]);
});

it('does not notify the user when another set moves', async () => {
  await updateToVersion4();

  expect(app.services.notifications.shown.getValue()).toEqual([]);
});

it('skips the notification without the permission', async () => {
  app.store.dispatch(toggleFavourite('moved-set'));
  app.services.permissions.statuses.notifications.setValue('blocked');

  await updateToVersion4();

  expect(app.services.notifications.shown.getValue()).toEqual([]);
});

it('keeps the list of changes over a relaunch', async () => {
  await updateToVersion4();

  const {store} = await relaunchOffline();

  expect(selectLineupChanges(store.getState())).toMatchObject([
    {kind: 'moved', setId: 'moved-set'},
  ]);
});

it.each([
  ['drops', rejectAsUnavailable],
  ['hangs', createPendingPromise],
])(
  'keeps version 3 when the connection %s during the update',
  async (_cause, interruptRequest) => {
    catalog.getRecordDelta.mockImplementationOnce(interruptRequest);

    await updateToVersion4();

    expect(getInstalledVersion(await relaunchOffline())).toEqual(VERSION_3);
  },
);

describe('when storing version 4 fails halfway', () => {
  beforeEach(async () => {
    const {storage} = app.services;
    const {setItem} = storage;
    storage.setItem = (key, value) =>
      key.startsWith('festivalManifest')
        ? Promise.reject(new Error('disk is full'))
        : setItem(key, value);
    await updateToVersion4();
    storage.setItem = setItem;
  });

  it('keeps version 3 whole', async () => {
    expect(getInstalledVersion(await relaunchOffline())).toEqual(VERSION_3);
  });

  it('installs version 4 on a retry', async () => {
    await updateToVersion4();

    expect(getInstalledVersion(await relaunchOffline())).toEqual(VERSION_4);
  });
});

it('checks every 30 minutes while online', async () => {
  await advanceTime(61 * MINUTE_MS);

  expect(catalog.getFestival).toHaveBeenCalledTimes(2);
});

it('does not check while offline', async () => {
  app.services.network.setValue(false);

  await advanceTime(61 * MINUTE_MS);

  expect(catalog.getFestival).not.toHaveBeenCalled();
});

it.each([
  ['reconnect', 'network'],
  ['resume', 'foreground'],
])('checks on %s', async (_event, monitorName) => {
  app.services[monitorName].setValue(false);
  app.services[monitorName].setValue(true);
  await advanceTime();

  expect(catalog.getFestival).toHaveBeenCalledTimes(1);
});
