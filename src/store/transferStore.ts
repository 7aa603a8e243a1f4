import { create } from 'zustand';

/** A book's running download, or the failure of its last one. */
export type Transfer =
  { status: 'running'; fraction: number; cancel: () => void } | { status: 'failed'; error: Error };

/** By book id. It lives outside the screens, so a download continues when they close. */
export const useTransferStore = create<Record<string, Transfer | undefined>>(() => ({}));

export function setTransfer(bookId: string, transfer: Transfer | undefined): void {
  useTransferStore.setState({ [bookId]: transfer });
}
