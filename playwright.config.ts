import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/browser';
import { BASE_URL, DATA_DIR, PASSWORD, PORT } from './e2e/support/settings';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${PORT}`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    permissions: ['camera', 'microphone', 'geolocation'],
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: {
    command: `rm -rf "${DATA_DIR}" && exec node --import tsx backend/src/cli/main.ts serve --demo`,
    env: { PORT, DATA_DIR, DEMO_PASSWORD: PASSWORD, DATABASE_URL: '', MEDIA_DIR: '' },
    url: `${BASE_URL}/health`,
    reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVER),
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    timeout: 300_000,
  },
});
