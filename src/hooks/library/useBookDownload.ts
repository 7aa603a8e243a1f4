import { onlineManager } from '@tanstack/react-query';
import { AppError } from '../../features/common/appError';
import type { FreeBook } from '../../features/library/book';
import { deleteDownload, downloadBook } from '../../services/downloads';
import type { Services } from '../../services/services';
import { setTransfer, useTransferStore, type Transfer } from '../../store/transferStore';
import { useServices } from '../useServices';
import { useDownload } from './useDownloads';

export interface BookDownload {
  isDownloaded: boolean;
  /** The catalogue has a newer version than the device. */
  hasUpdate: boolean;
  transfer: Transfer | undefined;
  start: () => void;
  remove: () => Promise<void>;
}

async function runTransfer(services: Services, book: FreeBook): Promise<void> {
  if (useTransferStore.getState()[book.id]?.status === 'running') {
    return;
  }
  if (!onlineManager.isOnline()) {
    const error = new AppError('offline', `cannot download ${book.fileKey} while offline`);
    setTransfer(book.id, { status: 'failed', error });
    return;
  }

  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  function reportProgress(receivedBytes: number): void {
    const fraction = Math.min(1, receivedBytes / book.sizeBytes);
    setTransfer(book.id, { status: 'running', fraction, cancel: abortTransfer });
  }

  reportProgress(0);
  try {
    await downloadBook(services, book, { signal: controller.signal, onProgress: reportProgress });
    setTransfer(book.id, undefined);
  } catch (error) {
    const isCancelled = controller.signal.aborted;
    setTransfer(book.id, isCancelled ? undefined : { status: 'failed', error: error as Error });
  }
}

export function useBookDownload(book: FreeBook): BookDownload {
  const services = useServices();
  const download = useDownload(book.id);
  const transfer = useTransferStore((transfers) => transfers[book.id]);
  return {
    isDownloaded: download !== undefined,
    hasUpdate: download !== undefined && book.version > download.version,
    transfer,
    start: () => void runTransfer(services, book),
    remove: () => {
      setTransfer(book.id, undefined);
      return deleteDownload(services, book.id);
    },
  };
}
