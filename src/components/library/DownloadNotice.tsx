import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookDownload } from '../../hooks/library/useBookDownload';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Banner } from '../Banner';

/** Offers a retry after a failed download, or the book's new version. */
export function DownloadNotice({ download }: { download: BookDownload }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { transfer, hasUpdate, start } = download;

  if (transfer?.status === 'failed') {
    const cause = getErrorMessage(transfer.error);
    return (
      <Banner
        tone="error"
        message={hasUpdate ? `${cause} ${t('library.oldVersionKept')}` : cause}
        actions={[{ label: t('common.retry'), onPress: start }]}
      />
    );
  }
  if (hasUpdate && !transfer) {
    return (
      <Banner
        icon={RefreshCw}
        title={t('library.updateTitle')}
        message={t('library.updateMessage')}
        actions={[{ label: t('library.update'), onPress: start }]}
      />
    );
  }
  return null;
}
