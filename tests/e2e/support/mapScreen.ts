import type {Phone} from './phone';

export function getMap({page}: Phone) {
  return page.getByRole('group', {name: 'Map of the grounds'});
}

export function getMarker(phone: Phone, name: string | RegExp) {
  return getMap(phone).getByRole('button', {name});
}

/** Waits for the own position, which can displace a label. */
export async function openMap(phone: Phone) {
  await phone.openTab('Map');
  await getMap(phone).getByRole('img', {name: 'Your position'}).waitFor();
}

export function pressButton({page}: Phone, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Waits for the sheet, because the map holds a tap back until it cannot become a double tap. */
export async function pressMarker(phone: Phone, name: string | RegExp) {
  await getMarker(phone, name).click();
  await phone.page.getByRole('dialog').waitFor();
}
