import {captureScreen} from '../e2e/support/captureScreen';
import {expect, test} from '../e2e/support/fixtures';
import {makeFriends} from '../e2e/support/makeFriends';
import {openMap, pressButton} from '../e2e/support/mapScreen';
import {
  closeSheet,
  composePin,
  dropPin,
  getSheet,
  sendPinAsText,
} from '../e2e/support/meetPins';

test('pins without friends', async ({openPhone}) => {
  const phone = await openPhone();
  await openMap(phone);
  await pressButton(phone, 'Meet Here');
  await captureScreen(phone, 'pins-composer-empty');
  await closeSheet(phone);

  await dropPin(
    phone,
    '<b>Behind the second ice-cream van</b> 🎪 عند الشجرة الكبيرة',
  );
  await captureScreen(phone, 'pins-own-no-friends');

  const url = await sendPinAsText(phone);
  await pressButton(phone, 'Move');
  await captureScreen(phone, 'pins-move');

  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Remove');
  await phone.moveToStage('Foundry');
  await phone.openLink(url);
  await captureScreen(phone, 'pins-shared-link');
});

test('pins between friends', async ({openPhone}) => {
  const alex = await openPhone();
  const mina = await openPhone({displayName: 'Mina'});
  const jonas = await openPhone({displayName: 'Jonas'});
  await makeFriends(alex, mina);
  await makeFriends(alex, jonas);
  await makeFriends(mina, jonas);
  await mina.moveToStage('Foundry');
  await Promise.all([alex, mina, jonas].map(openMap));

  await composePin(mina, 'Under the big oak');
  await mina.page.getByRole('checkbox', {name: /^After this set/}).click();
  await captureScreen(mina, 'pins-composer');

  await mina.setConnection('offline');
  await pressButton(mina, 'Drop pin');
  await captureScreen(mina, 'pins-own-waiting');
  await mina.setConnection('online');

  await pressButton(jonas, /^Meet Mina/);
  await jonas.page.getByRole('radio', {name: 'On my way'}).click();
  await captureScreen(alex, 'pins-card');

  await pressButton(alex, /^Meet Mina/);
  await alex.page.getByRole('radio', {name: 'On my way'}).click();
  await expect(getSheet(alex, 'Mina’s pin')).toContainText(
    'Your reply was sent',
  );
  await captureScreen(alex, 'pins-friend');
  await captureScreen(mina, 'pins-own-seen');

  await closeSheet(jonas);
  await dropPin(jonas, '');
  await mina.pressNotification('Jonas dropped a pin');
  await closeSheet(mina);
  await mina.setConnection('offline');
  await pressButton(mina, /^Your pin at/);
  await pressButton(mina, 'Remove');
  await captureScreen(mina, 'pins-removal-waiting');

  await mina.setConnection('online');
  await getSheet(alex, 'This pin is gone').waitFor();
  await captureScreen(alex, 'pins-gone');
});
