import { createPersistedStore } from './createPersistedStore.js';

/** `languageOverride` is `es`, `en`, or `null` to follow the device. */
export const useLanguageStore = createPersistedStore('language', { languageOverride: null });

export function setLanguageOverride(languageOverride) {
  useLanguageStore.setState({ languageOverride });
}
