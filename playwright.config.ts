import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: ['real-data/**', 'deploy/**'],
  globalSetup: './e2e/support/sample-template.ts',
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
