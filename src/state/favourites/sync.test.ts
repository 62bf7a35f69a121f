import {
  createPendingPromise,
  rejectAsRefused,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {relaunchWithCorruptValues} from '../../../tests/support/faults';
import {parseTime} from '../../../tests/support/festivalBuilders';
import {
  buildNamedSet,
  buildPackOfSets,
} from '../../../tests/support/planBuilders';
import {openRemoteFestival, setOnline} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {openFestival} from '../festival/thunks';
import {settingsChanged} from '../settings/slice';
import {selectToast} from '../toast/slice';
import {selectFavouriteSetIds} from './selectors';
import {toggleFavourite} from './thunks';

const PACK = buildPackOfSets([
  buildNamedSet('A', '20:00-21:00'),
  buildNamedSet('B', '21:00-22:00'),
  buildNamedSet('C', '22:00-23:00'),
]);

/** The stubbed server returns the last list that it received for each festival. */
async function launchWithServer() {
  const app = await launchAppAtFestival({pack: PACK});
  const serverLists = new Map();
  const {uploadFavourites, listOwnFavourites} = app.services.favourites;
  uploadFavourites.mockImplementation(async (_owner, list) => {
    serverLists.set(list.festivalId, list);
  });
  listOwnFavourites.mockImplementation(async () => [...serverLists.values()]);
  return {...app, serverLists};
}

async function toggleFavourites({store}, ...setIds) {
  setIds.forEach(setId => store.dispatch(toggleFavourite(setId)));
  await advanceTime();
}

function relaunchWithCorruptFavourites(app) {
  return relaunchWithCorruptValues(
    app,
    'slice/favourites',
    'backup/favourites',
  );
}

function listLocalIds({store}) {
  return [...selectFavouriteSetIds(store.getState())].sort();
}

function listServerIds({serverLists}, festivalId = 'harrowfield') {
  return Object.keys(serverLists.get(festivalId)?.addedAtBySetId ?? {}).sort();
}

describe('uploading favourites', () => {
  it('uploads favourites as a private list', async () => {
    const app = await launchWithServer();

    await toggleFavourites(app, 'A');

    expect(app.serverLists.get('harrowfield')).toMatchObject({
      uid: 'alex-uid',
      addedAtBySetId: {A: parseTime('19:00')},
      isShared: false,
    });
  });

  it('uploads favourites added offline after a relaunch and a reconnect', async () => {
    const app = await launchWithServer();
    await setOnline(app, false);
    await toggleFavourites(app, 'A', 'B');
    await relaunchApp(app);

    await setOnline(app, true);

    expect(listServerIds(app)).toEqual(['A', 'B']);
  });

  it('retries an upload that times out', async () => {
    const app = await launchWithServer();
    app.services.favourites.uploadFavourites.mockImplementationOnce(
      rejectAsUnavailable,
    );

    await toggleFavourites(app, 'A');
    await advanceTime(1000);

    expect(listServerIds(app)).toEqual(['A']);
  });

  it('uploads again when the app was killed during an upload', async () => {
    const app = await launchWithServer();
    app.services.favourites.uploadFavourites.mockImplementationOnce(
      createPendingPromise,
    );
    await toggleFavourites(app, 'A');

    await relaunchApp(app);

    expect(listServerIds(app)).toEqual(['A']);
  });

  it('uploads nothing at launch when the server is current', async () => {
    const app = await launchWithServer();
    await toggleFavourites(app, 'A');

    await relaunchApp(app);

    expect(app.services.favourites.uploadFavourites).toHaveBeenCalledTimes(1);
  });

  it('keeps a favourite that the server refuses', async () => {
    const app = await launchWithServer();
    app.services.favourites.uploadFavourites.mockImplementation(
      rejectAsRefused,
    );

    await toggleFavourites(app, 'A');

    expect(listLocalIds(app)).toEqual(['A']);
  });

  it('shows an error when the server refuses', async () => {
    const app = await launchWithServer();
    app.services.favourites.uploadFavourites.mockImplementation(
      rejectAsRefused,
    );

    await toggleFavourites(app, 'A');

    expect(selectToast(app.store.getState()).message).toBe(
      'Couldn’t back up your starred sets. They’re still on this phone.',
    );
  });
});

describe('restoring favourites', () => {
  it('restores an unreadable local copy', async () => {
    const app = await launchWithServer();
    await toggleFavourites(app, 'A', 'B');

    const relaunchedApp = await relaunchWithCorruptFavourites(app);

    expect(listLocalIds(relaunchedApp)).toEqual(['A', 'B']);
  });

  it('merges a favourite added before the restore', async () => {
    const app = await launchWithServer();
    await toggleFavourites(app, 'A');
    await setOnline(app, false);
    await toggleFavourites(await relaunchWithCorruptFavourites(app), 'C');

    await setOnline(app, true);

    expect(listServerIds(app)).toEqual(['A', 'C']);
  });

  it('does not restore a favourite that was removed before the merge', async () => {
    const app = await launchWithServer();
    await toggleFavourites(app, 'A', 'B');
    await setOnline(app, false);
    const relaunchedApp = await relaunchWithCorruptFavourites(app);
    await toggleFavourites(relaunchedApp, 'A', 'A');

    await setOnline(app, true);

    expect(listLocalIds(relaunchedApp)).toEqual(['B']);
  });

  it('does not restore a favourite that was removed offline', async () => {
    const app = await launchWithServer();
    await toggleFavourites(app, 'A', 'B');
    await setOnline(app, false);
    await toggleFavourites(app, 'A');
    await relaunchApp(app);

    await setOnline(app, true);

    expect(listServerIds(app)).toEqual(['B']);
  });

  it('does not overwrite the server list while the restore hangs', async () => {
    const app = await launchWithServer();
    await toggleFavourites(app, 'A');
    app.services.favourites.listOwnFavourites.mockImplementation(
      createPendingPromise,
    );

    await toggleFavourites(await relaunchWithCorruptFavourites(app), 'C');

    expect(listServerIds(app)).toEqual(['A']);
  });

  it('recovers a favourite that was uploaded while storage was full', async () => {
    const app = await launchWithServer();
    await toggleFavourites(app, 'A');
    jest
      .spyOn(app.services.storage, 'setItem')
      .mockRejectedValue(new Error('disk full'));
    await toggleFavourites(app, 'B');

    const relaunchedApp = await relaunchApp(app);

    expect(listLocalIds(relaunchedApp)).toEqual(['A', 'B']);
  });

  it('uploads the local favourites when the server returns none', async () => {
    const app = await launchWithServer();
    await toggleFavourites(app, 'A');
    app.serverLists.clear();

    await relaunchApp(app);

    expect(listServerIds(app)).toEqual(['A']);
  });
});

describe('favourites at two festivals', () => {
  it('shows none of the first festival’s favourites at the second', async () => {
    const app = await launchWithServer();
    await toggleFavourites(app, 'A');

    await openRemoteFestival(app);

    expect(listLocalIds(app)).toEqual([]);
  });

  it('shows the favourites again after switching back', async () => {
    const app = await launchWithServer();
    await toggleFavourites(app, 'A');
    await openRemoteFestival(app);

    await app.store.dispatch(openFestival('harrowfield'));

    expect(listLocalIds(app)).toEqual(['A']);
  });

  it.each([true, false])(
    'sets isShared to %s on both lists',
    async areFavouritesShared => {
      const app = await launchWithServer();
      app.store.dispatch(
        settingsChanged({areFavouritesShared: !areFavouritesShared}),
      );
      await toggleFavourites(app, 'A');
      await openRemoteFestival(app);
      await toggleFavourites(app, 'odd-hours-set');

      app.store.dispatch(settingsChanged({areFavouritesShared}));
      await advanceTime();

      expect([...app.serverLists.values()].map(list => list.isShared)).toEqual([
        areFavouritesShared,
        areFavouritesShared,
      ]);
    },
  );

  it('stops sharing a list that is restored after sharing was turned off', async () => {
    const app = await launchWithServer();
    app.store.dispatch(settingsChanged({areFavouritesShared: true}));
    await toggleFavourites(app, 'A');
    await setOnline(app, false);
    const {store} = await relaunchWithCorruptFavourites(app);
    store.dispatch(settingsChanged({areFavouritesShared: false}));

    await setOnline(app, true);

    expect(app.serverLists.get('harrowfield').isShared).toBe(false);
  });
});
