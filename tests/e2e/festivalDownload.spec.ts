import {expect, test} from './support/fixtures';

test('a download that loses its connection succeeds on Retry', async ({
  launchPhone,
}) => {
  const phone = await launchPhone();
  const {page} = phone;
  const festivalCard = page.getByRole('button', {name: /^Harrowfield/});
  await phone.enterDisplayName('Alex');
  await festivalCard.waitFor();
  await phone.setConnection('offline');
  await festivalCard.click();
  await page.getByText('Download stopped').waitFor();

  await phone.setConnection('online');
  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByRole('heading', {name: 'Lineup'})).toBeVisible();
});

test('Settings switches to the lineup of another festival', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.openTab('Settings');

  await phone.page.getByRole('button', {name: 'Festival, Harrowfield'}).click();
  await phone.selectFestival('Costa Sonora');

  await expect(phone.page.getByText('Thu 8')).toBeVisible();
});
