import { defineConfig } from '@playwright/test';
import { LOOPBACK_HOST } from './dev/emulatorSettings.js';
import { ports } from './scripts/common/environment.js';
import { findChromium } from './scripts/common/prerequisites.js';

const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'];

export default defineConfig({
  outputDir: 'build/test-results',
  forbidOnly: true,
  globalTeardown: './test/support/browser/checkIndexes.js',
  // Triggers fire for one emulator project only, and every test clears it.
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${ports.preview}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    // One scenario adds the seed and captures several screens.
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run preview:export && sirv build/preview --single --quiet --host ${LOOPBACK_HOST} --port ${ports.preview}`,
    port: ports.preview,
    timeout: 600_000,
  },
});
