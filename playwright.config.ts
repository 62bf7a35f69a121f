import {defineConfig} from '@playwright/test';

import {PREVIEW_URL} from './dev/preview/server/previewAddress.mts';
import {requireCommand} from './dev/scripts/prerequisites';

export default defineConfig({
  globalSetup: './tests/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  // The renderer of Chromium 156 can block in native code; see docs/development.md.
  retries: 1,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  projects: [
    {name: 'e2e', testDir: 'tests/e2e'},
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      timeout: 240_000,
      use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    colorScheme: 'dark',
    // No sample festival is in this zone, so a time shown in the phone's zone fails its test.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        requireCommand('chromium', 'Chromium, or set CHROMIUM_PATH'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  webServer: {
    command:
      'npx vite build dev/preview --logLevel error && npx vite preview dev/preview',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
