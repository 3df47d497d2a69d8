import { defineConfig } from '@playwright/test';

// These need nginx, openssl, PostgreSQL's own programs and a production build, and no browser.
export default defineConfig({
  reporter: 'list',
  forbidOnly: true,
  workers: 1,
  timeout: 600_000,
  expect: { timeout: 120_000 },
});
