import { useTranslation } from 'react-i18next';
import { useLanguage } from '../useLanguage';

/** Formats a size in decimal units, as phones do: "84 KB", "1,2 MB". */
export function useFormatFileSize(): (sizeBytes: number) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (sizeBytes) => {
    const kilobytes = Math.ceil(sizeBytes / 1000);
    return kilobytes < 1000
      ? t('library.kilobytes', { value: kilobytes })
      : t('library.megabytes', {
          value: (kilobytes / 1000).toLocaleString(language, { maximumFractionDigits: 1 }),
        });
  };
}
