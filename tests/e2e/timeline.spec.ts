import {readDocument} from './support/emulatorDocuments';
import {expect, test} from './support/fixtures';
import {makeFriends} from './support/makeFriends';
import type {Phone} from './support/phone';
import {openTimeline, addFavouritesForToday} from './support/addFavourites';

async function addFavouriteFromSearch({page}: Phone, artistName: string) {
  await page.getByRole('textbox', {name: 'Search acts'}).fill(artistName);
  await page
    .getByRole('checkbox', {name: `Star ${artistName}`})
    .first()
    .click();
}

test('sets at 20:00–21:00 and 20:30–21:30 get a 30-minute clash bar', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setConnection('offline');

  await addFavouriteFromSearch(phone, 'Velvet Harbour');
  await addFavouriteFromSearch(phone, 'Nørrebro Øst');
  await phone.page.getByRole('radio', {name: 'Timeline'}).click();

  await expect(phone.page.getByText('30 min clash')).toBeInViewport();
});

test('a split decided in the sheet moves the reminder', async ({openPhone}) => {
  const phone = await openPhone();
  await openTimeline(phone, ['Velvet Harbour', 'Nørrebro Øst']);

  await phone.page.getByText('30 min clash').click();
  await phone.page.getByRole('radio', {name: /^Split them/}).click();
  await phone.page.getByRole('button', {name: 'Save plan'}).click();

  await expect.poll(phone.getScheduledNotifications).toContainEqual(
    expect.objectContaining({
      title: 'Join Nørrebro Øst at 20:49',
      body: 'Leave by 20:41 · 8 min walk to Foundry',
    }),
  );
});

test('pressing a reminder opens its set', async ({openPhone}) => {
  const phone = await openPhone();
  await addFavouritesForToday(phone, ['Kid Orchid']);
  await expect.poll(phone.getScheduledNotifications).toHaveLength(1);
  await phone.page.evaluate(() => {
    const {notifications} = window.preview.device;
    return notifications.showNotification(
      notifications.scheduled.getValue()[0],
    );
  });

  await phone.pressNotification('Kid Orchid starts at 21:35');

  await expect(
    phone.page.getByRole('heading', {name: 'Kid Orchid'}),
  ).toBeVisible();
});

test('a star made offline survives a relaunch and reaches the server on reconnect', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const {uid} = await phone.getAccount();
  await phone.setConnection('offline');
  await addFavouriteFromSearch(phone, 'Kid Orchid');
  await phone.relaunchApp();

  await phone.setConnection('online');

  await expect
    .poll(async () => {
      const list = await readDocument(`favourites/${uid}_harrowfield`);
      return Object.keys(list?.addedAtBySetId ?? {});
    })
    .toHaveLength(1);
});

test('a friend’s star shows only while the friend shares their starred sets', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const friendPhone = await openPhone({displayName: 'Mina'});
  await makeFriends(phone, friendPhone);
  await openTimeline(phone, ['Kid Orchid']);
  await addFavouritesForToday(friendPhone, ['Kid Orchid']);
  await friendPhone.openTab('Settings');
  const sharingSwitch = friendPhone.page.getByRole('switch', {
    name: /^Show friends my starred sets/,
  });
  const sharedSet = phone.page.getByRole('button', {
    name: /^Kid Orchid.*Mina going/,
  });

  await sharingSwitch.click();
  await expect(sharedSet).toBeVisible();

  await sharingSwitch.click();
  await expect(sharedSet).toBeHidden();
});

test('the timeline names the length of a gap', async ({openPhone}) => {
  const phone = await openPhone();

  await openTimeline(phone, ['Paper Lanterns', 'Kid Orchid']);

  await expect(phone.page.getByText('Free for 1 h 50 min')).toBeVisible();
});
