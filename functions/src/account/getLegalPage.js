import { getLegalDocument, LEGAL_DOCUMENT_IDS } from '@rafaga/domain';
import { html } from '../common/html.js';
import { renderPage } from '../pages/renderPage.js';

const NOT_FOUND_TITLES = { es: 'Página no encontrada', en: 'Page not found' };

function renderSection({ heading, paragraphs, items }) {
  const listItems = items?.map((item) => html`<li>${item}</li>`);
  return html`<h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    ${
      listItems &&
      html`<ul>
        ${listItems}
      </ul>`
    }`;
}

function renderDocumentLinks(language, config) {
  const links = LEGAL_DOCUMENT_IDS.map((documentId, index) => {
    const { title } = getLegalDocument(documentId, language, config);
    const url = `${config.webBaseUrl}/legal/${documentId}`;
    return html`${index > 0 && ' · '}<a href="${url}">${title}</a>`;
  });
  return html`<p class="footnote">${links}</p>`;
}

/** Returns `{ status, page }` for a request path whose last segment is `terms` or `privacy`. */
export function getLegalPage({ config }, { path, language }) {
  const documentId = path.split('/').findLast(Boolean);
  const links = renderDocumentLinks(language, config);

  if (!LEGAL_DOCUMENT_IDS.includes(documentId)) {
    const title = NOT_FOUND_TITLES[language];
    const body = html`<h1>${title}</h1>
      ${links}`;
    return { status: 404, page: renderPage({ language, title, body }) };
  }

  const { title, summary, sections } = getLegalDocument(documentId, language, config);
  const body = html`<h1>${title}</h1>
    <p><strong>${summary}</strong></p>
    ${sections.map(renderSection)} ${links}`;
  return { status: 200, page: renderPage({ language, title, body }) };
}
