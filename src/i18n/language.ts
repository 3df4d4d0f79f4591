export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
];

const DEFAULT_REGIONS: Record<Language, string> = { de: 'DE', en: 'GB' };

/** Picks the first of the device's BCP 47 tags whose language the app speaks. */
export function detectLanguage(deviceTags: readonly string[]): Language {
  const languages = deviceTags.flatMap((tag) =>
    LANGUAGES.filter((language) => tag.split('-')[0] === language),
  );
  return languages.at(0) ?? 'en';
}

/** Keeps the device's region for `language`, so that en-US and de-CH get their own formats. */
export function resolveLocale(language: Language, deviceTags: readonly string[]): string {
  const regionalTag = deviceTags.find((tag) => new RegExp(`^${language}-[A-Z]{2}\\b`).test(tag));
  return regionalTag?.slice(0, 5) ?? `${language}-${DEFAULT_REGIONS[language]}`;
}
