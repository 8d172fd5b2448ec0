import { LANGUAGES } from '../common/index.js';
import { getLegalDocument, LEGAL_DOCUMENT_IDS } from './getLegalDocument.js';

const operator = { operatorName: 'Curvas del Sur, S.L.', operatorEmail: 'hola@example.com' };

function getOutline({ sections }) {
  return sections.map(({ paragraphs, items = [] }) => [paragraphs.length, items.length]);
}

describe.each(LEGAL_DOCUMENT_IDS)('%s', (documentId) => {
  test.each(LANGUAGES)('names the configured operator and contact address in %s', (language) => {
    const [firstSection] = getLegalDocument(documentId, language, operator).sections;

    expect(firstSection.paragraphs[0]).toContain(operator.operatorName);
    expect(firstSection.paragraphs[0]).toContain(operator.operatorEmail);
  });

  test('has the same sections, paragraphs and items in both languages', () => {
    expect(getOutline(getLegalDocument(documentId, 'es', operator))).toEqual(
      getOutline(getLegalDocument(documentId, 'en', operator)),
    );
  });
});
