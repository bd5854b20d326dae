import type { Settings } from '../domain/models';
import { ar } from './ar';
import { en, type Strings } from './en';

export const LANGUAGES = {
  en: { name: 'English', direction: 'ltr', strings: en },
  ar: { name: 'العربية', direction: 'rtl', strings: ar },
} as const;

type Language = keyof typeof LANGUAGES;

export interface Locale {
  strings: Strings;
  direction: 'ltr' | 'rtl';
  formatDate(timestamp: string): string;
  formatTime(timestamp: string): string;
}

/** `languageTags` are the device's, in order of preference. */
export function createLocale(
  setting: Settings['locale'],
  languageTags: string[],
): Locale {
  const language =
    setting === 'system'
      ? (languageTags.map(findLanguage).find(Boolean) ?? 'en')
      : setting;
  // The device's tag carries its region, which decides the date format.
  const formatTag =
    languageTags.find(tag => findLanguage(tag) === language) ?? language;
  const { strings, direction } = LANGUAGES[language];

  return {
    strings,
    direction,
    formatDate: timestamp =>
      new Date(timestamp).toLocaleDateString(formatTag, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
      }),
    formatTime: timestamp =>
      new Date(timestamp).toLocaleTimeString(formatTag, {
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
}

function findLanguage(tag: string): Language | undefined {
  const languages = Object.keys(LANGUAGES) as Language[];
  return languages.find(language => tag.split('-')[0] === language);
}
