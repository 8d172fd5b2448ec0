import { html } from '../common/html.js';
import { PAGE_STYLES } from './pageStyles.js';

const LOGO = html`<svg width="44" height="44" viewBox="0 0 96 96" aria-hidden="true">
  <path
    fill="currentColor"
    fill-rule="evenodd"
    d="M39 19H60C72 19 79 26 78 36 77 45 70 50 61 52 70 57 80 64 82 77H54C54 68 51 62 46.6 58.4L43.7 77H29.8ZM51 30 48.9 43.5H54C60 43.5 64 41 64.6 36.5 65 32.5 62 30 57 30ZM55.4 57.6 57.2 56Q60.2 58.4 62.4 61.4L60 63Q58 60 55.4 57.6ZM62 66.2 64.8 64.8Q67.4 69 68.6 74H64.8Q64 70 62 66.2Z"
  />
  <path
    d="M18 23H28.5M15.8 36.5H26.3M13.7 50H24.2"
    stroke="var(--accent)"
    stroke-width="8"
    stroke-linecap="round"
  />
</svg>`;

/** Returns a complete document. `head` and `body` are `html` fragments; `title` is text. */
export function renderPage({ language, title, head = '', body }) {
  return String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · Ráfaga</title>
          <link rel="icon" href="data:," />
          ${head} ${PAGE_STYLES}
        </head>
        <body>
          <header>${LOGO} Ráfaga</header>
          <main>${body}</main>
        </body>
      </html>`,
  );
}
