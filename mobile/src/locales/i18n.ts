import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, de: { translation: de } };

export async function initialiseI18n(): Promise<void> {
  const preferredLanguages = getLocales().map((locale) => locale.languageCode ?? '');
  const language = preferredLanguages.find((code) => code in resources) ?? 'en';
  globalThis.document?.documentElement.setAttribute('lang', language);
  await i18next.use(initReactI18next).init({
    resources,
    lng: language,
    // React renders the result as text, so HTML escaping would corrupt it.
    interpolation: { escapeValue: false },
  });
}
