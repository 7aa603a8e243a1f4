import { formatDate, type DateFormat } from '../i18n/locales/translate';
import { useLanguage } from './useLanguage';

export function useFormatDate(): (value: string | number, format: DateFormat) => string {
  const language = useLanguage();
  return (value, format) => formatDate(value, format, language);
}
