import {
  createPendingPromise,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {
  buildFestival,
  buildFestivalPack,
} from '../../../tests/support/festivalBuilders';
import {
  advanceTime,
  launchApp,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {selectFavouriteSetIds} from '../favourites/selectors';
import {toggleFavourite} from '../favourites/thunks';
import {selectAppPhase} from '../navigation/selectors';
import {
  selectDownload,
  selectFestivalDays,
  selectIsInstalled,
  selectSets,
} from './selectors';
import {openFestival, removeDownload} from './thunks';

async function listFestivalKeys({storage}) {
  return (await storage.listKeys()).filter(key => key.startsWith('festival'));
}

describe('a first download', () => {
  let store;
  let services;

  beforeEach(async () => {
    ({store, services} = await launchApp());
    services.festivalCatalog.publishPack(buildFestivalPack());
  });

  function interruptSecondChunk(interruptRequest) {
    const {getSnapshotChunk} = services.festivalCatalog;
    getSnapshotChunk
      .mockImplementationOnce(getSnapshotChunk.getMockImplementation())
      .mockImplementationOnce(interruptRequest);
  }

  it('reports the fraction of steps that are complete', async () => {
    interruptSecondChunk(createPendingPromise);

    store.dispatch(openFestival('harrowfield'));
    await advanceTime();

    expect(selectDownload(store.getState(), 'harrowfield')).toEqual({
      status: 'running',
      progress: 0.4,
    });
  });

  it('stores nothing when the connection drops', async () => {
    interruptSecondChunk(rejectAsUnavailable);

    await store.dispatch(openFestival('harrowfield'));

    expect(await listFestivalKeys(services)).toEqual([]);
  });

  it('succeeds on a retry', async () => {
    interruptSecondChunk(rejectAsUnavailable);
    await store.dispatch(openFestival('harrowfield'));

    await store.dispatch(openFestival('harrowfield'));

    expect(selectSets(store.getState())).toHaveLength(2);
  });

  it('names full storage as the cause of a failure', async () => {
    jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValue(new Error('disk is full'));

    await store.dispatch(openFestival('harrowfield'));

    expect(selectDownload(store.getState(), 'harrowfield')).toEqual({
      status: 'failed',
      cause: 'storage',
    });
  });

  it('refuses records that fail validation', async () => {
    services.festivalCatalog.publishPack(
      buildFestivalPack({artists: [{id: 'nameless'}]}),
    );

    await store.dispatch(openFestival('harrowfield'));

    expect(selectDownload(store.getState(), 'harrowfield')).toEqual({
      status: 'failed',
      cause: 'invalidData',
    });
  });

  it('is not installed when the app is killed before the manifest is written', async () => {
    const {setItem} = services.storage;
    services.storage.setItem = (key, value) =>
      key.startsWith('festivalManifest')
        ? createPendingPromise()
        : setItem(key, value);
    store.dispatch(openFestival('harrowfield'));

    const relaunchedApp = await relaunchApp({store, services});

    expect(
      selectIsInstalled(relaunchedApp.store.getState(), 'harrowfield'),
    ).toBe(false);
  });
});

describe('a downloaded festival', () => {
  let app;

  beforeEach(async () => {
    app = await launchAppAtFestival();
    app.store.dispatch(toggleFavourite('velvet-harbour-set'));
  });

  async function switchToNeonMesa() {
    const festival = buildFestival({
      id: 'neon-mesa',
      startDate: '2027-11-05',
      endDate: '2027-11-05',
    });
    app.services.festivalCatalog.publishPack(
      buildFestivalPack({festival, sets: []}),
    );
    await app.store.dispatch(openFestival('neon-mesa'));
  }

  it('opens at launch while every request hangs', async () => {
    app.services.auth.signIn.mockImplementation(createPendingPromise);
    app.services.festivalCatalog.getFestival.mockImplementation(
      createPendingPromise,
    );

    const {store} = await relaunchApp(app);

    expect(selectSets(store.getState())).toHaveLength(2);
  });

  it('leads to the picker when a stored chunk is corrupt', async () => {
    const [chunkKey] = await listFestivalKeys(app.services);
    await app.services.storage.setItem(chunkKey, '{"stages":[');

    const {store} = await relaunchApp(app);

    expect(selectAppPhase(store.getState())).toBe('pickingFestival');
  });

  it('contributes no days to another festival', async () => {
    await switchToNeonMesa();

    expect(
      selectFestivalDays(app.store.getState()).map(day => day.date),
    ).toEqual(['2027-11-05']);
  });

  it('has its favourites again after a switch away and back offline', async () => {
    await switchToNeonMesa();
    app.services.festivalCatalog.getFestival.mockImplementation(
      rejectAsUnavailable,
    );

    await app.store.dispatch(openFestival('harrowfield'));

    expect([...selectFavouriteSetIds(app.store.getState())]).toEqual([
      'velvet-harbour-set',
    ]);
  });

  it('frees its storage when removed', async () => {
    await app.store.dispatch(removeDownload('harrowfield'));

    expect(await listFestivalKeys(app.services)).toEqual([]);
  });
});
