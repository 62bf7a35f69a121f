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
