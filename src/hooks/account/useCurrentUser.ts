import type { CurrentUser } from '../../features/account/userProfile';
import { useSessionStore } from '../../store/sessionStore';

/** Null for a guest. */
export function useCurrentUser(): CurrentUser | null {
  return useSessionStore((session) => session.user);
}
