export const LANGUAGES = ['en', 'fr', 'it', 'de', 'es', 'pt', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  it: 'Italiano',
  de: 'Deutsch',
  es: 'Español',
  pt: 'Português',
  nl: 'Nederlands',
};

const HOME_REGIONS: Record<Language, string> = { en: 'GB', fr: 'FR', it: 'IT', de: 'DE', es: 'ES', pt: 'PT', nl: 'NL' };

type DeviceLocale = { languageCode: string | null; regionCode: string | null };

export const preferredLanguage = (locales: DeviceLocale[]): Language =>
  locales.flatMap(({ languageCode }) => LANGUAGES.find((language) => language === languageCode) ?? [])[0] ?? 'en';

/** Numbers and dates follow the device's own variant of the language, if it has one. */
export function localeOf(language: Language, locales: DeviceLocale[]) {
  const region = locales.find(({ languageCode }) => languageCode === language)?.regionCode;
  return `${language}-${region ?? HOME_REGIONS[language]}`;
}
