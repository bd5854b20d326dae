import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/startServers.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1280, height: 900 },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: 'e2e/*.spec.ts' },
    { name: 'bench', testMatch: 'bench/app/screens.ts' },
    {
      name: 'screenshots',
      testMatch: 'e2e/screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
