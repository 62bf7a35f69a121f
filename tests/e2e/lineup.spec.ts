import {expect, test} from './support/fixtures';
import {
  getSetButton,
  scrollUntilVisible,
  enterSearchQuery,
  addFavouriteFromDetails,
} from './support/lineupScreen';

test('lists a known act in airplane mode', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.setConnection('offline');

  await enterSearchQuery(phone.page, 'norrebro');

  await expect(getSetButton(phone.page, 'Nørrebro Øst')).toHaveAccessibleName(
    'Nørrebro Øst, Foundry, Sat 20:30–21:30',
  );
});

for (const connection of ['offline', 'hanging'] as const) {
  test(`lists a known act after a relaunch while ${connection}`, async ({
    openPhone,
  }) => {
    const phone = await openPhone();
    await phone.setConnection(connection);
    await phone.relaunchApp();

    await enterSearchQuery(phone.page, 'norrebro');

    await expect(getSetButton(phone.page, 'Nørrebro Øst')).toBeInViewport();
  });
}

test('opens at what is on now', async ({openPhone}) => {
  const {page} = await openPhone();

  await expect(page.getByRole('heading', {name: 'On now'})).toBeInViewport();
});

for (const width of [390, 320]) {
  test.describe(`at ${width} wide`, () => {
    test.use({viewport: {width, height: 844}});

    test('stays at what is on now when the earlier rows mount', async ({
      openPhone,
    }) => {
      const {page} = await openPhone();

      await page
        .getByRole('button', {name: /Finished$/})
        .nth(1)
        .waitFor();

      await expect(page.getByRole('heading', {name: 'On now'})).toBeInViewport({
        ratio: 1,
      });
    });
  });
}

test('scrolls back to now', async ({openPhone}) => {
  const {page} = await openPhone();
  await scrollUntilVisible(getSetButton(page, 'Nørrebro Øst'), {deltaY: 300});

  await page.getByRole('button', {name: 'Back to now'}).click();

  await expect(page.getByRole('heading', {name: 'On now'})).toBeInViewport();
});

test('scrolls to now when the open tab is pressed', async ({openPhone}) => {
  const phone = await openPhone();
  await scrollUntilVisible(getSetButton(phone.page, 'Nørrebro Øst'), {
    deltaY: 300,
  });

  await phone.openTab('Lineup');

  await expect(
    phone.page.getByRole('heading', {name: 'On now'}),
  ).toBeInViewport();
});

test('keeps the scroll offset after starring a set in its details', async ({
  openPhone,
}) => {
  const {page} = await openPhone();
  const row = getSetButton(page, 'Nørrebro Øst');
  await scrollUntilVisible(row, {deltaY: 300});
  await row.click({trial: true});
  const expectedBox = await row.boundingBox();

  await addFavouriteFromDetails(row);

  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test('keeps the search field focused when the list scrolls without a drag', async ({
  openPhone,
}) => {
  const {page} = await openPhone();
  const searchField = page.getByRole('textbox', {name: 'Search acts'});
  await searchField.focus();

  await scrollUntilVisible(getSetButton(page, 'Nørrebro Øst'), {deltaY: 300});

  await expect(searchField).toBeFocused();
});
