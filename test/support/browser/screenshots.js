const OUTPUT_DIRECTORY = 'build/screenshots';
const NARROW_VIEWPORT = { width: 320, height: 568 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Reserves the status bar and home indicator of an iPhone. */
export async function emulateSafeArea(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Runs in the page: reports a change of the device's language. */
function setDeviceLanguage(languageTag) {
  Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
  Object.defineProperty(navigator, 'language', { value: languageTag, configurable: true });
  window.dispatchEvent(new Event('languagechange'));
}

/** Runs in the page: resolves once fonts have loaded and a layout pass has been rendered. */
async function waitForLayout() {
  await document.fonts.ready;
  for (let frameCount = 0; frameCount < 10; frameCount += 1) {
    await new Promise(requestAnimationFrame);
  }
}

/** Saves the page as build/screenshots/<name>.png. */
export async function captureScreen(page, name) {
  await page.evaluate(waitForLayout);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, animations: 'disabled' });
}

/** Saves the page as it is, dark, in Spanish, and in Spanish at 320 wide; then restores it. */
export async function captureVariants(page, name) {
  const viewport = page.viewportSize();
  await captureScreen(page, name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  // A render before the media event is delivered would resubscribe `useColorScheme` and miss it.
  await page.evaluate(waitForLayout);

  await page.evaluate(setDeviceLanguage, 'es-ES');
  await captureScreen(page, `${name}.es`);
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, `${name}.320`);

  await page.setViewportSize(viewport);
  await page.evaluate(setDeviceLanguage, 'en-GB');
  await page.evaluate(waitForLayout);
}
