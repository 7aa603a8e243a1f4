import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { waitForAuthState } from '../../services/firebase/client';
import { unregisterUserNotifications } from '../notifications/unregisterUserNotifications';
import { useServices } from '../useServices';

/** Works offline too. `useSessionSync` then removes the user's data from the device. */
export function useSignOut(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: async (userId: string) => {
      // Auth would queue the sign-out behind its stalled start-up, and complete it a minute later.
      await waitForAuthState(services.firebase);
      await unregisterUserNotifications(services, userId);
      await signOut(services.firebase.auth);
    },
  });
}
