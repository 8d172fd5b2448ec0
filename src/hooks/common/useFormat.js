import { useTranslation } from 'react-i18next';
import { i18n } from '../../i18n/index.js';
import { createFormatter } from '../../utils/createFormatter.js';

const FORMATTERS = {
  en: createFormatter('en', i18n.getFixedT('en')),
  es: createFormatter('es', i18n.getFixedT('es')),
};

/** Returns the formatter of the current language, for code outside components. */
export function getFormat() {
  return FORMATTERS[i18n.language];
}

export function useFormat() {
  return FORMATTERS[useTranslation().i18n.language];
}
