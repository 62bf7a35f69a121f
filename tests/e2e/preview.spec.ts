import {expect, test} from './support/fixtures';
import {Phone} from './support/phone';

test('the dev panel opens from its handle in a phone-sized window', async ({
  page,
}) => {
  await page.goto('/');

  await page.getByRole('button', {name: 'Open dev panel'}).click();

  await expect(page.getByRole('heading', {name: 'Dev panel'})).toBeVisible();
});

test('a large window gives the app a phone-sized one', async ({page}) => {
  await page.setViewportSize({width: 1280, height: 900});

  await page.goto('/');

  const app = page.frameLocator('iframe').locator('#app');
  expect(await app.boundingBox()).toMatchObject({width: 390, height: 844});
});

test('a shared text appears as a banner', async ({page}) => {
  await page.goto('/');
  await page.getByRole('button', {name: 'Continue'}).waitFor();

  await page.evaluate(() =>
    window.preview.services.share.shareText('Foundry at 8'),
  );

  await expect(page.getByRole('log')).toContainText('Foundry at 8');
});

test('two device names in one browser have separate accounts', async ({
  context,
}) => {
  const uids = new Set();

  for (const deviceName of ['first', 'second']) {
    const phone = new Phone(await context.newPage());
    await phone.page.goto(`/?device=${deviceName}`);
    await phone.enterDisplayName('Alex');
    uids.add((await phone.getAccount()).uid);
  }

  expect(uids.size).toBe(2);
});

test('a device gets a new account after a reset', async ({page}) => {
  const phone = new Phone(page);
  await page.goto('/');
  await phone.enterDisplayName('Alex');
  const previousAccount = await phone.getAccount();

  await page.getByRole('button', {name: 'Open dev panel'}).click();
  await page.getByRole('button', {name: 'Reset device'}).click();
  await phone.enterDisplayName('Alex');

  expect((await phone.getAccount()).uid).not.toBe(previousAccount.uid);
});

test('the backend stays unreachable after a relaunch while offline', async ({
  launchPhone,
}) => {
  const phone = await launchPhone();
  await phone.setConnection('offline');

  await phone.relaunchApp();

  const errorCode = await phone.page.evaluate(() =>
    window.preview.services.festivalCatalog
      .listFestivals()
      .catch(({code}) => code),
  );
  expect(errorCode).toBe('unavailable');
});
