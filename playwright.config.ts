import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, PHONE_OPTIONS } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/previewBuild.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
