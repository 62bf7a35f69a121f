import {randomUUID} from 'node:crypto';

import {test as base, expect} from '@playwright/test';

import {Phone} from './phone';
import {publishTestFestivals} from './testFestivals';

interface LaunchOptions {
  festivalProjectId?: string;
}

interface OpenOptions extends LaunchOptions {
  displayName?: string;
  festivalName?: string;
}

interface Fixtures {
  /** Harrowfield's local time when the test starts. Set it with `test.use`. */
  festivalTime: string;
  /** A new phone, at First launch. */
  launchPhone(options?: LaunchOptions): Promise<Phone>;
  /** A new phone that has an account and a downloaded festival, on the first tab. */
  openPhone(options?: OpenOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  festivalTime: ['2027-06-26T19:00', {option: true}],

  launchPhone: async ({browser, festivalTime}, provide) => {
    const testId = randomUUID();
    const testProjectId = await publishTestFestivals(festivalTime);
    const phones: Phone[] = [];

    await provide(async ({festivalProjectId = testProjectId} = {}) => {
      const context = await browser.newContext();
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await phone.page.goto(
        `/?test=${testId}&festivalProject=${festivalProjectId}`,
      );
      await phone.waitUntilLaunched();
      return phone;
    });

    const consoleErrors = phones.flatMap(phone =>
      phone.consoleErrors.listUnexpectedErrors(),
    );
    await Promise.all(phones.map(phone => phone.closeApp()));
    expect(consoleErrors, 'console errors').toEqual([]);
  },

  openPhone: ({launchPhone}, provide) =>
    provide(async (options = {}) => {
      const phone = await launchPhone(options);
      await phone.enterDisplayName(options.displayName ?? 'Alex');
      await phone.selectFestival(options.festivalName ?? 'Harrowfield');
      await phone.getAccount();
      return phone;
    }),
});

export {expect};
