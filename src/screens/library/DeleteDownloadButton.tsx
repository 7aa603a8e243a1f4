import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import type { FreeBook } from '../../features/library/book';
import { useBookDownload } from '../../hooks/library/useBookDownload';
import { showToast } from '../../store/toastStore';

export function DeleteDownloadButton({ book }: { book: FreeBook }): ReactElement {
  const { t } = useTranslation();
  const { isDownloaded, transfer, remove } = useBookDownload(book);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: remove,
    onSuccess: () => {
      setIsConfirming(false);
      showToast(t('library.deleted'));
    },
  });

  return (
    <>
      {isDownloaded && transfer?.status !== 'running' && (
        <IconButton
          icon={Trash}
          label={t('library.deleteDownload')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('library.deleteTitle')}
        message={t(book.active ? 'library.deleteMessage' : 'library.deleteRetiredMessage')}
        confirmLabel={t('library.delete')}
        isDestructive
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
