import { LANGUAGES } from '@rafaga/domain';

const PAGE_HEADERS = {
  // A cached page could show a ride as going ahead after its cancellation.
  'Cache-Control': 'no-cache',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
  Vary: 'Accept-Language',
};

export function getPageLanguage(request) {
  return request.acceptsLanguages(...LANGUAGES) || 'es';
}

export function sendPage(response, { status = 200, page }) {
  response.status(status).set(PAGE_HEADERS).type('html').send(page);
}
