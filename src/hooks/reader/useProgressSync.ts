import { useEffect } from 'react';
import { AppState } from 'react-native';
import { startReaderSync, uploadReaderChanges } from '../../services/readerSync';
import { useCurrentUser } from '../account/useCurrentUser';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** Syncs reading progress while a user is signed in and online, whichever screen is open. */
export function useProgressSync(): void {
  const services = useServices();
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!userId || !isOnline) {
      return undefined;
    }
    const stopSync = startReaderSync(services, userId);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') {
        void uploadReaderChanges(services, userId);
      }
    });
    return () => {
      stopSync();
      appStateSubscription.remove();
    };
  }, [services, userId, isOnline]);
}
