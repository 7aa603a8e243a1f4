import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToNetwork = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);
const getIsOnline = (): boolean => onlineManager.isOnline();

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, getIsOnline);
}
