import dayjs from 'dayjs';
import 'dayjs/locale/tr';
import { createInstance, type TFunction } from 'i18next';
import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

const resources = { tr: { translation: tr }, en: { translation: en } };

type LanguageCode = keyof typeof resources;
export type DateFormat = keyof typeof tr.common.dateFormats;

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: 'tr',
  initAsync: false,
  // Translations are plain text. Code that builds HTML escapes the whole sentence.
  interpolation: { escapeValue: false },
});

/** Translates outside React: in notifications, e-mail and contracts. */
export function getTranslator(language: LanguageCode): TFunction {
  return i18n.getFixedT(language);
}

/** Formats a `YYYY-MM-DD` date, or an instant in the device's zone. */
export function formatDate(
  value: string | number,
  format: DateFormat,
  language: LanguageCode,
): string {
  const pattern = resources[language].translation.common.dateFormats[format];
  return dayjs(value).locale(language).format(pattern);
}
