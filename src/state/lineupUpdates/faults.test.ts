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
import {setOnline} from '../../../tests/support/sharingApp';
import {advanceTime, launchAppAtFestival} from '../../../tests/support/testApp';
import {selectFestival} from '../festival/selectors';
import {selectToast} from '../toast/slice';
import {checkLineupUpdates, checkLineupUpdatesWithToast} from './thunks';

let app;

function buildVersion(lineupVersion) {
  return buildFestivalPack({festival: buildFestival({lineupVersion})});
}

function getInstalledVersion() {
  return selectFestival(app.store.getState()).lineupVersion;
}

beforeEach(async () => {
  app = await launchAppAtFestival({pack: buildVersion(3)});
  app.services.festivalCatalog.publishPack(buildVersion(4));
});

it.each(CONNECTION_FAULTS)(
  'ends an update with a message when the connection %s',
  async (_fault, interruptRequest) => {
    const {store, services} = app;
    services.festivalCatalog.getRecordDelta.mockImplementation(
      interruptRequest,
    );

    store.dispatch(checkLineupUpdatesWithToast());
    await advanceTime(FAULT_DURATION_MS);

    expect(selectToast(store.getState()).message).toBe(
      'Couldn’t check for updates. Try again when you have signal.',
    );
  },
);

describe.each(['festivalChunk', 'festivalManifest'])(
  'when the app is killed while an update writes a %s',
  keyPrefix => {
    beforeEach(async () => {
      app = await relaunchDuringWrite(app, checkLineupUpdates(), keyPrefix);
    });

    it('opens version 3 offline', () => {
      expect(getInstalledVersion()).toBe(3);
    });

    it('installs version 4 on reconnect', async () => {
      await setOnline(app, true);

      expect(getInstalledVersion()).toBe(4);
    });
  },
);

it('updates when the stored list of changes is corrupt', async () => {
  app = await relaunchWithCorruptValues(app, 'slice/lineupUpdates');

  expect(getInstalledVersion()).toBe(4);
});

it('tells the user when storage is too full for an update', async () => {
  app.services.storage.setFreeLength(0);

  await app.store.dispatch(checkLineupUpdatesWithToast());

  expect(selectToast(app.store.getState()).message).toBe(
    'Couldn’t save the new lineup. Free up some space and try again.',
  );
});
