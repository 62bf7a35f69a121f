import {mkdir, writeFile} from 'node:fs/promises';

import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

import type {Phone} from './phone';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_SCREENSHOT_ATTEMPTS = 5;
const DEFAULT_VIEWPORT = {width: 390, height: 844};
// The default comes first, because a resize rewraps rows and so shifts a list's scroll position.
const VIEWPORTS = [DEFAULT_VIEWPORT, {width: 320, height: 693}];
// Ends with the default, so that a test continues as it began.
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Repeats until two screenshots are equal. The limit allows for a looping animation. */
async function takeStableScreenshot(page: Page) {
  let screenshot = await page.screenshot();
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) {
      break;
    }
  }
  return screenshot;
}

async function listSeriousFindings(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .include('#app')
    // The page has no frames, so axe need not open a second page to merge results.
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`,
      ),
    );
}

/** Saves the screen in both themes at both widths. A serious or critical axe finding fails the test. */
export async function captureScreen({page}: Phone, name: string) {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      const filePath = `${OUTPUT_DIRECTORY}/${name}-${colorScheme}-${viewport.width}.png`;
      await writeFile(filePath, await takeStableScreenshot(page));
      expect
        .soft(await listSeriousFindings(page), `axe findings in ${filePath}`)
        .toEqual([]);
    }
  }
  await page.setViewportSize(DEFAULT_VIEWPORT);
  // Waits for the layout, so that the test's next click finds its target at rest.
  await takeStableScreenshot(page);
}
