import {captureScreen} from '../e2e/support/captureScreen';
import {test} from '../e2e/support/fixtures';
import {publishLineupEdits} from '../e2e/support/publishCommand';
import {seedEditableFestival} from '../e2e/support/testFestivals';

test('settings', async ({openPhone}) => {
  const phone = await openPhone();
  const {page} = phone;
  await phone.setBattery(25);
  await phone.openTab('Settings');
  await captureScreen(phone, 'settings');

  await page.getByRole('button', {name: /^Display name/}).click();
  await captureScreen(phone, 'settings-display-name');
  await page.getByRole('button', {name: 'Save name'}).click();

  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-end');

  await page.getByRole('button', {name: /^Your data/}).click();
  await captureScreen(phone, 'settings-privacy');
});

test('account deletion', async ({openPhone}) => {
  const phone = await openPhone();
  const {page} = phone;
  await phone.openTab('Settings');
  await phone.setConnection('offline');
  await page.getByRole('button', {name: /^Delete account/}).click();
  await captureScreen(phone, 'deletion-offline');

  await phone.setConnection('hanging');
  await page
    .getByRole('textbox', {name: /^Type DELETE/})
    .pressSequentially('DELETE');
  await captureScreen(phone, 'deletion-confirmation');

  await page.getByRole('button', {name: 'Delete for good'}).click();
  await captureScreen(phone, 'deletion-running');
});

test('what changed', async ({openPhone}) => {
  const festival = await seedEditableFestival();
  const phone = await openPhone({festivalProjectId: festival.projectId});
  await publishLineupEdits(festival, [
    [/^(Kid Orchid,.*),21:35,22:30/m, '$1,21:50,22:30'],
    [/^The Low Tides,/m, 'Winter Cartography,'],
    [/^Akiko b2b Dune,.*\n/m, ''],
  ]);
  await phone.openTab('Settings');
  await phone.page.getByRole('button', {name: 'Check updates'}).click();
  await phone.page
    .getByRole('button', {name: 'What changed', exact: true})
    .click();
  await captureScreen(phone, 'lineup-changes');
});
