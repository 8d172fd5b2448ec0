import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { EN_CATALOGUE } from './en/index.js';
import { ES_CATALOGUE } from './es/index.js';

const NAMESPACES = Object.keys(EN_CATALOGUE);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: EN_CATALOGUE, es: ES_CATALOGUE },
  lng: 'es',
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // Values are rendered as React Native text, never as markup.
  interpolation: { escapeValue: false },
});

/** Returns the user text of `error.reason`, looked up in `namespace`, common, then all others. */
export function getErrorMessage(error, namespace = 'common') {
  return i18n.t([`errors.${error.reason}`, 'errors.server-error'], {
    ns: [namespace, 'common', ...NAMESPACES],
    replace: error.details,
  });
}
