import {captureScreen} from '../e2e/support/captureScreen';
import {test} from '../e2e/support/fixtures';
import {
  openAlexAndMina,
  enableSharing,
  fillFriendList,
} from '../e2e/support/friendsScreen';
import {scrollUntilVisible} from '../e2e/support/lineupScreen';
import {makeFriends} from '../e2e/support/makeFriends';

function reportTotals({page}, totals) {
  return page.evaluate(
    value =>
      window.preview.services.stats.reportStats('harrowfield', {
        stagesVisited: [],
        ...value,
      }),
    totals,
  );
}

test('badges without friends', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.openTab('Badges');
  await captureScreen(phone, 'badges-empty');

  await phone.setPermission('location', 'blocked');
  await captureScreen(phone, 'badges-location-denied');
});

test('badges with progress', async ({openPhone}) => {
  const [phone, friend] = await openAlexAndMina(openPhone);
  await makeFriends(phone, friend);
  await reportTotals(friend, {distanceM: 12_100, mainStageMinutes: 40});
  await reportTotals(phone, {distanceM: 7400, mainStageMinutes: 95});
  await enableSharing(phone);
  await phone.openTab('Badges');
  for (const {name} of (await phone.getFestivalPack()).stages.slice(0, 5)) {
    await phone.moveToStage(name);
  }
  await phone.page.getByText('7.4 of 10 km').waitFor();
  await captureScreen(phone, 'badges-celebration');

  await phone.page.getByRole('button', {name: 'Nice one'}).click();
  await captureScreen(phone, 'badges');

  await phone.page.getByRole('button', {name: /^Explorer/}).click();
  await captureScreen(phone, 'badges-explorer');
});

test('badges with 50 friends', async ({openPhone}) => {
  const phone = await openPhone();
  await fillFriendList(phone);
  await phone.openTab('Badges');
  await scrollUntilVisible(
    phone.page.getByRole('button', {name: 'Show all 51'}),
    {deltaY: 500},
  );
  await captureScreen(phone, 'badges-long-leaderboard');
});
