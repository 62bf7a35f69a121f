import {
  createPendingPromise,
  rejectAsRefused,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {dropPin, listUploadedPins} from '../../../tests/support/pinsApp';
import {setOnline} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {selectDisplayName, selectIsProfileSynced} from '../account/selectors';
import {displayNameChanged} from '../account/slice';
import {commandQueued} from '../friends/slice';
import {selectToast} from '../toast/slice';

let app;
let uploadProfile;

beforeEach(async () => {
  app = await launchAppAtFestival();
  uploadProfile = app.services.account.uploadProfile.mockClear();
});

async function changeName(displayName) {
  app.store.dispatch(displayNameChanged(displayName));
  await advanceTime();
}

function listUploadedNames() {
  return uploadProfile.mock.calls.map(([, profile]) => profile.displayName);
}

it('sends only the latest value after time offline', async () => {
  await setOnline(app, false);
  await changeName('Sam');
  await changeName('Kit');

  await setOnline(app, true);

  expect(listUploadedNames()).toEqual(['Kit']);
});

it('keeps an unsent value over a relaunch', async () => {
  await setOnline(app, false);
  await changeName('Sam');
  await relaunchApp(app);

  await setOnline(app, true);

  expect(listUploadedNames()).toEqual(['Sam']);
});

it('sends nothing again after a relaunch', async () => {
  await relaunchApp(app);

  expect(listUploadedNames()).toEqual([]);
});

it('sends the latest value when it retries', async () => {
  uploadProfile.mockImplementationOnce(rejectAsUnavailable);
  await changeName('Sam');
  await changeName('Kit');

  await advanceTime(1000);

  expect(listUploadedNames()).toEqual(['Sam', 'Kit']);
});

it('abandons a hanging request on reconnect', async () => {
  uploadProfile.mockImplementationOnce(createPendingPromise);
  await changeName('Sam');

  await setOnline(app, false);
  await setOnline(app, true);

  expect(selectIsProfileSynced(app.store.getState())).toBe(true);
});

it('succeeds when the one retry after a refusal is accepted', async () => {
  uploadProfile.mockImplementationOnce(rejectAsRefused);

  await changeName('Sam');

  expect(selectIsProfileSynced(app.store.getState())).toBe(true);
});

describe('when the server keeps refusing', () => {
  beforeEach(async () => {
    uploadProfile.mockImplementation(rejectAsRefused);
    await changeName('Sam');
  });

  it('stops after one retry', async () => {
    await advanceTime(60_000);

    expect(listUploadedNames()).toEqual(['Sam', 'Sam']);
  });

  it('shows the error', () => {
    expect(selectToast(app.store.getState()).message).toMatch(
      /Couldn’t update your profile/,
    );
  });

  it('keeps the local value', () => {
    expect(selectDisplayName(app.store.getState())).toBe('Sam');
  });

  it('still uploads a pin', async () => {
    const pin = await dropPin(app);

    expect(listUploadedPins(app)).toEqual([pin]);
  });

  it('still removes a friend', async () => {
    app.store.dispatch(commandQueued({kind: 'remove', peerUid: 'mina-uid'}));
    await advanceTime();

    expect(app.services.friends.removeLink).toHaveBeenCalledWith('mina-uid');
  });

  it('sends the next value', async () => {
    await changeName('Kit');

    expect(listUploadedNames()).toContain('Kit');
  });
});
