import {readDocument} from './support/emulatorDocuments';
import {expect, test} from './support/fixtures';
import {enableSharing} from './support/friendsScreen';

async function visitFiveStages(phone) {
  for (const stageName of [
    'Meridian',
    'Foundry',
    'The Glade',
    'Orchard',
    'Big Top',
  ]) {
    await phone.moveToStage(stageName);
  }
}

test('visiting five stages offline celebrates Explorer', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setConnection('offline');
  await phone.openTab('Badges');

  await visitFiveStages(phone);

  await expect(
    phone.page.getByRole('dialog', {name: 'New badge'}),
  ).toContainText('Explorer');
});

test('the server awards Explorer from the reported totals', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const {uid} = await phone.getAccount();
  await enableSharing(phone);

  await visitFiveStages(phone);

  await expect
    .poll(() => readDocument(`badges/${uid}_harrowfield_explorer`))
    .toMatchObject({kind: 'explorer'});
});
