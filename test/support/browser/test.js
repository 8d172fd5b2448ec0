import { test as baseTest, expect } from '@playwright/test';
import { PROJECT_ID } from '../../../dev/emulatorSettings.js';
import { clearProject } from '../emulatorRequests.js';
import { expectAccessible } from './accessibility.js';
import { createConsoleErrorLog } from './consoleErrors.js';
import { startMailbox } from './mailbox.js';
import { openPreview } from './preview.js';
import { emulateSafeArea } from './screenshots.js';

const CLEAR_TIMEOUT_MS = 20_000;

async function preparePage(page, consoleErrors, testInfo) {
  consoleErrors.watchPage(page);
  if (testInfo.project.name === 'screenshots') await emulateSafeArea(page);
}

async function finishPage(page, testInfo) {
  if (page.isClosed()) return;
  if (testInfo.project.name === 'e2e' && testInfo.status === 'passed') await expectAccessible(page);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

export const test = baseTest.extend({
  emptyBackend: [
    async ({}, use) => {
      // Clearing fails while a trigger of the previous test holds a transaction lock.
      await expect(() => clearProject(PROJECT_ID)).toPass({ timeout: CLEAR_TIMEOUT_MS });
      await use();
    },
    { auto: true },
  ],

  mailbox: [
    async ({}, use) => {
      const mailbox = await startMailbox();
      await use(mailbox);
      await mailbox.stop();
    },
    { auto: true },
  ],

  consoleErrors: async ({}, use) => {
    const consoleErrors = createConsoleErrorLog();
    await use(consoleErrors);
    expect(consoleErrors.getUnexpected(), 'console errors').toEqual([]);
  },

  /** `openApp(rider, options)` opens the app in the test's `page`. */
  openApp: async ({ page, consoleErrors }, use, testInfo) => {
    await preparePage(page, consoleErrors, testInfo);
    await use((rider, options) => openPreview(page, rider, options));
    await finishPage(page, testInfo);
  },

  /** `openAppOnNewDevice(rider, options)` resolves to a page with storage of its own. */
  openAppOnNewDevice: async ({ browser, consoleErrors }, use, testInfo) => {
    const pages = [];
    await use(async (rider, options) => {
      const page = await browser.newPage();
      pages.push(page);
      await preparePage(page, consoleErrors, testInfo);
      return openPreview(page, rider, options);
    });
    for (const page of pages) await finishPage(page, testInfo).finally(() => page.close());
  },
});
