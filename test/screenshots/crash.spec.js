import { openCrashScreen } from '../support/browser/corruptStorage.js';
import {
  addRider,
  captureVariants,
  expect,
  test,
  waitUntilStored,
} from '../support/browser/index.js';

test('crash', async ({ page, openApp, consoleErrors }) => {
  consoleErrors.allow(/TypeError/);
  await openApp(await addRider({ displayName: 'Lucía Moreno' }));
  await waitUntilStored(page, 'Lucía Moreno');

  await openCrashScreen(page);

  await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
  await captureVariants(page, 'shell/crash');
});
