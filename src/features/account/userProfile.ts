import { z } from 'zod';
import { instantSchema } from '../common/schemas';

/** `users/{uid}` */
export const userProfileSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  initials: z.string(),
  phone: z.string().nullable(),
  cityId: z.string().nullable(),
  isMember: z.boolean(),
  isStaff: z.boolean(),
  status: z.enum(['active', 'pendingDeletion', 'deleted']),
  deletionRequestedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

export type UserProfile = z.infer<typeof userProfileSchema>;

export interface CurrentUser extends UserProfile {
  isEmailVerified: boolean;
}
