import { addRide, addRider, expect, expectAccessible, test } from '../support/browser/index.js';
import { getRidePageUrl } from '../support/browser/rideForm.js';
import { completeOnboarding, signIn } from '../support/browser/signIn.js';

const TITLE = `<script>alert("Ronda's")</script> 🏍️`;

test('the link page shows the title as text and links to the app', async ({ page }) => {
  const ride = await addRide(await addRider(), { title: TITLE });
  await page.goto(getRidePageUrl(ride.id));

  await expect(page.getByRole('heading')).toHaveText(TITLE);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', TITLE);
  await expect(page.getByRole('link', { name: 'Open in Ráfaga' })).toHaveAttribute(
    'href',
    `rafaga://ride/${ride.id}`,
  );
  await expectAccessible(page);
});

test('the link page is in Spanish unless the browser prefers English', async ({ request }) => {
  const response = await request.get(getRidePageUrl('unknown'), {
    headers: { 'Accept-Language': 'fr' },
  });

  expect(response.status()).toBe(404);
  expect(await response.text()).toContain('No encontramos esta ruta');
});

test('a ride link survives sign-in and onboarding', async ({ page, openApp, mailbox }) => {
  const ride = await addRide(await addRider());
  await openApp(null, { path: `/ride/${ride.id}` });

  await signIn(page, mailbox, 'newcomer@example.com');
  await completeOnboarding(page);

  await expect(page.getByRole('heading', { name: ride.title })).toBeVisible();
});

test('the link of an unknown ride opens a screen that says so', async ({ page, openApp }) => {
  await openApp(await addRider(), { path: '/ride/unknown' });

  await expect(page.getByRole('heading', { name: 'Ride not found' })).toBeVisible();
});
