import { getEnglishPrivacyPolicy } from './privacyPolicy.en.js';
import { getSpanishPrivacyPolicy } from './privacyPolicy.es.js';
import { getEnglishTerms } from './terms.en.js';
import { getSpanishTerms } from './terms.es.js';

const DOCUMENT_BUILDERS = {
  terms: { en: getEnglishTerms, es: getSpanishTerms },
  privacy: { en: getEnglishPrivacyPolicy, es: getSpanishPrivacyPolicy },
};

export const LEGAL_DOCUMENT_IDS = Object.keys(DOCUMENT_BUILDERS);

/**
 * Returns `{ title, summary, sections }` as plain text, for the app and the web page.
 * A section is `{ heading, paragraphs, items? }`; `items` is a list shown after the paragraphs.
 */
export function getLegalDocument(documentId, language, { operatorName, operatorEmail }) {
  return DOCUMENT_BUILDERS[documentId][language]({ operatorName, operatorEmail });
}
