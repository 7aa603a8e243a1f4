// Owner: account
import { z } from 'zod';
import { userProfileSchema } from '../features/account/userProfile';
import { createPersistedStore } from './createPersistedStore';

const sessionSchema = z.object({
  user: userProfileSchema.extend({ isEmailVerified: z.boolean() }).nullable(),
});

export const useSessionStore = createPersistedStore(
  { key: 'session', version: 1, schema: sessionSchema },
  { user: null },
);
