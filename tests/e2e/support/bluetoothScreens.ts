import {expect} from '@playwright/test';

import type {Phone} from './phone';

export function getHeading({page}: Phone, name: string) {
  return page.getByRole('heading', {name, exact: true});
}

export function pressButton({page}: Phone, name: string) {
  return page.getByRole('button', {name, exact: true}).click();
}

export async function openPairing(phone: Phone) {
  await phone.openTab('Friends');
  await pressButton(phone, 'Tap phones');
}

/** Resolves once both phones ask for a confirmation. */
export async function startPairing(first: Phone, second: Phone) {
  await openPairing(first);
  await openPairing(second);
  await first.setBluetoothDistance(0.1);
  for (const {page} of [first, second]) {
    await page.getByRole('button', {name: 'Confirm'}).waitFor();
  }
}

export async function openProximity(phone: Phone, friendName: string) {
  await phone.openTab('Friends');
  await pressButton(phone, `Find ${friendName} nearby`);
}

/** The own key and that of one friend. */
export function waitUntilKeysStored({page}: Phone) {
  const getKeyCount = () =>
    page.evaluate(
      () => window.preview.store.getState().bluetooth.proximityKeys.length,
    );
  return expect.poll(getKeyCount).toBe(2);
}
