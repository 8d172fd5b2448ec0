import { formatTypedDuration } from '@rafaga/domain';
import { formatStartTime } from '../common/formatStartTime.js';
import { html } from '../common/html.js';
import { renderPage } from './renderPage.js';
import { renderRouteSketch } from './renderRouteSketch.js';
import { RIDE_PAGE_TEXT } from './ridePageText.js';

const APP_URL = 'rafaga://';

function renderPreviewTags(ride, { description, webBaseUrl }) {
  return html`
    <meta name="robots" content="noindex" />
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Ráfaga" />
    <meta property="og:title" content="${ride.title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${webBaseUrl}/ride/${ride.id}" />
    <meta property="og:image" content="${webBaseUrl}/link-preview.png" />
    <meta name="twitter:card" content="summary_large_image" />
  `;
}

/** Renders the public page of a ride, which names no rider and no exact point. */
export function renderRidePage(ride, { language, webBaseUrl }) {
  const text = RIDE_PAGE_TEXT[language];
  const notice = text.statusNotices[ride.status];
  const startTime = formatStartTime(ride, language);
  const distance = `${ride.km.toLocaleString(language)} km`;
  const description = [notice, startTime, ride.startLocality, distance].filter(Boolean).join(' · ');

  return renderPage({
    language,
    title: ride.title,
    head: renderPreviewTags(ride, { description, webBaseUrl }),
    body: html`
      ${notice ? html`<p class="notice">${notice}</p>` : ''}
      ${renderRouteSketch(ride.routeCoordinates)}
      <p class="overline">${startTime}</p>
      <h1>${ride.title}</h1>
      <p>${text.startsFrom} ${ride.startLocality}</p>
      <dl class="figures">
        <div>
          <dt>${text.route}</dt>
          <dd>${distance}</dd>
        </div>
        <div>
          <dt>${text.ridingTime}</dt>
          <dd>${formatTypedDuration(ride.minutes)}</dd>
        </div>
      </dl>
      <a class="button" href="${APP_URL}ride/${ride.id}">${text.open}</a>
      <p class="footnote">${text.footnote}</p>
    `,
  });
}

export function renderRideNotFoundPage(language) {
  const text = RIDE_PAGE_TEXT[language];
  return renderPage({
    language,
    title: text.notFoundTitle,
    body: html`
      <h1>${text.notFoundTitle}</h1>
      <p>${text.notFoundBody}</p>
      <a class="button" href="${APP_URL}">${text.open}</a>
      <p class="footnote">${text.footnote}</p>
    `,
  });
}
