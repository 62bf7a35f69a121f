import {
  getHeading,
  openPairing,
  openProximity,
  pressButton,
  startPairing,
  waitUntilKeysStored,
} from './support/bluetoothScreens';
import {queryDocuments} from './support/emulatorDocuments';
import {expect, test} from './support/fixtures';
import {makeFriends} from './support/makeFriends';
import type {Phone} from './support/phone';

let alex: Phone;
let mina: Phone;

test.beforeEach(async ({openPhone}) => {
  [alex, mina] = await Promise.all([
    openPhone({displayName: 'Alex'}),
    openPhone({displayName: 'Mina'}),
  ]);
});

test.describe('Tap phones', () => {
  async function listLinks(phone: Phone) {
    const {uid} = await phone.getAccount();
    return queryDocuments('friendLinks', 'users', 'array-contains', uid);
  }

  async function sendFirstConfirmation(phone: Phone) {
    const {uid} = await phone.getAccount();
    await pressButton(phone, 'Confirm');
    await expect
      .poll(() => listLinks(phone))
      .toMatchObject([{status: 'pending', pairing: {confirmedUids: [uid]}}]);
  }

  test('makes two users friends once both confirm', async () => {
    await startPairing(alex, mina);

    await sendFirstConfirmation(alex);
    await pressButton(mina, 'Confirm');
    await pressButton(alex, 'Done');
    await pressButton(mina, 'Done');

    await expect(alex.page.getByLabel('Find Mina nearby')).toBeVisible();
    await expect(mina.page.getByLabel('Find Alex nearby')).toBeVisible();
  });

  test('links nobody when only one user confirms', async () => {
    await startPairing(alex, mina);
    await sendFirstConfirmation(alex);

    await pressButton(mina, 'Cancel');

    await expect(getHeading(alex, 'They didn’t confirm')).toBeVisible();
    expect(await listLinks(alex)).toEqual([]);
  });

  test('tells both users that they are already friends', async () => {
    await makeFriends(alex, mina);
    await alex.setBluetoothDistance(0.1);

    await openPairing(alex);
    await openPairing(mina);

    await expect(getHeading(alex, 'Already friends')).toBeVisible();
    await expect(getHeading(mina, 'Already friends')).toBeVisible();
  });
});

test.describe('Find Nearby', () => {
  test.beforeEach(() => makeFriends(alex, mina));

  test('guides a user to a friend while both are offline', async () => {
    for (const phone of [alex, mina]) {
      await waitUntilKeysStored(phone);
      await phone.setConnection('offline');
    }
    await alex.setBluetoothDistance(30);
    await openProximity(alex, 'Mina');
    await openProximity(mina, 'Alex');
    await expect(getHeading(alex, 'In range')).toBeVisible();

    await alex.setBluetoothDistance(0.5);

    await expect(getHeading(alex, 'Very close')).toBeVisible();
    await expect(getHeading(mina, 'Very close')).toBeVisible();
  });

  test('leads to the map when the friend is out of range', async () => {
    await openProximity(alex, 'Mina');
    await getHeading(alex, 'Not in range, use the map').waitFor();

    await pressButton(alex, 'Show on map');

    await expect(alex.page.getByRole('dialog', {name: 'Mina'})).toBeVisible();
  });

  test('opens the friend’s side from the notification', async () => {
    await openProximity(alex, 'Mina');

    await mina.pressNotification('Alex is looking for you');

    await expect(getHeading(mina, 'Alex')).toBeVisible();
    await expect(getHeading(alex, 'In range')).toBeVisible();
  });

  test('stops scanning and advertising when it closes', async () => {
    await openProximity(alex, 'Mina');
    await expect.poll(alex.getBluetoothScan).not.toBeNull();

    await pressButton(alex, 'Close');

    await expect.poll(alex.getBluetoothScan).toBeNull();
    await expect.poll(alex.getAdvertisedUuid).toBeNull();
  });
});
