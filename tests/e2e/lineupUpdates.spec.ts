import {expect, test} from './support/fixtures';
import {publishLineupEdits} from './support/publishCommand';
import {seedEditableFestival} from './support/testFestivals';

test('acceptance 10: Check updates shows the new time of a starred set and notifies', async ({
  openPhone,
}) => {
  const festival = await seedEditableFestival();
  await publishLineupEdits(festival, [['June Atlas', 'June Atlas Trio']]);
  await publishLineupEdits(festival, [['Mara Volt', 'Mara Volt Live']]);
  const phone = await openPhone({festivalProjectId: festival.projectId});
  const {page} = phone;
  await page.getByPlaceholder('Search acts').fill('Kid Orchid');
  await page.getByRole('checkbox', {name: 'Star Kid Orchid'}).click();
  await phone.openTab('Settings');
  await page.getByText('Lineup version 3').waitFor();

  await publishLineupEdits(festival, [
    [/^(Kid Orchid,.*),21:35,22:30/m, '$1,21:50,22:30'],
  ]);
  await page.getByRole('button', {name: 'Check updates'}).click();
  await page.getByText('Lineup version 4').waitFor();
  await phone.openTab('Lineup');

  await expect(
    page.getByRole('button', {name: /^Kid Orchid, .*21:50–22:30/}),
  ).toBeVisible();
  await expect.poll(phone.getShownNotifications).toMatchObject([
    {
      title: 'Kid Orchid moved',
      body: expect.stringMatching(/21:50–22:30, was \w+ 21:35–22:30/),
    },
  ]);
});
