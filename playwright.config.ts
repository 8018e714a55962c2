import { defineConfig } from '@playwright/test';
import { BROWSER } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: BROWSER, screenshot: 'only-on-failure' },
});
