import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/browser/chromium';

const PORT = 8090;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Touch timing varies on a loaded machine. A test that needs the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-write'],
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'benchmark', testDir: 'dev/benchmark' },
    {
      name: 'light',
      testDir: 'dev/screenshots',
      use: { colorScheme: 'light', deviceScaleFactor: 2 },
    },
    {
      name: 'dark',
      testDir: 'dev/screenshots',
      use: { colorScheme: 'dark', deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run preview:build && npx expo serve dev/dist --port ${PORT}`,
    port: PORT,
    timeout: 600_000,
  },
});
