import {buildPairingLink} from '../../tests/support/bluetoothBuilders';
import {parseTime} from '../../tests/support/festivalBuilders';
import {
  buildFriendLink,
  JONAS,
  MINA,
  OWN_UID,
} from '../../tests/support/userBuilders';
import {getNextPairingStep} from './pairingStep';

const CONFIRMING = {kind: 'confirming', peer: MINA};

function getNextStep(step, links, time = '19:00') {
  return getNextPairingStep(step, links, OWN_UID, parseTime(time));
}

it.each(['searching', 'requesting', 'requestFailed'])(
  'asks for a confirmation when a pairing opens in step %s',
  kind => {
    expect(getNextStep({kind}, [buildPairingLink(MINA)])).toEqual(CONFIRMING);
  },
);

it('asks for a confirmation of a pairing on a declined request by code', () => {
  const link = {...buildPairingLink(MINA), source: 'code', status: 'declined'};

  expect(getNextStep({kind: 'searching'}, [link])).toEqual(CONFIRMING);
});

it('ignores an expired pairing while searching', () => {
  const links = [buildPairingLink(MINA)];

  expect(getNextStep({kind: 'searching'}, links, '19:02')).toBeNull();
});

it('ignores a pairing while the screen is closed', () => {
  expect(getNextStep({kind: 'closed'}, [buildPairingLink(MINA)])).toBeNull();
});

it('keeps the peer when a second pairing opens', () => {
  const links = [buildPairingLink(JONAS), buildPairingLink(MINA)];

  expect(getNextStep(CONFIRMING, links)).toBeNull();
});

it('still asks the user after the peer has confirmed', () => {
  expect(
    getNextStep(CONFIRMING, [buildPairingLink(MINA, [MINA.uid])]),
  ).toBeNull();
});

it('awaits the peer once the server has the own confirmation', () => {
  const links = [buildPairingLink(MINA, [OWN_UID])];

  expect(getNextStep(CONFIRMING, links).kind).toBe('awaitingPeer');
});

it('is paired once the link is accepted', () => {
  const step = {kind: 'awaitingPeer', peer: MINA};

  expect(getNextStep(step, [buildFriendLink(MINA)]).kind).toBe('paired');
});

it.each([
  ['is deleted', []],
  ['becomes a request by code', [buildFriendLink(MINA, {status: 'pending'})]],
])('reports a cancellation when the link %s', (_description, links) => {
  expect(getNextStep(CONFIRMING, links).reason).toBe('peerCancelled');
});

it('reports the expiry of the pairing', () => {
  const links = [buildPairingLink(MINA)];

  expect(getNextStep(CONFIRMING, links, '19:02').reason).toBe('expired');
});
