import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { logStorageError } from '../../services/deviceStorage';
import { subscribeToSession } from '../../services/firebase/session';
import { setCurrentUser } from '../../store/sessionStore';
import { useServices } from '../useServices';
import { useCurrentUser } from './useCurrentUser';

/** Keeps the session store current, and removes a user's data from the device when they leave. */
export function useSessionSync(): void {
  const { firebase, storage } = useServices();
  const queryClient = useQueryClient();
  const userId = useCurrentUser()?.id;
  const previousUserId = useRef(userId);

  useEffect(() => subscribeToSession(firebase, setCurrentUser), [firebase]);

  // As an effect, this runs after the screens have stopped the subscriptions that save the data.
  useEffect(() => {
    const signedOutUserId = previousUserId.current;
    previousUserId.current = userId;
    if (signedOutUserId && signedOutUserId !== userId) {
      queryClient.removeQueries({
        predicate: (query) =>
          query.getObserversCount() === 0 || query.queryKey.includes(signedOutUserId),
      });
      storage.removeUserEntries(signedOutUserId).catch(logStorageError);
    }
  }, [userId, queryClient, storage]);
}
