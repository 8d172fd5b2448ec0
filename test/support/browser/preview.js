import { expect } from '@playwright/test';
import { portOffset } from '../../../scripts/common/environment.js';
import { auth } from './backend.js';

/** Runs in the page. Only the first load receives the token, so a relaunch uses the stored session. */
function setPreviewOptions({ customToken, ...options }) {
  const isFirstLoad = sessionStorage.getItem('hasLoaded') === null;
  sessionStorage.setItem('hasLoaded', 'true');
  window.rafagaPreviewOptions = isFirstLoad ? { customToken, ...options } : options;
}

/**
 * Runs in the page. Some Chromium builds fire no `navigator.connection` event when a test goes
 * offline; without that object, NetInfo uses the `online` and `offline` events, which all fire.
 */
function removeConnectionApi() {
  delete Navigator.prototype.connection;
}

/** Opens `path` as `rider`, or signed out when `rider` is null. Other options configure the fakes. */
export async function openPreview(page, rider, { path = '/', ...fakeOptions } = {}) {
  const customToken = rider ? await auth.createCustomToken(rider.id) : undefined;
  await page.addInitScript(removeConnectionApi);
  await page.addInitScript(setPreviewOptions, { portOffset, customToken, ...fakeOptions });
  await page.goto(path);
  return page;
}

/** Restarts the app. As on a phone, its bundle and assets load while the context is offline. */
export async function relaunchApp(page, path = '/') {
  const { origin } = new URL(page.url());
  // Chromium does not count a fulfilled document as local, so it asks before reaching the emulators.
  await page.context().grantPermissions(['local-network-access'], { origin });
  await page.route(`${origin}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
  await page.goto(path);
}

/** Waits until the app has saved `text` on the device, which it does shortly after a change. */
export async function waitUntilStored(page, text) {
  const readStorage = () => page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(readStorage).toContain(text);
}

/** Calls a method of `window.rafagaFakes`, such as `scanner.emitScan`. */
export function callFake(page, methodPath, ...args) {
  return page.evaluate(
    ([[fakeName, methodName], methodArgs]) =>
      window.rafagaFakes[fakeName][methodName](...methodArgs),
    [methodPath.split('.'), args],
  );
}

/** Reads a property of `window.rafagaFakes`, such as `system.sharedMessages`. */
export function readFake(page, propertyPath) {
  return page.evaluate(
    ([fakeName, propertyName]) => window.rafagaFakes[fakeName][propertyName],
    propertyPath.split('.'),
  );
}
