import {MINUTE_MS} from '../../../domain/time/units';
import {rejectAsUnavailable} from '../../../tests/support/backendStubs';
import {
  launchPairingApp,
  receiveLinks,
  runAction,
} from '../../../tests/support/bluetoothApp';
import {buildPairingLink} from '../../../tests/support/bluetoothBuilders';
import {deferNextCall} from '../../../tests/support/sharingApp';
import {advanceTime} from '../../../tests/support/testApp';
import {
  buildFriendLink,
  MINA,
  OWN_UID,
} from '../../../tests/support/userBuilders';
import {selectIsSharingEnabled} from '../sharing/selectors';
import {sharingDisabled} from '../sharing/slice';
import {enableSharing} from '../sharing/thunks';
import {selectToast} from '../toast/slice';
import {confirmPairing} from './pairingThunks';
import {pairingStepChanged, selectPairingStep} from './slice';

const getStep = ({store}) => selectPairingStep(store.getState());

async function launchWithPendingConfirmation() {
  const app = await launchPairingApp();
  await receiveLinks(app, [buildPairingLink(MINA)]);
  const resolveCall = deferNextCall(app.services.pairing.confirmPairing);
  await runAction(app, confirmPairing(MINA));
  return {app, resolveCall};
}

describe('startPairing', () => {
  it('reports the limit at once to a user with 50 friends', async () => {
    const friends = Array.from({length: 50}, (_, index) => ({
      uid: `friend-${index}`,
      displayName: `Friend ${index}`,
    }));

    const app = await launchPairingApp({friends});

    expect(getStep(app).reason).toBe('ownLimitReached');
  });
});

describe('confirmPairing', () => {
  it.each([
    ['pending', {kind: 'awaitingPeer'}],
    ['accepted', {kind: 'paired'}],
    ['expired', {kind: 'confirmationFailed', reason: 'expired'}],
  ])('with outcome %s leads to %j', async (outcome, expected) => {
    const {app, resolveCall} = await launchWithPendingConfirmation();

    await resolveCall({outcome});

    expect(getStep(app)).toEqual({...expected, peer: MINA});
  });

  it('reports a limit although the deletion of the link arrived first', async () => {
    const {app, resolveCall} = await launchWithPendingConfirmation();
    await receiveLinks(app, []);

    await resolveCall({outcome: 'peerLimitReached'});

    expect(getStep(app).reason).toBe('peerLimitReached');
  });

  it('asks again when the server is unreachable', async () => {
    const app = await launchPairingApp();
    await receiveLinks(app, [buildPairingLink(MINA)]);
    app.services.pairing.confirmPairing.mockImplementation(rejectAsUnavailable);

    await runAction(app, confirmPairing(MINA));

    expect(getStep(app).kind).toBe('confirming');
  });

  it('shows no error when only the response is lost', async () => {
    const {app, resolveCall} = await launchWithPendingConfirmation();
    await receiveLinks(app, [buildPairingLink(MINA, [OWN_UID])]);

    await resolveCall(rejectAsUnavailable());

    expect(selectToast(app.store.getState())).toBeNull();
  });

  it('ignores a result that arrives after the screen has closed', async () => {
    const {app, resolveCall} = await launchWithPendingConfirmation();
    await runAction(app, pairingStepChanged({kind: 'closed'}));

    await resolveCall({outcome: 'expired'});

    expect(getStep(app).kind).toBe('closed');
  });

  it('stops waiting for the peer after 2 minutes', async () => {
    const {app, resolveCall} = await launchWithPendingConfirmation();
    await resolveCall({outcome: 'pending'});

    await advanceTime(2 * MINUTE_MS);

    expect(getStep(app).reason).toBe('expired');
  });
});

describe('location sharing', () => {
  it('turns on with the first friendship', async () => {
    const {app} = await launchWithPendingConfirmation();

    await receiveLinks(app, [buildFriendLink(MINA)]);

    expect(selectIsSharingEnabled(app.store.getState())).toBe(true);
  });

  it('stays off after a one-sided confirmation', async () => {
    const {app, resolveCall} = await launchWithPendingConfirmation();

    await resolveCall({outcome: 'pending'});

    expect(selectIsSharingEnabled(app.store.getState())).toBe(false);
  });

  it('stays off for a user who has turned it off', async () => {
    const {app, resolveCall} = await launchWithPendingConfirmation();
    await runAction(app, enableSharing());
    await runAction(app, sharingDisabled());

    await resolveCall({outcome: 'accepted'});

    expect(selectIsSharingEnabled(app.store.getState())).toBe(false);
  });
});
