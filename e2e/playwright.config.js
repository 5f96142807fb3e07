import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './support/browser.js';

// The limits are generous because they only bound a failure; a slow machine must not cause one.
export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...phone, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
