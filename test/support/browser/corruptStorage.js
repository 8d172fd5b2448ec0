import { relaunchApp } from './preview.js';

/** Restarts the app with `value` stored under every key that contains `keyPart`. */
export async function relaunchWithStorage(page, keyPart, value) {
  await page.addInitScript(
    (replacement) => {
      for (const key of Object.keys(localStorage)) {
        if (key.includes(replacement.keyPart)) localStorage.setItem(key, replacement.value);
      }
    },
    { keyPart, value },
  );
  await relaunchApp(page);
}

/** Restarts the app with a stored cache that makes Notifications throw, and opens that screen. */
export async function openCrashScreen(page) {
  const queryKey = ['notifications', 'list'];
  const query = {
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { status: 'success', data: [null], dataUpdatedAt: 1 },
  };
  const cache = { buster: '1', timestamp: 1, clientState: { mutations: [], queries: [query] } };
  await relaunchWithStorage(page, ':cache', JSON.stringify(cache));
  await page.getByRole('button', { name: 'Notifications' }).click();
}
