import { defineConfig } from '@playwright/test';
import { launchOptions } from './acceptance/chromium.js';

export default defineConfig({
  testDir: 'acceptance',
  globalSetup: './backend/testing/global-setup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
