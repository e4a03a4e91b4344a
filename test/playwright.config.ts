import { defineConfig } from '@playwright/test';
import { TEST_ENVIRONMENT } from './server/test-environment';

export default defineConfig({
  testDir: 'browser',
  outputDir: 'test-results',
  globalSetup: ['./database/global-setup.ts', './browser/support/export-dev-app.ts'],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: TEST_ENVIRONMENT.WEB_APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Vienna',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
