import { create } from 'zustand';

interface ToastState {
  toast: { message: string } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

/** Shows a short notice over the screen. An open sheet covers it, so a sheet uses a banner. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
