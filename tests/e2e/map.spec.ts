import {expect, test} from './support/fixtures';
import {getSetButton, enterSearchQuery} from './support/lineupScreen';
import {
  getMap,
  getMarker,
  openMap,
  pressButton,
  pressMarker,
} from './support/mapScreen';

const OPEN_GROUND = {x: 200, y: 560};

test('with location denied, stages render and directions ask for the permission', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setPermission('location', 'blocked');
  await phone.openTab('Map');

  await pressMarker(phone, /^Meridian/);
  await pressButton(phone, 'Walk here');

  await expect(
    getMap(phone).getByRole('img', {name: 'Your position'}),
  ).toBeHidden();
  await expect(
    phone.page.getByText('Directions need your location'),
  ).toBeVisible();
  await expect(
    phone.page.getByRole('button', {name: 'Open settings'}),
  ).toBeVisible();
});

test.describe('at 18:48 on Saturday', () => {
  test.use({festivalTime: '2027-06-26T18:48'});

  test('a stage shows now and next while offline', async ({openPhone}) => {
    const phone = await openPhone();
    await phone.setConnection('offline');
    await openMap(phone);

    await pressMarker(phone, /^Meridian/);

    const sheet = phone.page.getByRole('dialog', {name: 'Meridian'});
    await expect(
      sheet.getByRole('button', {name: /^Now: June Atlas/}),
    ).toBeVisible();
    await expect(
      sheet.getByRole('button', {name: /^Next: Velvet Harbour/}),
    ).toBeVisible();
  });
});

test('Show on map opens the stage of a set', async ({openPhone}) => {
  const phone = await openPhone();
  await enterSearchQuery(phone.page, 'June Atlas');
  await getSetButton(phone.page, 'June Atlas').first().click();

  await pressButton(phone, /Show on map/);

  await expect(
    phone.page.getByRole('dialog', {name: 'Meridian'}),
  ).toBeVisible();
  await expect(getMarker(phone, /^Meridian/)).toBeInViewport();
});

test('directions end on arrival', async ({openPhone}) => {
  const phone = await openPhone();
  await openMap(phone);
  await pressMarker(phone, /^Meridian/);
  await pressButton(phone, 'Walk here');
  const directions = phone.page.getByRole('region', {name: 'Directions'});
  await expect(directions).toContainText(/\d+ m · \d+ min/);

  await phone.moveToStage('Meridian');

  await expect(phone.page.getByText('You’ve arrived: Meridian')).toBeVisible();
  await expect(directions).toBeHidden();
});

test('a place saved by long press survives a relaunch', async ({openPhone}) => {
  const phone = await openPhone();
  await openMap(phone);
  await phone.longPress(getMap(phone), OPEN_GROUND);
  await pressButton(phone, 'Save place');
  await pressButton(phone, 'Save');

  await phone.relaunchApp();
  await openMap(phone);

  await expect(getMarker(phone, 'Saved place: My tent')).toBeInViewport();
});

test('a drag that starts on a marker pans the map and selects nothing', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openMap(phone);
  const marker = getMarker(phone, /^Meridian/);
  const start = await marker.boundingBox();

  await marker.hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(start.x + start.width / 2, start.y + 100, {
    steps: 25,
  });
  await phone.page.mouse.up();

  await expect
    .poll(async () => (await marker.boundingBox()).y)
    .toBeGreaterThan(start.y + 40);
  await expect(phone.page.getByRole('dialog')).toBeHidden();
});

test('a double tap zooms in while markers keep their size', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openMap(phone);
  const ownPosition = getMap(phone).getByRole('img', {name: 'Your position'});
  const {width} = await ownPosition.boundingBox();
  await expect(phone.page.getByText('200 m', {exact: true})).toBeVisible();

  await ownPosition.dblclick();

  await expect(phone.page.getByText('100 m', {exact: true})).toBeVisible();
  expect((await ownPosition.boundingBox()).width).toBeCloseTo(width, 0);
});
