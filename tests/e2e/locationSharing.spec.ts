import {expect, test} from './support/fixtures';
import {
  getSharingSwitch,
  readStoredFix,
  openAlexAndMina,
  sendFriendRequest,
  enableSharing,
} from './support/friendsScreen';
import {makeFriends} from './support/makeFriends';
import {getMarker} from './support/mapScreen';
import type {Phone} from './support/phone';

const WITHIN_30_S = {timeout: 30_000};

async function moveToStageAndUpload(phone: Phone, stageName: string) {
  const {stages} = await phone.getFestivalPack();
  const stageId = stages.find(({name}) => name === stageName).id;
  await phone.moveToStage(stageName);
  await expect.poll(() => readStoredFix(phone)).toMatchObject({stageId});
}

async function listArrivalTitles(phone: Phone) {
  const notifications = await phone.getShownNotifications();
  return notifications
    .map(({title}) => title)
    .filter(title => title.includes('arrived'));
}

test('friends by code see each other on the map within 30 s', async ({
  openPhone,
}) => {
  const [alex, mina] = await openAlexAndMina(openPhone);
  await mina.moveToStage('Foundry');
  await sendFriendRequest(alex, mina);
  await mina.openTab('Friends');

  await mina.page.getByRole('button', {name: 'Accept Alex'}).click();
  await Promise.all([alex.openTab('Map'), mina.openTab('Map')]);

  await Promise.all([
    expect(getMarker(alex, /^Mina, /)).toBeVisible(WITHIN_30_S),
    expect(getMarker(mina, /^Alex, /)).toBeVisible(WITHIN_30_S),
  ]);
});

test('turning sharing off removes the avatar and the stored fix', async ({
  openPhone,
}) => {
  const [alex, mina] = await openAlexAndMina(openPhone);
  await makeFriends(alex, mina);
  await enableSharing(alex);
  await mina.openTab('Map');
  await expect(getMarker(mina, /^Alex, /)).toBeVisible();

  await getSharingSwitch(alex).click();

  await expect(getMarker(mina, /^Alex, /)).toBeHidden(WITHIN_30_S);
  expect(await readStoredFix(alex)).toBeNull();
});

test('after leaving the festival, the server refuses a late fix', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await enableSharing(phone);
  const lateFix = await readStoredFix(phone);
  await phone.setPosition({lat: 51.5, lng: -0.12});
  await expect.poll(() => readStoredFix(phone)).toBeNull();

  const errorCode = await phone.page.evaluate(
    fix =>
      window.preview.services.fixes
        .uploadFix(window.preview.getAccount(), fix)
        .catch(error => error.code),
    lateFix,
  );

  expect(errorCode).toBe('refused');
});

test('a friend who enters the own stage twice causes one notification', async ({
  openPhone,
}) => {
  const [alex, mina] = await openAlexAndMina(openPhone);
  await makeFriends(alex, mina);
  await Promise.all([enableSharing(alex), enableSharing(mina)]);
  await moveToStageAndUpload(alex, 'Foundry');
  await moveToStageAndUpload(mina, 'Foundry');
  await expect
    .poll(() => listArrivalTitles(alex), WITHIN_30_S)
    .toEqual(['Mina arrived at Foundry']);

  await moveToStageAndUpload(mina, 'Meridian');
  await moveToStageAndUpload(mina, 'Foundry');

  // An alert for a later arrival shows that the server has handled the second entry.
  await moveToStageAndUpload(alex, 'Big Top');
  await moveToStageAndUpload(mina, 'Big Top');
  await expect
    .poll(() => listArrivalTitles(alex), WITHIN_30_S)
    .toEqual(['Mina arrived at Foundry', 'Mina arrived at Big Top']);
});

test('Auto mode at 25% battery sets the fix interval to 120 s', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.openTab('Settings');
  await expect.poll(phone.getGpsWatch).toMatchObject({intervalMs: 15_000});

  await phone.setBattery(25);

  await expect(
    phone.page.getByText('25% left, so your location updates every 2 min'),
  ).toBeVisible();
  expect(await phone.getGpsWatch()).toEqual({
    intervalMs: 120_000,
    accuracy: 'reduced',
  });
});
