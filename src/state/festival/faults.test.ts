import {
  CONNECTION_FAULTS,
  FAULT_DURATION_MS,
  relaunchDuringWrite,
  relaunchWithCorruptValues,
} from '../../../tests/support/faults';
import {
  buildFestival,
  buildFestivalPack,
} from '../../../tests/support/festivalBuilders';
import {dropPin, getOwnPin} from '../../../tests/support/pinsApp';
import {setOnline} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {selectIsFavourite} from '../favourites/selectors';
import {toggleFavourite} from '../favourites/thunks';
import {selectDownload, selectFestivalId} from './selectors';
import {openFestival} from './thunks';

let app;

beforeEach(async () => {
  app = await launchAppAtFestival();
  app.services.festivalCatalog.publishPack(
    buildFestivalPack({festival: buildFestival({id: 'neon-mesa'})}),
  );
});

it.each(CONNECTION_FAULTS)(
  'ends a download as failed when the connection %s',
  async (_fault, interruptRequest) => {
    const {store, services} = app;
    services.festivalCatalog.getSnapshotChunk.mockImplementation(
      interruptRequest,
    );

    store.dispatch(openFestival('neon-mesa'));
    await advanceTime(FAULT_DURATION_MS);

    expect(selectDownload(store.getState(), 'neon-mesa')).toEqual({
      status: 'failed',
      cause: 'connection',
    });
  },
);

describe.each(['festivalChunk', 'festivalManifest'])(
  'when the app is killed while a download writes a %s',
  keyPrefix => {
    beforeEach(async () => {
      app = await relaunchDuringWrite(
        app,
        openFestival('neon-mesa'),
        keyPrefix,
      );
    });

    it('opens the previous festival', () => {
      expect(selectFestivalId(app.store.getState())).toBe('harrowfield');
    });

    it('completes a retry', async () => {
      await setOnline(app, true);
      await app.store.dispatch(openFestival('neon-mesa'));

      const {store} = await relaunchApp(app);

      expect(selectFestivalId(store.getState())).toBe('neon-mesa');
    });
  },
);

describe.each(['festivalChunk', 'festivalManifest', 'slice/festival'])(
  'when the stored %s is corrupt',
  keyPrefix => {
    async function relaunchAndReopenFestival() {
      const keys = await app.services.storage.listKeys();
      app = await relaunchWithCorruptValues(
        app,
        keys.find(key => key.startsWith(keyPrefix)),
      );
      await app.store.dispatch(openFestival('harrowfield'));
    }

    it('keeps the favourites', async () => {
      app.store.dispatch(toggleFavourite('odd-hours-set'));

      await relaunchAndReopenFestival();

      expect(selectIsFavourite(app.store.getState(), 'odd-hours-set')).toBe(
        true,
      );
    });

    it('keeps the pin', async () => {
      const pin = await dropPin(app);

      await relaunchAndReopenFestival();

      expect(getOwnPin(app)).toEqual(pin);
    });
  },
);

it('stores a pin after a download has failed on full storage', async () => {
  app.services.storage.setFreeLength(0);
  await app.store.dispatch(openFestival('neon-mesa'));
  await setOnline(app, false);

  const pin = await dropPin(app);

  expect(getOwnPin(await relaunchApp(app))).toEqual(pin);
});
