import {cpSync, rmSync} from 'node:fs';

import {captureScreen} from '../e2e/support/captureScreen';
import {test} from '../e2e/support/fixtures';
import {enableSharing} from '../e2e/support/friendsScreen';
import {makeFriends} from '../e2e/support/makeFriends';
import {
  getMap,
  getMarker,
  openMap,
  pressButton,
  pressMarker,
} from '../e2e/support/mapScreen';
import {seedEditableFestival} from '../e2e/support/testFestivals';

test.use({festivalTime: '2027-06-26T18:48'});

test('grounds, stage and directions', async ({openPhone}) => {
  const phone = await openPhone();
  await openMap(phone);
  await captureScreen(phone, 'map');

  await pressButton(phone, 'Stages');
  await captureScreen(phone, 'map-stage-list');

  await pressButton(phone, /^Meridian · /);
  await captureScreen(phone, 'map-stage');

  await pressButton(phone, 'Walk here');
  await captureScreen(phone, 'map-directions');
});

test('nearest facility and long press', async ({openPhone}) => {
  const phone = await openPhone();
  await openMap(phone);
  await phone.longPress(getMap(phone), {x: 260, y: 330});
  await captureScreen(phone, 'map-long-press');

  await pressButton(phone, 'Nearest water');
  await captureScreen(phone, 'map-nearest-water');
});

test('saved places', async ({openPhone}) => {
  const phone = await openPhone();
  await openMap(phone);
  await pressButton(phone, 'Saved places');
  await captureScreen(phone, 'map-saved-empty');

  await pressButton(phone, 'Save where I am');
  await captureScreen(phone, 'map-saved-form');

  await pressButton(phone, 'Save');
  await phone.moveToStage('Foundry');
  await pressMarker(phone, 'Saved place: My tent');
  await captureScreen(phone, 'map-saved-place');
});

test('friends', async ({openPhone}) => {
  const phone = await openPhone();
  for (const [displayName, stageName] of [
    ['Mina', 'Foundry'],
    ['Jonas', 'Foundry'],
    ['Priya', 'Big Top'],
  ]) {
    const friendPhone = await openPhone({displayName});
    await makeFriends(friendPhone, phone);
    await friendPhone.moveToStage(stageName);
    await enableSharing(friendPhone);
  }
  await openMap(phone);
  await getMarker(phone, /^Priya/).waitFor();
  await phone.setConnection('offline');
  await captureScreen(phone, 'map-friends-offline');

  await pressMarker(phone, /Mina/);
  await captureScreen(phone, 'map-friend-group');

  await pressButton(phone, /^Mina, At Foundry/);
  await captureScreen(phone, 'map-friend');
});

test('no usable position', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.setPosition({lat: 51.5, lng: -0.12});
  await phone.openTab('Map');
  await captureScreen(phone, 'map-far-away');

  await phone.setPermission('location', 'blocked');
  await captureScreen(phone, 'map-location-denied');

  await pressMarker(phone, /^Meridian/);
  await pressButton(phone, 'Walk here');
  await captureScreen(phone, 'map-directions-denied');
});

test('festival without grounds data', async ({openPhone}) => {
  const sourceDirectory = test.info().outputPath('source', 'harrowfield');
  cpSync('festivals/harrowfield', sourceDirectory, {recursive: true});
  rmSync(`${sourceDirectory}/grounds.geojson`);
  const {projectId} = await seedEditableFestival(sourceDirectory);
  const phone = await openPhone({festivalProjectId: projectId});
  await phone.openTab('Map');
  await captureScreen(phone, 'map-no-grounds');

  await pressButton(phone, /^Meridian · /);
  await captureScreen(phone, 'map-stage-without-location');
});
