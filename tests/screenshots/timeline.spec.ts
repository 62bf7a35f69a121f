import {captureScreen} from '../e2e/support/captureScreen';
import {expect, test} from '../e2e/support/fixtures';
import {makeFriends} from '../e2e/support/makeFriends';
import {
  openTimeline,
  addFavouritesForToday,
} from '../e2e/support/addFavourites';

const EVENING_ARTISTS = [
  'Paper Lanterns',
  'Velvet Harbour',
  'Nørrebro Øst',
  'Kid Orchid',
  'Tariq Longhand',
];
const OVERLAPPING_ARTISTS = ['Velvet Harbour', 'Odd Hours', 'Nørrebro Øst'];

test.use({festivalTime: '2027-06-26T19:35'});

test('the empty timeline', async ({openPhone}) => {
  const phone = await openPhone();
  await openTimeline(phone, []);

  await captureScreen(phone, 'timeline-empty');
});

test('an evening before, during and after deciding its clash', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const {page} = phone;
  await openTimeline(phone, EVENING_ARTISTS);
  await captureScreen(phone, 'timeline');

  await page.getByRole('button', {name: /^30 min clash/}).click();
  await page.getByRole('radio', {name: /^Split them/}).click();
  await captureScreen(phone, 'timeline-clash-sheet');

  await page.getByRole('button', {name: 'Save plan'}).click();
  await page.getByText('See what’s on').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'timeline-decided');
});

test('suggestions for a gap', async ({openPhone}) => {
  const phone = await openPhone();
  await openTimeline(phone, ['Paper Lanterns', 'Kid Orchid']);

  await phone.page.getByText('See what’s on').click();

  await captureScreen(phone, 'timeline-gap-sheet');
});

test('finished sets and the offer of reminders', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.setPermission('notifications', 'undetermined');
  await openTimeline(phone, [
    'Glow-Worm Orchestra',
    'Velvet Harbour',
    'The Low Tides',
  ]);

  await captureScreen(phone, 'timeline-reminders');
});

test('three overlapping sets, with a friend’s plan and a swap', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const friendPhone = await openPhone({displayName: 'Mina'});
  await makeFriends(phone, friendPhone);
  await addFavouritesForToday(friendPhone, ['Velvet Harbour']);
  await friendPhone.openTab('Settings');
  await friendPhone.page
    .getByRole('switch', {name: /^Show friends my starred sets/})
    .click();
  await openTimeline(phone, OVERLAPPING_ARTISTS);
  await expect(
    phone.page.getByRole('button', {name: /Mina going/}),
  ).toBeVisible();
  await captureScreen(phone, 'timeline-group');

  await phone.page.getByText('45 min with Velvet Harbour').click();
  await phone.page.getByRole('radio', {name: /^See Odd Hours/}).click();
  await captureScreen(phone, 'timeline-swap');

  await phone.page.getByRole('radio', {name: /^Velvet Harbour/}).click();
  await phone.page.getByRole('button', {name: 'Save plan'}).click();
  await captureScreen(phone, 'timeline-skipped');

  await phone.page.getByRole('button', {name: /^Velvet Harbour, /}).click();
  await captureScreen(phone, 'timeline-set-clashes');
});
