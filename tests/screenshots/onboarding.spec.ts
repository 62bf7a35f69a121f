import {captureScreen} from '../e2e/support/captureScreen';
import {test} from '../e2e/support/fixtures';

test('first launch', async ({launchPhone}) => {
  const phone = await launchPhone();
  await captureScreen(phone, 'first-launch');

  await phone.page.getByRole('button', {name: 'Continue'}).click();
  await captureScreen(phone, 'first-launch-error');
});

test('festival picker', async ({launchPhone}) => {
  const phone = await launchPhone();
  const {page} = phone;
  await phone.setConnection('offline');
  await phone.enterDisplayName('Alex');
  await captureScreen(phone, 'picker-offline');

  await phone.setConnection('online');
  await page.getByText('Harrowfield').waitFor();
  await captureScreen(phone, 'picker');

  await phone.setConnection('offline');
  await page.getByRole('button', {name: /^Costa Sonora/}).click();
  await page.getByText('Download stopped').waitFor();
  await phone.setConnection('hanging');
  await page.getByRole('button', {name: /^Harrowfield/}).click();
  await captureScreen(phone, 'picker-downloading');
});
