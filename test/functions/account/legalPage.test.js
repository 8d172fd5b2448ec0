import { getLegalPage } from '../../../functions/src/account/getLegalPage.js';

const config = {
  operatorName: 'Curvas & Puertos',
  operatorEmail: 'hola@example.com',
  webBaseUrl: 'https://rafaga.example',
};

test.each([
  ['/legal/terms', 'en', 'Terms'],
  ['/legal/terms/', 'es', 'Condiciones de uso'],
  ['/legal/privacy', 'en', 'Privacy policy'],
  ['/legal/privacy', 'es', 'Política de privacidad'],
])('%s in %s is titled %s', (path, language, title) => {
  expect(getLegalPage({ config }, { path, language })).toEqual({
    status: 200,
    page: expect.stringContaining(`<h1>${title}</h1>`),
  });
});

test('the operator’s name is escaped', () => {
  const { page } = getLegalPage({ config }, { path: '/legal/privacy', language: 'en' });

  expect(page).toContain('Curvas &amp; Puertos');
});

test.each(['/', '/legal/cookies'])('%s gets a 404 page that links to the documents', (path) => {
  expect(getLegalPage({ config }, { path, language: 'en' })).toEqual({
    status: 404,
    page: expect.stringContaining('href="https://rafaga.example/legal/privacy"'),
  });
});
