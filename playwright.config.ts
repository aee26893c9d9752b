import { defineConfig } from '@playwright/test';

import { API_PORT, PREVIEW_PORT } from './e2e/support/environment';
import { findChromium } from './scripts/find-chromium';

// Outside CI, servers that already listen on these ports are used as they are.
const reuseExistingServer = !process.env.CI;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: [
    {
      command: `expo export dev --platform web && serve dev/dist --no-clipboard --listen tcp://localhost:${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      env: { NO_UPDATE_CHECK: '1' },
      timeout: 600_000,
      reuseExistingServer,
    },
    {
      command: `.venv/bin/flask --app dev db upgrade && .venv/bin/flask --app dev run --port ${API_PORT}`,
      cwd: 'server',
      port: API_PORT,
      env: { DATABASE_URL: 'sqlite:///e2e.sqlite' },
      stderr: 'ignore',
      reuseExistingServer,
    },
  ],
});
