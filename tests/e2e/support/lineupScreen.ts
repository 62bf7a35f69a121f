import {expect, type Locator, type Page} from '@playwright/test';

export function enterSearchQuery(page: Page, query: string) {
  return page.getByRole('textbox', {name: 'Search acts'}).fill(query);
}

/** The rows or grid cells of an act. */
export function getSetButton(page: Page, actName: string) {
  return page.getByRole('button', {name: `${actName}, `});
}

export function showLineupView(page: Page, name: 'List' | 'Timeline' | 'Grid') {
  return page.getByRole('radio', {name}).click();
}

/** Scrolls the content under the middle of the screen until `target` is fully in view. */
export async function scrollUntilVisible(
  target: Locator,
  {deltaX = 0, deltaY = 0},
) {
  const {mouse} = target.page();
  await mouse.move(200, 550);
  await expect(async () => {
    await mouse.wheel(deltaX, deltaY);
    await expect(target).toBeInViewport({ratio: 1, timeout: 400});
  }).toPass({intervals: [0]});
}

export async function addFavouriteFromDetails(setButton: Locator) {
  const page = setButton.page();
  await setButton.click();
  await page.getByRole('button', {name: 'Star set'}).click();
  await page.getByRole('button', {name: 'Back', exact: true}).click();
}
