import {readDocument} from './support/emulatorDocuments';
import {expect, test} from './support/fixtures';
import {makeFriends} from './support/makeFriends';
import {getMarker, openMap, pressButton} from './support/mapScreen';
import {closeSheet, dropPin, getSheet, sendPinAsText} from './support/meetPins';
import type {Phone} from './support/phone';

let alex: Phone;
let mina: Phone;

test.beforeEach(async ({openPhone}) => {
  [alex, mina] = await Promise.all([
    openPhone({displayName: 'Alex'}),
    openPhone({displayName: 'Mina'}),
  ]);
  await makeFriends(alex, mina);
  await alex.moveToStage('Foundry');
  await Promise.all([openMap(alex), openMap(mina)]);
});

test('a dropped pin notifies a friend, with its note as plain text', async () => {
  const note = '🎪 <b>oak</b> عند الشجرة';
  await mina.openTab('Lineup');

  await dropPin(alex, note);
  await mina.pressNotification('Alex dropped a pin');

  const sheet = getSheet(mina, 'Alex’s pin');
  await expect(sheet.getByRole('heading')).toHaveText(note);
  await expect(sheet).toContainText('At Foundry');
});

test('a reply reaches the owner with the walking minutes', async () => {
  await dropPin(alex, 'Under the big oak');

  await pressButton(mina, /^Meet Alex at /);
  await mina.page.getByRole('radio', {name: 'On my way'}).click();

  const sheet = getSheet(alex, 'Your pin');
  await expect(sheet).toContainText('Seen by Mina');
  await expect(sheet).toContainText(/On the way · \d+ min/);
});

test('a new pin replaces the old one', async () => {
  await dropPin(alex, 'Under the big oak');
  await pressButton(mina, /^Meet Alex at /);
  await closeSheet(alex);

  await alex.moveToStage('Meridian');
  await dropPin(alex, 'By the flags');

  await expect(getSheet(mina, 'Alex’s pin')).toContainText('At Meridian');
  await expect(getMarker(mina, 'Alex’s pin on the map')).toHaveCount(1);
});

test('a pin dropped offline survives a relaunch and is sent on reconnect', async () => {
  const {uid} = await alex.getAccount();
  await alex.setConnection('offline');
  await dropPin(alex, 'Under the big oak');
  await alex.relaunchApp();
  await alex.openTab('Map');
  await pressButton(alex, /^Your pin at .*, Waiting for signal$/);
  expect(await readDocument(`pins/${uid}`)).toBeNull();

  await alex.setConnection('online');

  await expect(getSheet(alex, 'Your pin').getByText('Sent')).toBeVisible();
  await expect(
    mina.page.getByRole('button', {name: /^Meet Alex at /}),
  ).toBeVisible();
});

test('a friend who replies offline to a pin that has moved has not seen the move', async () => {
  await dropPin(alex, 'Under the big oak');
  await pressButton(mina, /^Meet Alex at /);
  await mina.setConnection('offline');
  await alex.moveToStage('Meridian');
  await pressButton(alex, 'Move');
  await pressButton(alex, 'Use my position');
  await pressButton(alex, 'Move pin here');

  await mina.page.getByRole('radio', {name: 'On my way'}).click();
  await closeSheet(mina);
  await mina.setConnection('online');

  const sheet = getSheet(alex, 'Your pin');
  await expect(sheet).toContainText('Hasn’t seen the latest change');
  await expect(sheet).toContainText('Not seen yet by Mina.');
});

test('a pin sent as text leads a friend there with both phones offline', async () => {
  await alex.setConnection('offline');
  await mina.setConnection('offline');
  await dropPin(alex, 'Under the big oak');

  await mina.openLink(await sendPinAsText(alex));

  const sheet = getSheet(mina, 'Shared pin');
  await expect(sheet.getByRole('heading')).toHaveText('Under the big oak');
  await expect(sheet).toContainText(/Leave by \d\d:\d\d/);
  await expect(sheet.getByRole('button', {name: 'Walk here'})).toBeVisible();
});
