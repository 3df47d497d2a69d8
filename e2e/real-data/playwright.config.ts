import { defineConfig } from '@playwright/test';
import sampleConfig from '../../playwright.config';

export default defineConfig({
  ...sampleConfig,
  testDir: '.',
  testIgnore: [],
  globalSetup: './madeira-template.ts',
});
