import {createPendingPromise} from '../../../tests/support/backendStubs';
import {
  CONNECTION_FAULTS,
  FAULT_DURATION_MS,
  relaunchWithCorruptValues,
} from '../../../tests/support/faults';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {selectAppPhase} from '../navigation/selectors';
import {deletionRequested} from './slice';

let app;

beforeEach(async () => {
  app = await launchAppAtFestival();
});

function requestDeletion(interruptRequest) {
  app.services.account.deleteAccount.mockImplementationOnce(interruptRequest);
  app.store.dispatch(deletionRequested());
}

async function readAllStoredText() {
  const {storage} = app.services;
  const keys = await storage.listKeys();
  return (await Promise.all(keys.map(storage.getItem))).join();
}

it.each(CONNECTION_FAULTS)(
  'finishes a deletion after the connection %s',
  async (_fault, interruptRequest) => {
    requestDeletion(interruptRequest);

    await advanceTime(FAULT_DURATION_MS);

    expect(selectAppPhase(app.store.getState())).toBe('firstLaunch');
  },
);

it('resumes a deletion when the app was killed with full storage', async () => {
  app.services.storage.setFreeLength(0);
  requestDeletion(createPendingPromise);

  const {store} = await relaunchApp(app);

  expect(selectAppPhase(store.getState())).toBe('firstLaunch');
});

describe.each(['slice/account', 'slice/festival'])(
  'when the app is killed during a deletion and %s is corrupt',
  key => {
    beforeEach(async () => {
      requestDeletion(createPendingPromise);
      app = await relaunchWithCorruptValues(app, key);
    });

    it('repeats the request', () => {
      expect(app.services.account.deleteAccount).toHaveBeenCalledTimes(2);
    });

    it('erases the copy of the corrupt value too', async () => {
      expect(await readAllStoredText()).not.toMatch(/alex|harrowfield/i);
    });
  },
);
