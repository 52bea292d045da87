import { createInstance } from 'i18next';

import { initReactI18next } from '@/libraries/reactI18next';

import english from './catalogues/en';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const CATALOGUES: Record<Exclude<Language, 'en'>, () => Promise<{ default: object }>> = {
  fr: () => import('./catalogues/fr'),
  it: () => import('./catalogues/it'),
  de: () => import('./catalogues/de'),
  es: () => import('./catalogues/es'),
  pt: () => import('./catalogues/pt'),
  nl: () => import('./catalogues/nl'),
};

export const translator = createInstance();

void translator.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React escapes text, and so does the PDF template.
  interpolation: { escapeValue: false },
});

export async function loadCatalogue(language: Language) {
  if (language === 'en' || translator.hasResourceBundle(language, 'translation')) return;
  translator.addResourceBundle(language, 'translation', (await CATALOGUES[language]()).default);
}
