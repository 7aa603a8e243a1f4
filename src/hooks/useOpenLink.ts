import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../store/toastStore';

/** Returns a function that opens a web, `mailto:` or `tel:` link, or says that no app can. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => void Linking.openURL(url).catch(() => showToast(t('errors.linkNotOpened')));
}
