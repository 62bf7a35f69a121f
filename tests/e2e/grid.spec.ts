import {expect, test} from './support/fixtures';
import {
  getSetButton,
  scrollUntilVisible,
  showLineupView,
  addFavouriteFromDetails,
} from './support/lineupScreen';

async function openGrid(openPhone) {
  const {page} = await openPhone();
  await showLineupView(page, 'Grid');
  await page.getByRole('group', {name: 'Stages'}).waitFor();
  return page;
}

/** The names of the mounted stage headers, from left to right. */
function listStageNames(page) {
  return page
    .getByRole('group', {name: 'Stages'})
    .getByRole('heading')
    .evaluateAll(headings =>
      headings
        .sort(
          (first, second) =>
            first.getBoundingClientRect().x - second.getBoundingClientRect().x,
        )
        .map(heading => heading.textContent),
    );
}

test('orders the stage columns by capacity, highest first', async ({
  openPhone,
}) => {
  const page = await openGrid(openPhone);
  const stageNames = await listStageNames(page);

  for (const name of ['The Silo', 'Boathouse', 'Foxhole']) {
    await scrollUntilVisible(page.getByRole('heading', {name}), {deltaX: 150});
    stageNames.push(...(await listStageNames(page)));
  }

  expect([...new Set(stageNames)]).toEqual([
    'Meridian',
    'Foundry',
    'The Glade',
    'Orchard',
    'Big Top',
    'The Silo',
    'Cowshed',
    'The Yard',
    'Boathouse',
    'Tithe Barn',
    'Bandstand',
    'Foxhole',
  ]);
});

test('opens at the now-line', async ({openPhone}) => {
  const page = await openGrid(openPhone);

  await expect(page.getByRole('img', {name: /^Now, 19:/})).toBeInViewport();
});

test('keeps a stage header above its column while scrolling', async ({
  openPhone,
}) => {
  const page = await openGrid(openPhone);
  const header = page.getByRole('heading', {name: 'Big Top'});
  const cell = getSetButton(page, 'Glitter Tribunal');

  await scrollUntilVisible(header, {deltaX: 150});
  await scrollUntilVisible(cell, {deltaY: 200});

  expect((await header.boundingBox()).x).toBe((await cell.boundingBox()).x);
});

test('keeps both scroll offsets after starring a set in its details', async ({
  openPhone,
}) => {
  const page = await openGrid(openPhone);
  const cell = getSetButton(page, 'Glitter Tribunal');
  await scrollUntilVisible(page.getByRole('heading', {name: 'Big Top'}), {
    deltaX: 150,
  });
  await scrollUntilVisible(cell, {deltaY: 200});
  await cell.click({trial: true});
  const expectedBox = await cell.boundingBox();

  await addFavouriteFromDetails(cell);

  await expect.poll(() => cell.boundingBox()).toEqual(expectedBox);
});
