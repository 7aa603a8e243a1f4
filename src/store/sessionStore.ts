import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { userProfileSchema, type CurrentUser } from '../features/account/userProfile';
import { createPersistedStore } from './createPersistedStore';

const sessionSchema = z.object({
  user: userProfileSchema.extend({ isEmailVerified: z.boolean() }).nullable(),
});

export const useSessionStore = createPersistedStore(
  { key: 'session', version: 1, schema: sessionSchema },
  { user: null },
);

/** Keeps the current object when nothing differs, so that a token refresh re-renders nothing. */
export function setCurrentUser(user: CurrentUser | null): void {
  if (!shallow(user, useSessionStore.getState().user)) {
    useSessionStore.setState({ user });
  }
}
