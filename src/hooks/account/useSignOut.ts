import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { releaseUserNotifications } from '../notifications/releaseUserNotifications';
import { useServices } from '../useServices';

/** Works offline too. `useSessionSync` then removes the user's data from the device. */
export function useSignOut(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: async (userId: string) => {
      await releaseUserNotifications(services, userId);
      await signOut(services.firebase.auth);
    },
  });
}
