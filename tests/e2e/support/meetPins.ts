import {expect} from './fixtures';
import {pressButton} from './mapScreen';
import type {Phone} from './phone';

export function getSheet({page}: Phone, name: string) {
  return page.getByRole('dialog', {name, exact: true});
}

export function closeSheet({page}: Phone) {
  return page.keyboard.press('Escape');
}

/** From the Map, opens the composer at the own position, with a meeting in 30 minutes. */
export async function composePin(phone: Phone, note: string) {
  await pressButton(phone, 'Meet Here');
  // Filling a field that is still below the viewport would scroll the sheet's layer.
  await expect(
    phone.page.getByRole('checkbox', {name: 'In 30 min'}),
  ).toBeInViewport({ratio: 1});
  await phone.page.getByRole('textbox', {name: 'Note'}).fill(note);
  await phone.page.getByRole('checkbox', {name: 'In 30 min'}).click();
}

export async function dropPin(phone: Phone, note: string) {
  await composePin(phone, note);
  await pressButton(phone, 'Drop pin');
  await getSheet(phone, 'Your pin').waitFor();
}

/** Presses Send as text on the open sheet, and returns the message's link. */
export async function sendPinAsText(phone: Phone) {
  await pressButton(phone, 'Send as text');
  const sharedTexts = await phone.getSharedTexts();
  return sharedTexts.at(-1).split('\n').at(-1);
}
