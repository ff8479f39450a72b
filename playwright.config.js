import { defineConfig } from '@playwright/test';
import dotenv from 'dotenv';
import { chromiumOptions } from './dev/chromium.js';

dotenv.config({ quiet: true });

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/journeys/support/setup.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: process.env.AUDIT ? 600_000 : 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
