import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookDownload } from '../../hooks/library/useBookDownload';
import { useFormatFileSize } from '../../hooks/library/useFormatFileSize';
import { Button } from '../Button';
import { Column } from '../Stack';
import { BookProgress } from './BookProgress';

interface DownloadButtonProps {
  download: BookDownload;
  sizeBytes: number;
}

/** Starts a download, then shows its progress and cancels it. */
export function DownloadButton({ download, sizeBytes }: DownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const formatFileSize = useFormatFileSize();
  const { transfer, start } = download;
  return transfer?.status === 'running' ? (
    <Column gap="md">
      <BookProgress kind="downloading" fraction={transfer.fraction} />
      <Button variant="secondary" label={t('library.cancelDownload')} onPress={transfer.cancel} />
    </Column>
  ) : (
    <Button
      icon={Download}
      label={t('library.downloadWithSize', { size: formatFileSize(sizeBytes) })}
      onPress={start}
    />
  );
}
