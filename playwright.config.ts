import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const BUILT_PREVIEW_URL = 'http://127.0.0.1:4173';

// PREVIEW_URL selects a running `npm run dev` in place of the built preview.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? BUILT_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'e2e/tests', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.spec.ts',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'timings', testDir: 'bench', testMatch: '*.spec.ts', workers: 1, timeout: 1_200_000 },
  ],
  webServer: previewUrl
    ? undefined
    : { command: 'sirv dev/dist --host 127.0.0.1 --port 4173 --quiet', url: BUILT_PREVIEW_URL },
});
