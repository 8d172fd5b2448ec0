import { useLocales } from 'expo-localization';
import { setLanguageOverride, useLanguageStore } from '../../store/languageStore.js';

/** The device selects Spanish unless it is in English. `languageOverride` is `es`, `en` or null. */
export function useLanguage() {
  const [deviceLocale] = useLocales();
  const languageOverride = useLanguageStore((state) => state.languageOverride);
  const deviceLanguage = deviceLocale.languageCode === 'en' ? 'en' : 'es';
  return { language: languageOverride ?? deviceLanguage, languageOverride, setLanguageOverride };
}
