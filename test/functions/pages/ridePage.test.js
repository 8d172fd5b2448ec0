import { getRidePage } from '../../../functions/src/pages/getRidePage.js';
import { addRide, addRider, createDependencies } from '../../support/server/index.js';

const STARTS_AT = Date.parse('2027-03-14T08:00Z');

function requestPage(path, language = 'en') {
  return getRidePage(createDependencies(), { path, language });
}

async function renderRide(fields, language) {
  const organiser = await addRider({ displayName: 'Paco Ruiz' });
  const ride = await addRide(organiser, { startsAt: STARTS_AT, ...fields });
  const { page } = await requestPage(`/ride/${ride.id}`, language);
  return page;
}

function getMetaContent(page, property) {
  return page.match(new RegExp(`property="${property}" content="([^"]*)"`))[1];
}

test.each([
  ['en', 'Sunday 14 March · 09:00 · Sevilla · 120 km'],
  ['es', 'domingo, 14 de marzo · 09:00 · Sevilla · 120 km'],
])('previews the time, locality and distance in %s', async (language, expected) => {
  expect(getMetaContent(await renderRide({}, language), 'og:description')).toBe(expected);
});

test('links to the ride in the app', async () => {
  expect(await renderRide({ id: 'ronda' })).toContain('href="rafaga://ride/ronda"');
});

test('names no rider and no exact start point', async () => {
  const page = await renderRide({ guideName: 'Marta Gil', startLabel: 'Calle Betis 4' });

  expect(page).not.toMatch(/Paco|Marta|Betis|37\.38/);
});

test('keeps markup, quotes and emoji in a title as text', async () => {
  const page = await renderRide({ title: `<script>alert("Ronda's")</script> 🏍️` });
  const escapedTitle = '&lt;script&gt;alert(&quot;Ronda&#39;s&quot;)&lt;/script&gt; 🏍️';

  expect(page).not.toContain('<script');
  expect(page).toContain(`<h1>${escapedTitle}</h1>`);
  expect(getMetaContent(page, 'og:title')).toBe(escapedTitle);
});

test('shows the local time of a ride in Tenerife', async () => {
  expect(await renderRide({ timeZone: 'Atlantic/Canary' })).toContain('08:00 (Canary time)');
});

test('begins the preview of a cancelled ride with its status', async () => {
  const page = await renderRide({ status: 'cancelled' });

  expect(getMetaContent(page, 'og:description')).toMatch(/^Ride cancelled · /);
});

test('sketches a route that has no stops', async () => {
  expect(await renderRide({ stops: [] })).toContain('points="160,80"');
});

test.each(['/ride/unknown', '/ride/not_an.id', '/'])('answers %s with a 404 page', async (path) => {
  expect(await requestPage(path, 'es')).toEqual({
    status: 404,
    page: expect.stringContaining('No encontramos esta ruta'),
  });
});
