import { createInstance, type i18n as I18n } from 'i18next';

import { getTexts, type Language, type Texts } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export function resolveLanguage(preference: Language | 'system', deviceLanguageCode: string): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCode === 'en' ? 'en' : 'de';
}

export function createI18n(language: Language): I18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    initAsync: false,
    resources: { de: { translation: getTexts('de') }, en: { translation: getTexts('en') } },
    // React Native renders text as text, so nothing needs HTML escaping.
    interpolation: { escapeValue: false },
  });
  return instance;
}
